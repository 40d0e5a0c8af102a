import type { ReactNode } from 'react';
import { FailureNotice } from '../../../components/forms/FailureNotice';
import type { ButtonProps } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { Notice } from '../../../components/ui/Notice';
import type { SheetProps } from '../../../components/ui/Sheet';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useShell } from '../../../hooks/use-shell';
import { useWording } from '../../../i18n/wording';
import { useDeleteAccountMutation } from '../../../store/account-api';
import { asFailure } from '../../../store/api';

/** The `details` of a refusal: the order that has to be settled first. */
interface Obstacle {
  orderId?: string;
  orderNumber?: string;
}

export function DeletionDialog({
  visible,
  onClose,
}: Pick<SheetProps, 'visible' | 'onClose'>): ReactNode {
  const { t } = useWording();
  const { session } = useShell();
  const navigation = useAppNavigation();
  const [deleteAccount, { error, isLoading, isSuccess, reset }] = useDeleteAccountMutation();
  const { orderId, orderNumber = '' } = ((error && asFailure(error).details) ?? {}) as Obstacle;

  function close(): void {
    // A request that has left cannot be called back, so its answer must be seen.
    if (isLoading) return;
    reset();
    onClose();
  }

  const confirm: ButtonProps = orderId
    ? {
        label: t('settings.deletion.seeOrder', { number: orderNumber }),
        onPress() {
          close();
          navigation.navigate('Order', { orderId });
        },
      }
    : {
        kind: 'danger',
        label: t('settings.deletion.confirm'),
        busy: isLoading || isSuccess,
        onPress: () =>
          session.forgetOnceDeleted(deleteAccount().unwrap(), t('settings.deletion.goodbye')),
      };

  return (
    <Dialog
      visible={visible}
      title={t(orderId ? 'settings.deletion.refused' : 'settings.deletion.title')}
      confirm={confirm}
      closeLabel={t(orderId ? 'common.close' : 'common.cancel')}
      onClose={close}
    >
      {!orderId && (
        <>
          <Notice icon="trash-outline" text={t('settings.deletion.goes')} />
          <Notice tone="info" icon="receipt-outline" text={t('settings.deletion.stays')} />
        </>
      )}
      <FailureNotice error={error} />
    </Dialog>
  );
}
