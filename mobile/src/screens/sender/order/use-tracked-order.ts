import type { OrderDetail, OrderEvent } from '@jabita/core/api/orders';
import { useEffect } from 'react';
import { useAllowedNotifier } from '../../../hooks/use-allowed-notifier';
import { selectListedOrder, selectOrdersReadAt } from '../../../store/orders';
import { readOrderEvents, useOrderEventsQuery, useOrderQuery } from '../../../store/orders-api';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import type { Query } from '../../../types/query';

interface TrackedOrder {
  order: OrderDetail;
  events: OrderEvent[];
}

/** The list's copy stands in while it is the newer one, so any listed order opens offline. */
function useNewestCopy(orderId: string): Query<OrderDetail> {
  const detail = useOrderQuery(orderId);
  const listed = useAppSelector((state) => selectListedOrder(state, orderId));
  const listReadAt = useAppSelector(selectOrdersReadAt);

  if (!listed || listReadAt <= (detail.fulfilledTimeStamp ?? 0)) return detail;
  const refunds = detail.currentData?.refunds ?? [];
  return { ...detail, currentData: { ...listed, refunds }, fulfilledTimeStamp: listReadAt };
}

export function useTrackedOrder(orderId: string): Query<TrackedOrder> {
  const dispatch = useAppDispatch();
  const notifier = useAllowedNotifier();
  const order = useNewestCopy(orderId);
  const events = useOrderEventsQuery(orderId);

  useEffect(
    () => notifier?.follow?.(orderId, () => dispatch(readOrderEvents(orderId))),
    [dispatch, notifier, orderId],
  );

  return {
    ...order,
    currentData: order.currentData && {
      order: order.currentData,
      events: events.currentData ?? [],
    },
    error: order.error ?? events.error,
    refetch: () => Promise.all([order.refetch(), events.refetch()]),
  };
}
