import type { Checkout } from '@jabita/core/api/orders';
import type { Currency } from '@jabita/core/money';
import { useState } from 'react';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useShell } from '../../../hooks/use-shell';
import { useToast } from '../../../hooks/use-toast';
import { useWording, type Wording } from '../../../i18n/wording';
import { checkoutAsShown } from '../../../store/checkout-purchase';
import { useAppSelector, type State } from '../../../store/store';
import type { Failure } from '../../../types/failure';

interface Refusal {
  text?: string;
  show(refused: Checkout, failure: Failure): void;
}

function selectShown(state: State): string | undefined {
  return JSON.stringify(checkoutAsShown(state));
}

function refusalText(
  { t, money, failureText }: Wording,
  refused: Checkout,
  failure: Failure,
): string {
  if (failure.code === 'not_found') return t('checkout.recipientGone');
  if (failure.code !== 'total_changed') return failureText(failure);

  const { totalCents, currency } = failure.details as { totalCents: number; currency: Currency };
  return t('checkout.totalChanged', {
    shown: money(refused.expectedTotalCents, refused.currency),
    actual: money(totalCents, currency),
  });
}

/** Why the server made no order. It stands until the sender changes something. */
export function useRefusal(): Refusal {
  const wording = useWording();
  const { say } = useToast();
  const { store } = useShell().account;
  const navigation = useAppNavigation();
  const shown = useAppSelector(selectShown);
  const [last, setLast] = useState<{ text: string; shown?: string }>();

  return {
    text: last && last.shown === shown ? last.text : undefined,
    show(refused, failure) {
      const text = refusalText(wording, refused, failure);
      if (navigation.isFocused()) setLast({ text, shown: selectShown(store.getState()) });
      else say(text);
    },
  };
}
