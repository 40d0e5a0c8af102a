import type { Order } from '@jabita/core/api/orders';
import { PROVINCE_NAMES } from '@jabita/core/provinces';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import type { Reordered } from '../../store/reorder';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { recipientNameOf } from './order-words';

interface Props {
  order: Order;
  changes: Reordered;
  visible: boolean;
  onOpenCart(): void;
  onClose(): void;
}

export function ReorderChanges({ order, changes, onOpenCart, ...dialog }: Props): ReactNode {
  const { t, nameOf } = useWording();
  const province = PROVINCE_NAMES[order.provinceId];
  const isAllGone = changes.lines.every(({ outcome }) => outcome === 'unavailable');

  return (
    <Dialog
      {...dialog}
      title={t(isAllGone ? 'tracking.reorder.nothingAdded' : 'tracking.reorder.changed')}
      confirm={{ label: t('tracking.reorder.toCart'), onPress: onOpenCart }}
      closeLabel={t('common.close')}
    >
      {changes.lines.map(
        ({ productId, outcome, qty, ...names }) =>
          outcome !== 'added' && (
            <Notice
              key={productId}
              icon={outcome === 'capped' ? 'alert-circle' : 'bag-remove'}
              text={t(`tracking.reorder.${outcome}`, { name: nameOf(names), qty, province })}
            />
          ),
      )}
      {changes.isRecipientGone && (
        <Notice
          icon="person-remove"
          text={t('tracking.reorder.recipientGone', { name: recipientNameOf(order) })}
        />
      )}
    </Dialog>
  );
}
