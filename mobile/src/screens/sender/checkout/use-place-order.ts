import type { Order } from '@jabita/core/api/orders';
import { usesGateway } from '@jabita/core/payment-methods';
import { SECOND } from '@jabita/core/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useStartPayment } from '../../../hooks/use-payment-attempt';
import { useShell } from '../../../hooks/use-shell';
import { selectUnanswered, type OrderRequest } from '../../../store/checkout';
import { requestOrder, sendOrder } from '../../../store/checkout-order';
import { selectIsOnline } from '../../../store/connection';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import { useRefusal } from './use-refusal';

const ASK_AGAIN_MS = 2 * SECOND;

export interface Placing {
  isSending: boolean;
  /** The request that was sent, now or before a restart, and whose answer never came. */
  lost: OrderRequest | null;
  refusal?: string;
  pay(): void;
  askAgain(): void;
}

export function usePlaceOrder(): Placing {
  const { account } = useShell();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const startPayment = useStartPayment();
  const unanswered = useAppSelector(selectUnanswered);
  const [sending, setSending] = useState<'first' | 'again'>();
  const refusal = useRefusal();

  async function send(request: OrderRequest, time: typeof sending): Promise<Order | undefined> {
    setSending(time);
    await account.saved();
    const { data: order, error } = (await dispatch(sendOrder(request))) ?? {};

    if (error) refusal.show(request.body, error);
    if (order) confirm(order.id);
    else setSending(undefined);
    return order;
  }

  // Whoever went back meanwhile is still led to their order.
  function confirm(orderId: string): void {
    if (navigation.isFocused()) navigation.replace('Confirmation', { orderId });
    else navigation.navigate('Confirmation', { orderId });
  }

  async function pay(): Promise<void> {
    const request = dispatch(requestOrder());
    const order = request && (await send(request, 'first'));
    if (order && usesGateway(order.paymentMethod)) await startPayment(order.id);
  }

  const askAgain = (): void => void (unanswered && send(unanswered, 'again'));
  useAskingAgain(unanswered !== null && !sending, askAgain);

  return {
    isSending: sending !== undefined,
    lost: sending === 'first' ? null : unanswered,
    refusal: sending ? undefined : refusal.text,
    pay: () => void pay(),
    askAgain,
  };
}

function useAskingAgain(isWaiting: boolean, askAgain: () => void): void {
  const isOnline = useAppSelector(selectIsOnline);
  const onDue = useEffectEvent(askAgain);
  useEffect(() => {
    if (!isWaiting || !isOnline) return undefined;
    const timer = setTimeout(() => onDue(), ASK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, isOnline]);
}
