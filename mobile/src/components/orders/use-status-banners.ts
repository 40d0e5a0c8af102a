import type { NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useWording } from '../../i18n/wording';
import { selectOrders } from '../../store/orders';
import { isNewsToSender, movesBetween, type SeenMove } from '../../store/seen-moves';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { toastShown } from '../../store/toast';
import { headlineOf } from './order-words';

/** Those screens say how the payment went, right where a banner would stand. */
function isBeingPaidFor(orderId: string, stack?: NavigationState): boolean {
  const { name, params = {} } = stack?.routes.at(-1) ?? {};
  const isPaying = name === 'Confirmation' || name === 'Payment';
  return isPaying && 'orderId' in params && params.orderId === orderId;
}

/** Goes by the list, so a change is told once whether the socket, a poll or a restart found it. */
export function useStatusBanners(): void {
  const wording = useWording();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const orders = useAppSelector(selectOrders);
  const lastSeen = useRef(orders);

  const announce = useEffectEvent(async (move: SeenMove) => {
    if (isBeingPaidFor(move.order.id, navigation.getState())) return;
    if (!(await dispatch(isNewsToSender(move)))) return;
    const text = headlineOf(wording, move.order, move.previousStatus);
    dispatch(toastShown({ text, orderId: move.order.id }));
  });

  useEffect(() => {
    // There is room for one banner, so the newest order's goes last.
    for (const move of movesBetween(lastSeen.current, orders).reverse()) void announce(move);
    lastSeen.current = orders;
  }, [orders]);
}
