import { randomUUID } from 'node:crypto';
import type { Checkout } from '@jabita/core/api/orders';
import { address } from '@jabita/core/api/recipients';
import { CODE_ALPHABET, ORDER_NUMBER_PREFIX } from '@jabita/core/codes';
import { firstStatus, PAYMENT_TERMS } from '@jabita/core/payment-methods';
import { priceIn, type Totals } from '@jabita/core/pricing';
import { after } from '@jabita/core/time';
import { randomCode } from '../auth/secrets';
import type { WithProduct } from '../catalog/with-products';
import { queueRankOf } from '../orders/queue-rank';
import { searchTextOf } from '../orders/search-text';
import type { ProfileRow } from '../store/accounts';
import type { OrderRow } from '../store/orders';
import type { CartItemRow, RecipientRow } from '../store/shopping';

// Over 128 bits, in letters and digits alone: chat apps cut a link short at a trailing "-" or "_".
const TRACKING_TOKEN_LENGTH = 26;

export interface OrderMakings {
  checkout: Checkout;
  idempotencyKey: string;
  requestHash: string;
  sender: ProfileRow;
  recipient: RecipientRow;
  lines: WithProduct<CartItemRow>[];
  totals: Totals;
}

/** An order with a new random number, holding its own copy of the address, names and prices. */
export function draftOrder(makings: OrderMakings, now: Date): OrderRow {
  const { checkout, idempotencyKey, requestHash, sender, recipient, lines, totals } = makings;
  const number = ORDER_NUMBER_PREFIX + randomCode();
  const times = {
    createdAt: now,
    payBy: after(now, PAYMENT_TERMS[checkout.paymentMethod].payWithinMs),
    expectedBy: null,
    closedAt: null,
  };

  return {
    id: randomUUID(),
    number,
    profileId: sender.id,
    recipientId: recipient.id,
    addressSnapshot: address.parse(recipient),
    provinceId: recipient.provinceId,
    speed: checkout.speed,
    status: firstStatus(checkout.paymentMethod),
    currency: checkout.currency,
    paymentMethod: checkout.paymentMethod,
    courierNote: checkout.courierNote || null,
    items: lines.map(({ product, qty, coverImageId }) => ({
      productId: product.id,
      nameEs: product.nameEs,
      nameEn: product.nameEn,
      unit: product.unit,
      keepCold: product.keepCold,
      imageId: coverImageId,
      unitPriceCents: priceIn(checkout.currency, product),
      qty,
      missingQty: 0,
    })),
    ...totals,
    refundedCents: 0,
    pointsReturned: 0,
    trackingToken: randomCode(CODE_ALPHABET, TRACKING_TOKEN_LENGTH),
    idempotencyKey,
    requestHash,
    searchText: searchTextOf(number, recipient, sender),
    queueRank: queueRankOf(times),
    ...times,
  };
}
