import type { Order } from '@jabita/core/api/orders';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { useWording } from '../../../i18n/wording';
import type { Step } from '../order/next-step';
import { StepDialog } from '../order/tasks/StepDialog';
import { useTasks } from '../order/tasks/task';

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
  const { notePress } = useTasks();
  const [isAsking, setIsAsking] = useState(false);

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
        <StepDialog
          visible={isAsking}
          asks={asks}
          orders={orders}
          onConfirm={confirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
