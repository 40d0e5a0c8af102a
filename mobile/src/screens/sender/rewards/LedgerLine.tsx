import type { PointsEntry } from '@jabita/core/api/rewards';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { entryText } from './entry-text';

export function LedgerLine({ item: entry }: { item: PointsEntry }): ReactNode {
  const { t, day } = useWording();
  const isGain = entry.delta > 0;
  return (
    <>
      <View style={layout.fill}>
        <Text variant="strong">{entryText(entry, t)}</Text>
        <Text variant="small" color="textMuted">
          {day(entry.at)}
        </Text>
      </View>
      <Text
        variant="strong"
        color={isGain ? 'success' : 'textSoft'}
      >{`${isGain ? '+' : '−'}${Math.abs(entry.delta)}`}</Text>
    </>
  );
}
