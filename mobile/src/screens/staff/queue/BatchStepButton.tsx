import type { Order } from '@jabita/core/api/orders';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { useWording } from '../../../i18n/wording';
import type { Step } from '../order/next-step';
import { AwaitedAmount } from '../order/tasks/AwaitedAmount';
import { OrderCaption } from '../order/tasks/OrderCaption';
import { useTasks } from '../order/tasks/task';
import { untouchable } from '../order/tasks/use-just-pressed';

interface Props {
  orders: Order[];
  step: Step;
  busy: boolean;
  onConfirm(): void;
}

export function BatchStepButton({
  orders,
  step: { label, asks },
  busy,
  onConfirm,
}: Props): ReactNode {
  const { t } = useWording();
  const { isJustPressed, notePress } = useTasks();
  const [isAsking, setIsAsking] = useState(false);
  const Line = asks === 'transfer' ? AwaitedAmount : OrderCaption;

  function press(): void {
    notePress();
    if (asks) setIsAsking(true);
    else onConfirm();
  }

  function confirm(): void {
    notePress();
    setIsAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button label={`${t(label)} (${orders.length})`} busy={busy} onPress={press} />
      {asks && (
        <Dialog
          visible={isAsking}
          onClose={() => setIsAsking(false)}
          title={t(`staffOrders.${asks}.title`)}
          message={t(`staffOrders.${asks}.message`)}
          confirm={{
            label: t(`staffOrders.${asks}.confirm`),
            style: isJustPressed && untouchable,
            onPress: confirm,
          }}
        >
          {orders.map((order) => (
            <Line key={order.id} order={order} />
          ))}
        </Dialog>
      )}
    </>
  );
}
