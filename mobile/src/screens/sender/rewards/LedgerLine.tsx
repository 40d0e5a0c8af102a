import type { PointsEntry } from '@jabita/core/api/rewards';
import type { ReactNode } from 'react';
import { Text } from '../../../components/ui/Text';
import { TitleAndDetail } from '../../../components/ui/TitleAndDetail';
import { useWording } from '../../../i18n/wording';
import { entryText } from './entry-text';

export function LedgerLine({ item: entry }: { item: PointsEntry }): ReactNode {
  const { t, day } = useWording();
  const isGain = entry.delta > 0;
  return (
    <>
      <TitleAndDetail title={entryText(entry, t)} detail={day(entry.at)} />
      <Text
        variant="strong"
        color={isGain ? 'success' : 'textSoft'}
      >{`${isGain ? '+' : '−'}${Math.abs(entry.delta)}`}</Text>
    </>
  );
}
