import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { themedStyles, useColors } from '../../theme/theme';
import { radius, size, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const INKS = {
  primary: 'onFill',
  secondary: 'link',
  danger: 'danger',
  quiet: 'link',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends TappableProps {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  /** Shown in a pill at the far end. */
  amount?: string;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  amount,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[kind];

  return (
    <Tappable
      style={[styles.button, styles[kind], style]}
      disabled={disabled || busy}
      aria-busy={busy}
      {...rest}
    >
      {kind === 'primary' && (
        <LinearGradient
          colors={[colors.fill, colors.fillDeep]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        variant="strong"
        color={ink}
        centered={!amount}
        style={amount ? layout.fill : layout.shrink}
      >
        {label}
      </Text>
      {amount !== undefined && (
        <View style={styles.amount}>
          <Text variant="strong" color={ink}>
            {amount}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.fill },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerWash },
  quiet: { minHeight: size.target, paddingHorizontal: 0 },
  amount: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.shade,
  },
}));
