import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { Column } from '../../../components/ui/Column';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { linesToCarry } from '../order/paper/pick-list';

const LINES_SHOWN = 4;

export function TicketLines({ order }: { order: Order }): ReactNode {
  const { t, nameOf } = useWording();
  const lines = linesToCarry(order);
  return (
    <Column gap="xs">
      {lines.slice(0, LINES_SHOWN).map((line) => (
        <Text key={line.productId}>
          <Text variant="strong" color="link">
            {line.qty}×
          </Text>
          {` ${nameOf(line)} `}
          <Text variant="small" color="textMuted">
            {line.unit}
          </Text>
        </Text>
      ))}
      {lines.length > LINES_SHOWN && (
        <Text variant="small" color="textMuted">
          {t('staffQueue.moreLines', { count: lines.length - LINES_SHOWN })}
        </Text>
      )}
    </Column>
  );
}
