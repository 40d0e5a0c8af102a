import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { ShieldedButton } from '../../../components/ui/ShieldedButton';
import { useDebounced } from '../../../hooks/use-debounced';
import { useWording } from '../../../i18n/wording';
import { stepFrom, type Step } from './next-step';
import { useTasks } from './tasks/task';
import { useMove } from './tasks/use-move';

const REACTION_MS = 600;

export function NextStepButton({ order }: { order: Order }): ReactNode {
  const { t } = useWording();
  const { begin, presses, notePress } = useTasks();
  const { move, isMoving } = useMove(order);
  // A finger that was already on its way meant the step before.
  const hasJustChanged = useDebounced(order.status, REACTION_MS) !== order.status;
  const step = stepFrom(order.status);

  function take({ to, asks }: Step): void {
    notePress();
    if (asks) begin(asks, order);
    else void move({ from: order.status, to });
  }

  return (
    step && (
      <ShieldedButton
        label={t(step.label)}
        busy={isMoving}
        disabled={hasJustChanged}
        shieldKey={presses}
        onPress={() => take(step)}
      />
    )
  );
}
