import type { Recipient } from '@jabita/core/api/recipients';
import type { ReactNode } from 'react';
import { FailureNotice } from '../../../components/forms/FailureNotice';
import { Dialog } from '../../../components/ui/Dialog';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { recipientRemoved } from '../../../store/recipient-changes';
import { useRemoveRecipientMutation } from '../../../store/recipients-api';
import { useAppDispatch } from '../../../store/store';

interface Props {
  recipient: Recipient;
  visible: boolean;
  onClose(): void;
}

export function RemovalDialog({ recipient, visible, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { say } = useToast();
  const dispatch = useAppDispatch();
  const [remove, { error, isLoading, reset }] = useRemoveRecipientMutation();

  function close(): void {
    reset();
    onClose();
  }

  async function confirm(): Promise<void> {
    const answer = await remove(recipient.id);
    if (answer.error) return;
    dispatch(recipientRemoved(recipient.id));
    close();
    say(t('recipients.deleted'));
  }

  return (
    <Dialog
      visible={visible}
      title={t('recipients.deleteTitle', { name: recipient.fullName })}
      message={t('recipients.deleteMessage')}
      confirm={{
        kind: 'danger',
        label: t('common.delete'),
        busy: isLoading,
        onPress: () => void confirm(),
      }}
      onClose={close}
    >
      <FailureNotice error={error} />
    </Dialog>
  );
}
