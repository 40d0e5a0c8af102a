import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { Dialog } from '../ui/Dialog';

interface Props {
  visible: boolean;
  onLeave(): void;
  onStay(): void;
}

export function DiscardDialog({ visible, onLeave, onStay }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Dialog
      visible={visible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirm={{ kind: 'danger', label: t('common.discard.leave'), onPress: onLeave }}
      closeLabel={t('common.discard.stay')}
      onClose={onStay}
    />
  );
}
