import type { Checkout } from '@jabita/core/api/orders';
import type { Recipient } from '@jabita/core/api/recipients';
import type { Speed } from '@jabita/core/delivery';
import type { PaymentMethod } from '@jabita/core/payment-methods';
import { totalsOf, type Purchase } from '@jabita/core/pricing';
import { createSelector } from '@reduxjs/toolkit';
import { selectCartLines } from './cart';
import { selectProvince, selectProvinceId, selectRecipients } from './catalog';
import { selectCatalog } from './catalog-api';
import { selectCourierNote } from './checkout';
import { selectCurrency, selectProfile } from './profile';
import type { State } from './store';

/** Only ever someone in the province being shopped, which is what the cart is checked against. */
export function selectRecipient(state: State): Recipient | undefined {
  const provinceId = selectProvinceId(state);
  const there = selectRecipients(state)?.filter((one) => one.provinceId === provinceId) ?? [];
  return (
    there.find(({ id }) => id === state.choices.recipientId) ??
    there.find(({ isDefault }) => isDefault) ??
    there[0]
  );
}

function selectSpeed(state: State): Speed {
  return selectProvince(state)?.expressAvailable ? state.checkout.speed : 'standard';
}

export function selectOfferedMethods(state: State): PaymentMethod[] | undefined {
  return selectCatalog(state)?.config.paymentMethods[selectCurrency(state)];
}

export function selectMethod(state: State): PaymentMethod | undefined {
  const offered = selectOfferedMethods(state) ?? [];
  return offered.find((method) => method === state.checkout.paymentMethod) ?? offered[0];
}

export const selectPurchase = createSelector(
  [
    selectCartLines,
    selectCurrency,
    selectSpeed,
    (state: State) => state.choices.redeemPoints,
    (state: State) => selectProfile(state)?.pointsBalance ?? 0,
  ],
  (...[lines, currency, speed, redeemPoints, pointsBalance]): Purchase => ({
    lines,
    currency,
    speed,
    redeemPoints,
    pointsBalance,
  }),
);

export const selectTotals = createSelector([selectPurchase], totalsOf);

/** Exactly what Checkout shows, or nothing while it lacks a recipient or a way to pay. */
export function checkoutAsShown(state: State): Checkout | undefined {
  const recipient = selectRecipient(state);
  const paymentMethod = selectMethod(state);
  if (!recipient || !paymentMethod) return undefined;

  const { currency, speed, redeemPoints } = selectPurchase(state);
  return {
    recipientId: recipient.id,
    speed,
    paymentMethod,
    redeemPoints,
    courierNote: selectCourierNote(state),
    currency,
    expectedTotalCents: selectTotals(state).totalCents,
    expectedItems: selectCartLines(state).map(({ product, qty }) => ({
      productId: product.id,
      qty,
    })),
  };
}
