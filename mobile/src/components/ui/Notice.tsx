import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useColors } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** Something to know, in the place that it concerns, with at most one thing to do about it. */
export function Notice({
  text,
  tone = 'warning',
  icon = 'alert-circle',
  action,
}: Props): ReactNode {
  const { ink, wash } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: useColors()[wash] }]}
    >
      <Row style={styles.words}>
        <Icon name={icon} color={ink} />
        <Text variant="small" style={layout.fill}>
          {text}
        </Text>
      </Row>
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.control },
  words: { alignItems: 'flex-start' },
});
