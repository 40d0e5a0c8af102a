import { useState, type ReactNode } from 'react';
import { FailureNotice } from '../../../../components/forms/FailureNotice';
import { Notice } from '../../../../components/ui/Notice';
import { Sheet } from '../../../../components/ui/Sheet';
import { ShieldedButton } from '../../../../components/ui/ShieldedButton';
import { useToast } from '../../../../hooks/use-toast';
import { useWording } from '../../../../i18n/wording';
import { useAddNoteMutation } from '../../../../store/staff-orders-api';
import { NoteField } from './NoteField';
import { OrderCaption } from './OrderCaption';
import { PhotoField } from './PhotoField';
import type { TaskProps } from './task';
import { useMove } from './use-move';

/** A note, a photo or both: alone, or as the order is marked delivered. */
export function ProofSheet(task: TaskProps): ReactNode {
  const { kind, order, from, sheet, draft, onDraft, onDone } = task;
  const { t } = useWording();
  const { say, sayFailure } = useToast();
  const { move, isMoving, failure } = useMove(order);
  const [addNote, sending] = useAddNoteMutation();
  const [isPicking, setIsPicking] = useState(false);
  const [hasDelivered, setHasDelivered] = useState(false);
  const [hasTried, setHasTried] = useState(false);
  const delivers = kind === 'deliver' && !hasDelivered;
  const isEmpty = !draft.text.trim() && !draft.photo;

  async function send(note: string): Promise<void> {
    const { error } = await addNote({ id: order.id, note, photo: draft.photo });
    if (error) return sayFailure(error);
    if (kind === 'note') say(t('staffOrders.note.saved'));
    onDone();
  }

  // The status goes first: it is small enough for any signal, and a colleague's move refuses it.
  async function deliver(): Promise<void> {
    if (!(await move({ from, to: 'delivered', note: draft.text }))) return;
    if (!draft.photo) return onDone();
    setHasDelivered(true);
    onDraft({ text: '' });
    await send('');
  }

  function save(): void {
    setHasTried(true);
    if (!isEmpty) void send(draft.text);
  }

  const saveLabel = t(sending.isError ? 'common.tryAgain' : 'common.save');
  return (
    <Sheet {...sheet}>
      <OrderCaption
        order={order}
        message={delivers ? t('staffOrders.deliver.message') : undefined}
      />
      <PhotoField
        photo={draft.photo}
        onChange={(photo) => onDraft({ photo })}
        onBusy={setIsPicking}
      />
      <NoteField
        draft={draft}
        onDraft={onDraft}
        error={hasTried && isEmpty ? t('staffOrders.note.empty') : undefined}
      />
      {hasDelivered && sending.isError && <Notice text={t('staffOrders.deliver.photoFailed')} />}
      <FailureNotice error={failure ?? sending.error} />
      <ShieldedButton
        label={delivers ? t('staffOrders.deliver.confirm') : saveLabel}
        busy={isPicking || isMoving || sending.isLoading}
        onPress={delivers ? () => void deliver() : save}
      />
    </Sheet>
  );
}
