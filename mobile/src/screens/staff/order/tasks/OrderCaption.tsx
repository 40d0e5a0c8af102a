import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { Column } from '../../../../components/ui/Column';
import { Text } from '../../../../components/ui/Text';

/** Says which order a sheet is about. */
export function OrderCaption({ order, message }: { order: Order; message?: string }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="strong">
        {[order.number, order.addressSnapshot?.fullName].filter(Boolean).join(' · ')}
      </Text>
      {message !== undefined && <Text color="textSoft">{message}</Text>}
    </Column>
  );
}
