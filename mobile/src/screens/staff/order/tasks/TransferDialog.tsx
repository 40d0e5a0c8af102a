import type { ReactNode } from 'react';
import { FailureNotice } from '../../../../components/forms/FailureNotice';
import { Dialog } from '../../../../components/ui/Dialog';
import { useWording } from '../../../../i18n/wording';
import { AwaitedAmount } from './AwaitedAmount';
import { useTasks, type TaskProps } from './task';
import { untouchable } from './use-just-pressed';
import { useMove } from './use-move';

export function TransferDialog({ order, from, sheet, onDone }: TaskProps): ReactNode {
  const { t } = useWording();
  const { isJustPressed } = useTasks();
  const { move, isMoving, failure } = useMove(order);

  async function confirm(): Promise<void> {
    if (await move({ from, to: 'paid' })) onDone();
  }

  return (
    <Dialog
      {...sheet}
      message={t('staffOrders.transfer.message')}
      confirm={{
        label: t('staffOrders.transfer.confirm'),
        busy: isMoving,
        style: isJustPressed && untouchable,
        onPress: () => void confirm(),
      }}
    >
      <AwaitedAmount order={order} />
      <FailureNotice error={failure} />
    </Dialog>
  );
}
