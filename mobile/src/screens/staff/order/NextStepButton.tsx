import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { useDebounced } from '../../../hooks/use-debounced';
import { useWording } from '../../../i18n/wording';
import { stepFrom, type Step } from './next-step';
import { useTasks } from './tasks/task';
import { DOUBLE_TAP_MS, untouchable } from './tasks/use-just-pressed';
import { useMove } from './tasks/use-move';

export function NextStepButton({ order }: { order: Order }): ReactNode {
  const { t } = useWording();
  const { begin, isJustPressed, notePress } = useTasks();
  const { move, isMoving } = useMove(order);
  // A finger that was already on its way meant the step before.
  const hasJustChanged = useDebounced(order.status, DOUBLE_TAP_MS) !== order.status;
  const step = stepFrom(order.status);

  function take({ to, asks }: Step): void {
    notePress();
    if (asks) begin(asks, order);
    else void move({ from: order.status, to });
  }

  return (
    step && (
      <Button
        label={t(step.label)}
        busy={isMoving}
        disabled={hasJustChanged}
        style={isJustPressed && untouchable}
        onPress={() => take(step)}
      />
    )
  );
}
