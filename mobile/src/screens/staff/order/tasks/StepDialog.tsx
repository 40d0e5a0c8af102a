import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { Dialog } from '../../../../components/ui/Dialog';
import type { SheetProps } from '../../../../components/ui/Sheet';
import { useWording } from '../../../../i18n/wording';
import { AwaitedAmount } from './AwaitedAmount';
import { OrderCaption } from './OrderCaption';

const LINES = { transfer: AwaitedAmount, deliver: OrderCaption };

interface Props extends Omit<SheetProps, 'title'> {
  asks: keyof typeof LINES;
  orders: Order[];
  busy?: boolean;
  onConfirm(): void;
}

/** The question before a step that cannot be undone, for one order or for a batch. */
export function StepDialog({
  asks,
  orders,
  busy,
  onConfirm,
  children,
  ...dialog
}: Props): ReactNode {
  const { t } = useWording();
  const Line = LINES[asks];
  return (
    <Dialog
      {...dialog}
      title={t(`staffOrders.${asks}.title`)}
      message={t(`staffOrders.${asks}.message`)}
      confirm={{ label: t(`staffOrders.${asks}.confirm`), busy, onPress: onConfirm }}
    >
      {orders.map((order) => (
        <Line key={order.id} order={order} />
      ))}
      {children}
    </Dialog>
  );
}
