import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LastUpdated } from '../../../components/states/LastUpdated';
import { MoreButton } from '../../../components/states/MoreButton';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { listContent, SPACED_ROWS } from '../../../components/ui/spaced-rows';
import { useMoreAtEnd } from '../../../hooks/use-more-at-end';
import { useNow } from '../../../hooks/use-now';
import { useOnReturn } from '../../../hooks/use-on-return';
import { useWording } from '../../../i18n/wording';
import { space } from '../../../theme/tokens';
import { EmptyQueue } from './EmptyQueue';
import { QueueHeader } from './QueueHeader';
import { Ticket } from './Ticket';
import type { Queue } from './use-queue';
import type { Selection } from './use-selection';

interface Props {
  queue: Queue;
  selection: Selection;
  openId: string | undefined;
  onOpen(order: Order): void;
}

/** Not inside `Loaded`, which would take the search box away while a list is on its way. */
export function TicketList({ queue, selection, openId, onOpen }: Props): ReactNode {
  const { t } = useWording();
  const now = useNow();
  const { query } = queue;
  const onEndReached = useMoreAtEnd(query, queue.orders?.length ?? 0);
  useOnReturn(query.refetch);

  return (
    <>
      <FlatList
        {...SPACED_ROWS}
        data={queue.orders}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => (
          <Ticket
            order={item}
            now={now}
            isOpen={item.id === openId}
            isChosen={selection.isOn ? selection.isChosen(item) : undefined}
            onPress={selection.isOn ? selection.toggle : onOpen}
          />
        )}
        ListHeaderComponent={<QueueHeader queue={queue} selection={selection} />}
        ListEmptyComponent={<EmptyQueue queue={queue} />}
        ListFooterComponent={
          <MoreButton kind="secondary" query={query} label={t('staffQueue.more')} />
        }
        onEndReached={onEndReached}
        refreshControl={<PullToRefresh query={query} />}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={7}
        style={styles.list}
        contentContainerStyle={[listContent, styles.content]}
      />
      <LastUpdated query={query} />
    </>
  );
}

// Tickets scroll out of sight a little below the province button, and not against it.
const styles = StyleSheet.create({
  list: { marginTop: space.sm },
  content: { paddingTop: space.sm },
});
