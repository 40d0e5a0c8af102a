import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useColors } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const PILL_TONES = {
  ...TONES,
  accent: { ink: 'onAccent', wash: 'accent' },
  onHero: { ink: 'onFill', wash: 'shade' },
} as const;

interface Props {
  label: string;
  icon?: IconName;
  tone?: keyof typeof PILL_TONES;
}

/** Stretches in a column: put it in a `Row` to keep it to its text. */
export function Pill({ label, icon, tone = 'info' }: Props): ReactNode {
  const { ink, wash } = PILL_TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: useColors()[wash] }]}>
      {icon && <Icon name={icon} size="sm" color={ink} />}
      <Text variant="label" color={ink} style={layout.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
});
