import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'link',
  background,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...rest}
    >
      <Icon name={icon} size="lg" color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
