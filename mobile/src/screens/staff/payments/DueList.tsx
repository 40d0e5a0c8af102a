import type { Page } from '@jabita/core/api/paging';
import { sumOf } from '@jabita/core/money';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Loaded } from '../../../components/states/Loaded';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { Signpost } from '../../../components/states/Signpost';
import { useWording } from '../../../i18n/wording';
import { pageContent } from '../../../theme/layout';
import type { Query } from '../../../types/query';

interface PagedQuery<Due> extends Query<{ pages: Page<Due>[] }> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

interface Props<Due> {
  kind: 'transfers' | 'refunds';
  query: PagedQuery<Due>;
  Item: ComponentType<{ due: Due }>;
  header?: ReactElement;
}

export function countOf({ currentData, hasNextPage }: PagedQuery<unknown>): string {
  if (!currentData) return '';
  return `${sumOf(currentData.pages, ({ items }) => items.length)}${hasNextPage ? '+' : ''}`;
}

/** Money that is due to come in, or to go back. */
export function DueList<Due extends { id: string }>({
  kind,
  query,
  Item,
  header,
}: Props<Due>): ReactNode {
  const { t } = useWording();
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <FlatList
          data={pages.flatMap(({ items }) => items)}
          renderItem={({ item }) => <Item due={item} />}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          refreshControl={<PullToRefresh query={query} />}
          contentContainerStyle={pageContent}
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
