import type { Currency } from '@jabita/core/money';
import { currencyNamedIn, parseAmount } from '@jabita/core/typed-amount';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { FailureNotice } from '../../../../components/forms/FailureNotice';
import { currencyOptions } from '../../../../components/forms/options';
import { Button } from '../../../../components/ui/Button';
import { ChoiceTiles } from '../../../../components/ui/ChoiceTiles';
import { Field } from '../../../../components/ui/Field';
import { Sheet } from '../../../../components/ui/Sheet';
import { useToast } from '../../../../hooks/use-toast';
import type { TextKey } from '../../../../i18n/translate';
import { useWording } from '../../../../i18n/wording';
import { isRefusal } from '../../../../services/http';
import { asFailure } from '../../../../store/api';
import { useRecordStrayTransferMutation } from '../../../../store/staff-orders-api';
import { OrderCaption } from './OrderCaption';
import type { TaskProps } from './task';

function readAmount(typed: string, currency: Currency): { cents: number } | { problem: TextKey } {
  const amount = parseAmount(typed);
  if ('problem' in amount) return { problem: `fields.${amount.problem}` };
  if (amount.cents <= 0) return { problem: 'fields.amount_invalid' };
  return (amount.currency ?? currency) === currency
    ? amount
    : { problem: 'staffOrders.stray.otherCurrency' };
}

export function StraySheet({ order, sheet, draft, onDraft, onDone }: TaskProps): ReactNode {
  const { t, money } = useWording();
  const { say, sayFailure } = useToast();
  const [record, saving] = useRecordStrayTransferMutation();
  const [hasTried, setHasTried] = useState(false);
  const currency = draft.currency ?? order.currency;
  const amount = readAmount(draft.text, currency);

  function type(text: string): void {
    onDraft({ text, currency: currencyNamedIn(text) ?? currency });
  }

  async function confirm(): Promise<void> {
    setHasTried(true);
    if ('problem' in amount) return;
    // The key lasts until there is an answer, so a second try cannot owe the money twice.
    const key = draft.idempotencyKey ?? randomUUID();
    onDraft({ idempotencyKey: key });
    const { error } = await record({ id: order.id, key, amountCents: amount.cents, currency });
    if (error) {
      if (isRefusal(asFailure(error))) onDraft({ idempotencyKey: undefined });
      return sayFailure(error);
    }
    say(t('staffOrders.stray.saved', { amount: money(amount.cents, currency) }));
    onDone();
  }

  return (
    <Sheet {...sheet}>
      <OrderCaption order={order} message={t('staffOrders.stray.message')} />
      <Field
        label={t('staffOrders.stray.amount')}
        inputMode="decimal"
        value={draft.text}
        onChangeText={type}
        error={hasTried && 'problem' in amount ? t(amount.problem) : undefined}
      />
      <ChoiceTiles
        label={t('common.currency')}
        options={currencyOptions(t)}
        value={currency}
        onChange={(chosen) => onDraft({ currency: chosen })}
      />
      <FailureNotice error={saving.error} />
      <Button
        label={t('staffOrders.stray.confirm')}
        busy={saving.isLoading}
        onPress={() => void confirm()}
      />
    </Sheet>
  );
}
