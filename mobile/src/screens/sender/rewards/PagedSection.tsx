import type { ComponentType, ReactNode } from 'react';
import { MoreButton } from '../../../components/states/MoreButton';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { itemsOf } from '../../../store/pages';
import type { PagedQuery } from '../../../types/query';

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
  const items = itemsOf(query.currentData);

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
        <MoreButton query={query} label={moreLabel} />
      </Card>
    </>
  );
}
