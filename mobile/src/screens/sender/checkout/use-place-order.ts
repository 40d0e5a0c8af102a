import type { Order } from '@jabita/core/api/orders';
import { usesGateway } from '@jabita/core/payment-methods';
import { SECOND } from '@jabita/core/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStartPayment } from '../../../components/payment/use-payment-attempt';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useShell } from '../../../hooks/use-shell';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { selectUnanswered, type OrderRequest } from '../../../store/checkout';
import { requestOrder, sendOrder } from '../../../store/checkout-order';
import { selectIsOnline } from '../../../store/connection';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import { refusalText } from './refusal-text';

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
  const wording = useWording();
  const { say } = useToast();
  const { account } = useShell();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const startPayment = useStartPayment();
  const unanswered = useAppSelector(selectUnanswered);
  const [sending, setSending] = useState<'first' | 'again'>();
  const [refusal, setRefusal] = useState<string>();

  async function send(request: OrderRequest, time: typeof sending): Promise<Order | undefined> {
    setSending(time);
    setRefusal(undefined);
    await account.saved();
    const { data: order, error } = (await dispatch(sendOrder(request))) ?? {};

    // Whoever went back meanwhile is still given the answer.
    const isHere = navigation.isFocused();
    if (error) (isHere ? setRefusal : say)(refusalText(wording, request.body, error));
    if (!order) setSending(undefined);
    else if (isHere) navigation.replace('Confirmation', { orderId: order.id });
    else navigation.navigate('Confirmation', { orderId: order.id });
    return order;
  }

  async function pay(): Promise<void> {
    const request = dispatch(requestOrder());
    const order = request && (await send(request, 'first'));
    if (!order || !usesGateway(order.paymentMethod)) return;
    // A browser is about to leave the app.
    await account.saved();
    await startPayment(order.id);
  }

  const askAgain = (): void => void (unanswered && send(unanswered, 'again'));
  useAskingAgain(unanswered !== null && !sending, askAgain);

  return {
    isSending: sending !== undefined,
    lost: sending === 'first' ? null : unanswered,
    refusal,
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
