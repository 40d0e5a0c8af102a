import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
}

export function Card({ title, onPress, style, children, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={[styles.card, style]} {...(onPress && { onPress })} {...rest}>
      {title !== undefined && (
        <Text variant="strong" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
