import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LastUpdated } from '../../../components/states/LastUpdated';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { Button } from '../../../components/ui/Button';
import { useNow } from '../../../hooks/use-now';
import { useOnReturn } from '../../../hooks/use-on-return';
import { useWording } from '../../../i18n/wording';
import { selectIsOnline } from '../../../store/connection';
import { useAppSelector } from '../../../store/store';
import { pageContent } from '../../../theme/layout';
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
  const isOnline = useAppSelector(selectIsOnline);
  const { query } = queue;
  const refetch = (): unknown => query.refetch();
  useOnReturn(refetch);

  return (
    <>
      <FlatList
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
          queue.hasMore ? (
            <Button
              kind="secondary"
              label={t('staffQueue.more')}
              busy={query.isFetching}
              onPress={queue.loadMore}
            />
          ) : null
        }
        onEndReached={queue.loadMore}
        refreshControl={<PullToRefresh query={query} />}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        style={styles.list}
        contentContainerStyle={[pageContent, styles.content]}
      />
      {query.fulfilledTimeStamp !== undefined && (!isOnline || query.error) && (
        <LastUpdated
          at={new Date(query.fulfilledTimeStamp)}
          isOffline={!isOnline}
          onRetry={refetch}
        />
      )}
    </>
  );
}

// Tickets scroll out of sight a little below the province button, and not against it.
const styles = StyleSheet.create({
  list: { marginTop: space.sm },
  content: { paddingTop: space.sm },
});
