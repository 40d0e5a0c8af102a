import type { ReactNode } from 'react';
import { Column } from '../../../components/ui/Column';
import { SearchBox } from '../../../components/ui/SearchBox';
import { useWording } from '../../../i18n/wording';
import { useQueueCountsQuery } from '../../../store/staff-orders-api';
import { Counters } from './Counters';
import { ListTools } from './ListTools';
import { StatusChips } from './StatusChips';
import { AS_TIME_PASSES, type Queue } from './use-queue';
import type { Selection } from './use-selection';

export function QueueHeader({
  queue,
  selection,
}: {
  queue: Queue;
  selection: Selection;
}): ReactNode {
  const { t } = useWording();
  const { currentData: counts } = useQueueCountsQuery({ province: queue.province }, AS_TIME_PASSES);
  return (
    <Column gap="md">
      <Counters counts={counts} onChoose={queue.setFilter} />
      <SearchBox
        label={t('staffQueue.search')}
        placeholder={t('staffQueue.searchHint')}
        value={queue.typed}
        onChangeText={queue.setTyped}
      />
      <StatusChips
        counts={counts}
        value={queue.isSearching ? undefined : queue.filter}
        onChange={queue.setFilter}
      />
      <ListTools queue={queue} selection={selection} />
    </Column>
  );
}
