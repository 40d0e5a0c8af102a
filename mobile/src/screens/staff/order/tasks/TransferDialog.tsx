import type { ReactNode } from 'react';
import { FailureNotice } from '../../../../components/forms/FailureNotice';
import { StepDialog } from './StepDialog';
import type { TaskProps } from './task';
import { useMove } from './use-move';

export function TransferDialog({ order, from, sheet, onDone }: TaskProps): ReactNode {
  const { move, isMoving, failure } = useMove(order);

  async function confirm(): Promise<void> {
    if (await move({ from, to: 'paid' })) onDone();
  }

  return (
    <StepDialog
      {...sheet}
      asks="transfer"
      orders={[order]}
      busy={isMoving}
      onConfirm={() => void confirm()}
    >
      <FailureNotice error={failure} />
    </StepDialog>
  );
}
