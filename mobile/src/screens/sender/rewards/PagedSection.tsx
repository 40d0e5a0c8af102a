import type { Page } from '@jabita/core/api/paging';
import type { ComponentType, ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../hooks/use-toast';
import type { Query } from '../../../types/query';

interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage(): PromiseLike<Pick<Query, 'error'>>;
}

interface Props<Item> {
  title: string;
  emptyText: string;
  moreLabel: string;
  query: PagedQuery<Item>;
  Line: ComponentType<{ item: Item }>;
}

/** Grows only when asked to, so that whatever stands below it stays within reach. */
export function PagedSection<Item extends { id: string }>({
  title,
  emptyText,
  moreLabel,
  query,
  Line,
}: Props<Item>): ReactNode {
  const { sayFailure } = useToast();
  const items = query.currentData?.pages.flatMap((page) => page.items) ?? [];

  async function showMore(): Promise<void> {
    const { error } = await query.fetchNextPage();
    if (error) sayFailure(error);
  }

  return (
    <>
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Card>
        {items.length === 0 ? (
          <Text color="textSoft">{emptyText}</Text>
        ) : (
          <Column gap="md" role="list" aria-label={title}>
            {items.map((item) => (
              <Row key={item.id} role="listitem">
                <Line item={item} />
              </Row>
            ))}
          </Column>
        )}
        {query.hasNextPage && (
          <Button
            kind="quiet"
            label={moreLabel}
            busy={query.isFetching}
            onPress={() => void showMore()}
          />
        )}
      </Card>
    </>
  );
}
