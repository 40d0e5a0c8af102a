import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { space } from '../../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { TitleAndDetail } from './TitleAndDetail';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  onPress(): void;
}

/** A card that leads somewhere. */
export function LinkCard({ icon, tone, title, detail, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <TitleAndDetail title={title} detail={detail} />
      <Icon name="chevron-forward" color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
});
