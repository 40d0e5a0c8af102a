import type { Order, ReorderReport } from '@jabita/core/api/orders';
import { isRefusal, TIMEOUT_MS } from '../services/http';
import type { Outcome } from '../types/failure';
import { AFRESH, asFailure } from './api';
import { cartApi } from './cart-api';
import { selectRecipients } from './catalog';
import { chose } from './choices';
import { selectIsOnline } from './connection';
import { selectIsCartSaved } from './edits';
import { ordersApi } from './orders-api';
import type { Store } from './store';

export interface Reordered extends ReorderReport {
  isRecipientGone: boolean;
}

/** Resolves once the queued cart edits have reached the server, or clearly will not. */
function cartEditsSent(store: Store): Promise<void> {
  return new Promise((resolve) => {
    const impatience = setTimeout(finish, TIMEOUT_MS);
    const unsubscribe = store.subscribe(check);
    check();

    function check(): void {
      if (selectIsCartSaved(store.getState()) || !selectIsOnline(store.getState())) finish();
    }

    function finish(): void {
      clearTimeout(impatience);
      unsubscribe();
      resolve();
    }
  });
}

async function rereadCart({ dispatch }: Store): Promise<void> {
  // A read that is already under way may be from before the change.
  await dispatch(cartApi.util.getRunningQueryThunk('cart', undefined));
  await dispatch(cartApi.endpoints.cart.initiate(undefined, AFRESH));
}

/**
 * Adds a past order to the cart, and addresses the cart as that order was. It is `unanswered` when
 * the lines may have been added, so that asking again could add them twice.
 */
export async function reorder(
  store: Store,
  order: Order,
): Promise<Outcome<Reordered | 'unanswered'>> {
  // An edit sets an absolute quantity, so one sent afterwards would undo what was added.
  await cartEditsSent(store);
  if (!selectIsOnline(store.getState())) return { error: { code: 'offline' } };
  if (!selectIsCartSaved(store.getState())) return { error: { code: 'timeout' } };

  const { data, error } = await store.dispatch(ordersApi.endpoints.reorder.initiate(order.id));
  if (error && isRefusal(asFailure(error))) return { error: asFailure(error) };

  const recipients = selectRecipients(store.getState());
  const recipient = recipients?.find(({ id }) => id === order.recipientId);
  store.dispatch(
    chose({ recipientId: order.recipientId, provinceId: (recipient ?? order).provinceId }),
  );
  const rereading = rereadCart(store);
  if (!data) return { data: 'unanswered' };

  await rereading;
  return { data: { ...data, isRecipientGone: recipients !== undefined && !recipient } };
}
