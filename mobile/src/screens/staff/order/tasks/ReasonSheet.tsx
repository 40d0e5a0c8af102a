import { findMove } from '@jabita/core/order-moves';
import { isUnpaid } from '@jabita/core/order-status';
import { settleCancellation } from '@jabita/core/settlement';
import { useState, type ReactNode } from 'react';
import { FailureNotice } from '../../../../components/forms/FailureNotice';
import { Button } from '../../../../components/ui/Button';
import { Sheet } from '../../../../components/ui/Sheet';
import { useWording } from '../../../../i18n/wording';
import { GoingBack } from './GoingBack';
import { NoteField } from './NoteField';
import { OrderCaption } from './OrderCaption';
import type { TaskProps } from './task';
import { useMove } from './use-move';

/** The two moves that the sender is owed a reason for: a failed attempt, and a cancellation. */
export function ReasonSheet(task: TaskProps): ReactNode {
  const { kind, order, from, sheet, draft, onDraft, onDone } = task;
  const { t } = useWording();
  const { move, isMoving, failure } = useMove(order);
  const [hasTried, setHasTried] = useState(false);
  const cancels = kind === 'cancel';
  const words = cancels ? 'staffOrders.cancel' : 'staffOrders.failedAttempt';
  const to = cancels ? 'cancelled' : 'preparing';
  const needsNote = findMove(from, to, 'staff')?.needsNote;
  const lacksNote = needsNote && !draft.text.trim();

  async function confirm(): Promise<void> {
    setHasTried(true);
    if (!lacksNote && (await move({ from, to, note: draft.text }))) onDone();
  }

  return (
    <Sheet {...sheet}>
      <OrderCaption order={order} message={t(`${words}.message`)} />
      {cancels && (
        <GoingBack
          order={order}
          settlement={settleCancellation(order, { paid: !isUnpaid(from) })}
        />
      )}
      <NoteField
        label={needsNote && t('staffOrders.reason')}
        error={hasTried && lacksNote ? t('fields.required') : undefined}
        draft={draft}
        onDraft={onDraft}
      />
      <FailureNotice error={failure} />
      <Button
        kind={cancels ? 'danger' : 'primary'}
        label={t(`${words}.confirm`)}
        busy={isMoving}
        onPress={() => void confirm()}
      />
    </Sheet>
  );
}
