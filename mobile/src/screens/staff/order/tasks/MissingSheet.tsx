import type { OrderItem } from '@jabita/core/api/orders';
import { isAllMissing, settleMissing } from '@jabita/core/settlement';
import { useState, type ReactNode } from 'react';
import { FailureNotice } from '../../../../components/forms/FailureNotice';
import { Button } from '../../../../components/ui/Button';
import { Notice } from '../../../../components/ui/Notice';
import { Sheet } from '../../../../components/ui/Sheet';
import { useToast } from '../../../../hooks/use-toast';
import { useWording } from '../../../../i18n/wording';
import { useMarkMissingMutation } from '../../../../store/staff-orders-api';
import { GoingBack } from './GoingBack';
import { MissingLine } from './MissingLine';
import { NoteField } from './NoteField';
import { OrderCaption } from './OrderCaption';
import type { TaskProps } from './task';

export function MissingSheet({ order, sheet, draft, onDraft, onDone }: TaskProps): ReactNode {
  const { t, money } = useWording();
  const { say, sayFailure } = useToast();
  const [markMissing, saving] = useMarkMissingMutation();
  const [counts, setCounts] = useState<Record<string, number>>({});

  // A colleague may mark more while this is open.
  const countOf = (item: OrderItem): number =>
    Math.max(item.missingQty, counts[item.productId] ?? 0);
  const counted = order.items.map((item) => ({ ...item, missingQty: countOf(item) }));
  const risen = order.items.filter((item) => countOf(item) > item.missingQty);
  const settlement = settleMissing(order, counted);
  const mustCancel = isAllMissing(counted) && order.status !== 'delivered';

  async function confirm(): Promise<void> {
    const items = risen.map((item) => ({ productId: item.productId, missingQty: countOf(item) }));
    const { data, error } = await markMissing({ id: order.id, items, note: draft.text });
    if (error) return sayFailure(error);
    const amount = money(data.refundedCents - order.refundedCents, order.currency);
    say(t('order.moneyBack', { amount }));
    onDone();
  }

  return (
    <Sheet {...sheet}>
      <OrderCaption order={order} message={t('staffOrders.missing.message')} />
      {order.items.map((item) => (
        <MissingLine
          key={item.productId}
          item={item}
          missingQty={countOf(item)}
          onChange={(count) => setCounts({ ...counts, [item.productId]: count })}
        />
      ))}
      <NoteField draft={draft} onDraft={onDraft} />
      {mustCancel ? (
        <Notice text={t('errors.cancel_instead')} />
      ) : (
        <GoingBack order={order} settlement={settlement} />
      )}
      <FailureNotice error={saving.error} />
      <Button
        label={t('staffOrders.missing.confirm')}
        disabled={risen.length === 0 || mustCancel}
        busy={saving.isLoading}
        onPress={() => void confirm()}
      />
    </Sheet>
  );
}
