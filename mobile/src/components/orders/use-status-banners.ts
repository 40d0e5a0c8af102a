import { useEffect, useEffectEvent, useRef } from 'react';
import { useWording } from '../../i18n/wording';
import { selectOrders } from '../../store/orders';
import { isNewsToSender, movesBetween, type SeenMove } from '../../store/seen-moves';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { toastShown } from '../../store/toast';
import { headlineOf } from './order-words';

/** Goes by the list, so a change is told once whether the socket, a poll or a restart found it. */
export function useStatusBanners(): void {
  const wording = useWording();
  const dispatch = useAppDispatch();
  const orders = useAppSelector(selectOrders);
  const lastSeen = useRef(orders);

  const announce = useEffectEvent(async (move: SeenMove) => {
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
