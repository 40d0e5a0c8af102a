import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { pictureSize, radius, size } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = 'info', large }: Props): ReactNode {
  const { ink, wash } = TONES[tone];
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: useColors()[wash] }]}>
      <Icon name={icon} size={large ? 'xl' : 'lg'} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.picture,
  },
  large: { width: pictureSize.lg, height: pictureSize.lg, borderRadius: radius.round },
});
