import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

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
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="small" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
});
