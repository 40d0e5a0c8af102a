import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { stylesFor } from '../../theme/styles-for';
import { themedStyles } from '../../theme/theme';
import { typography, type TextVariant } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      style={[styles[variant], inks[color], centered && styles.centered, style]}
      {...rest}
    />
  );
}

const useInks = themedStyles((colors) => stylesFor(colors, (color) => ({ color })));
const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
