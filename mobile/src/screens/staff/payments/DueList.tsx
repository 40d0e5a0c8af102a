import type { ComponentType, ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Loaded } from '../../../components/states/Loaded';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { Signpost } from '../../../components/states/Signpost';
import { listContent, SPACED_ROWS } from '../../../components/ui/spaced-rows';
import { useMoreAtEnd } from '../../../hooks/use-more-at-end';
import { useWording } from '../../../i18n/wording';
import { itemsOf } from '../../../store/pages';
import type { PagedQuery } from '../../../types/query';

interface Props<Due> {
  kind: 'transfers' | 'refunds';
  query: PagedQuery<Due>;
  Item: ComponentType<{ due: Due }>;
  header?: ReactElement;
}

export function countOf({ currentData, hasNextPage }: PagedQuery): string {
  if (!currentData) return '';
  return `${itemsOf(currentData).length}${hasNextPage ? '+' : ''}`;
}

/** Money that is due to come in, or to go back. */
export function DueList<Due extends { id: string }>({
  kind,
  query,
  Item,
  header,
}: Props<Due>): ReactNode {
  const { t } = useWording();
  const dues = itemsOf(query.currentData);
  const onEndReached = useMoreAtEnd(query, dues.length);

  return (
    <Loaded query={query}>
      {() => (
        <FlatList
          {...SPACED_ROWS}
          data={dues}
          renderItem={({ item }) => <Item due={item} />}
          onEndReached={onEndReached}
          refreshControl={<PullToRefresh query={query} />}
          contentContainerStyle={listContent}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <Signpost
              icon="checkmark-done"
              tone="success"
              title={t(`staffPayments.${kind}.none`)}
              message={t(`staffPayments.${kind}.noneDetail`)}
            />
          }
        />
      )}
    </Loaded>
  );
}
