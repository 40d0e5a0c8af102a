import type { Checkout } from '@jabita/core/api/orders';
import type { Speed } from '@jabita/core/delivery';
import type { PaymentMethod } from '@jabita/core/payment-methods';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Sent again just as it is, it gives the same order. */
export interface OrderRequest {
  idempotencyKey: string;
  body: Checkout;
}

/** What was asked for. Where the shop does not offer it, `checkout-purchase.ts` falls back. */
interface Wishes {
  speed: Speed;
  paymentMethod: PaymentMethod | null;
  courierNote: string;
}

const initialState: Wishes & { unanswered: OrderRequest | null } = {
  speed: 'standard',
  paymentMethod: null,
  courierNote: '',
  unanswered: null,
};

export const checkout = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    wished: (state, { payload }: PayloadAction<Partial<Wishes>>) => ({ ...state, ...payload }),
    orderRequested(state, { payload }: PayloadAction<OrderRequest>) {
      state.unanswered = payload;
    },
    orderRefused(state) {
      state.unanswered = null;
    },
    orderPlaced: ({ paymentMethod }) => ({ ...initialState, paymentMethod }),
  },
  selectors: {
    selectUnanswered: (state) => state.unanswered,
    selectCourierNote: (state) => state.courierNote,
  },
});

export const { wished, orderRequested, orderRefused, orderPlaced } = checkout.actions;
export const { selectUnanswered, selectCourierNote } = checkout.selectors;
