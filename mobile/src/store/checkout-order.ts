import type { Order } from '@jabita/core/api/orders';
import { randomUUID } from 'expo-crypto';
import { isRefusal } from '../services/http';
import type { Outcome } from '../types/failure';
import { accountApi } from './account-api';
import { AFRESH, api } from './api';
import { cartApi } from './cart-api';
import { catalogApi } from './catalog-api';
import {
  orderPlaced,
  orderRefused,
  orderRequested,
  selectUnanswered,
  type OrderRequest,
} from './checkout';
import { checkoutAsShown } from './checkout-purchase';
import { chose } from './choices';
import { ordersApi } from './orders-api';
import { recipientsApi } from './recipients-api';
import type { Thunk } from './store';

/** Gives nothing while an earlier request has no answer, since that one may have made an order. */
export function requestOrder(): Thunk<OrderRequest | undefined> {
  return (dispatch, getState) => {
    const body = checkoutAsShown(getState());
    if (!body || selectUnanswered(getState())) return undefined;
    return dispatch(orderRequested({ idempotencyKey: randomUUID(), body })).payload;
  };
}

/** Gives nothing when the answer is lost, or when another sending had it first. */
export function sendOrder(request: OrderRequest): Thunk<Promise<Outcome<Order> | undefined>> {
  return async (dispatch, getState, { http }) => {
    const answer = await http<Order>({
      method: 'POST',
      url: '/orders',
      headers: { 'Idempotency-Key': request.idempotencyKey },
      data: request.body,
    });
    const isLost = answer.error && !isRefusal(answer.error);
    if (isLost || selectUnanswered(getState()) !== request) return undefined;

    if (answer.error) await dispatch(catchUp());
    else dispatch(recordPlaced(answer.data));
    return answer;
  };
}

/** A refusal means that something shown was out of date. */
function catchUp(): Thunk<Promise<unknown>> {
  return (dispatch) => {
    dispatch(orderRefused());
    return Promise.all([
      dispatch(catalogApi.endpoints.catalog.initiate(undefined, AFRESH)),
      dispatch(cartApi.endpoints.cart.initiate(undefined, AFRESH)),
      dispatch(recipientsApi.endpoints.recipients.initiate(undefined, AFRESH)),
      dispatch(accountApi.endpoints.profile.initiate(undefined, AFRESH)),
    ]);
  };
}

function recordPlaced(order: Order): Thunk {
  return (dispatch) => {
    const value = { ...order, refunds: [] };
    dispatch(ordersApi.util.upsertQueryEntries([{ endpointName: 'order', arg: order.id, value }]));
    dispatch(cartApi.util.updateQueryData('cart', undefined, () => []));
    dispatch(api.util.invalidateTags(['Cart', 'Orders']));
    // The next order starts from the default recipient again.
    dispatch(chose({ recipientId: null }));
    dispatch(orderPlaced());
  };
}
