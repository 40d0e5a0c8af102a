import type { OrderDetail } from '@jabita/core/api/orders';
import type { OrderStatus } from '@jabita/core/order-status';
import { SECOND } from '@jabita/core/time';
import { useIsFocused } from '@react-navigation/native';
import { ordersApi, useOrderQuery } from '../store/orders-api';
import type { Query } from '../types/query';

const POLL_MS: Partial<Record<OrderStatus, number>> = {
  awaiting_payment: 3 * SECOND,
  payment_failed: 10 * SECOND,
  awaiting_transfer: 10 * SECOND,
};

/** Polls even with the socket open: a trip to the bank's app can leave it dead unnoticed. */
export function useOrderUntilPaid(orderId: string): Query<OrderDetail> {
  const isFocused = useIsFocused();
  const { currentData: order } = ordersApi.endpoints.order.useQueryState(orderId);
  return useOrderQuery(orderId, {
    pollingInterval: order && isFocused ? POLL_MS[order.status] : undefined,
    skipPollingIfUnfocused: true,
  });
}
