import { randomUUID } from 'node:crypto';
import { setLine } from '@jabita/backend/cart/set-line';
import { placeOrder } from '@jabita/backend/checkout/place-order';
import { found } from '@jabita/backend/http/api-error';
import { askGateway } from '@jabita/backend/payments/check-payment';
import { startPayment } from '@jabita/backend/payments/start-payment';
import type { ProfileRow } from '@jabita/backend/store/accounts';
import type { OrderRow } from '@jabita/backend/store/orders';
import { usesGateway } from '@jabita/core/payment-methods';
import { totalsOf, type Purchase } from '@jabita/core/pricing';
import { MINUTE } from '@jabita/core/time';
import { profileOf } from './accounts';
import { BASKETS } from './baskets';
import { HOUSEHOLDS } from './people';
import type { Stage } from './stage';
import type { Story } from './stories';

/** The sender's part of a story: the cart, checkout, and the gateway's page if there is one. */
export async function buy(stage: Stage, story: Story): Promise<OrderRow> {
  const { parts } = stage;
  const { speed = 'standard', paymentMethod = 'card', redeemPoints = false, courierNote } = story;
  const household = HOUSEHOLDS[story.to];
  const sender = await profileOf(parts, household.sender);
  const recipients = await parts.store.recipients.of(sender.id);
  const lines = await fillCart(stage, story, sender.id);

  const order = await placeOrder(parts, sender.id, randomUUID(), {
    recipientId: found(recipients.find(({ fullName }) => fullName === household.fullName)).id,
    speed,
    paymentMethod,
    redeemPoints,
    courierNote,
    currency: sender.currency,
    expectedTotalCents: totalsOf({ ...sender, lines, speed, redeemPoints }).totalCents,
  });
  return usesGateway(paymentMethod) ? payAtGateway(stage, sender, order.id) : order;
}

async function fillCart(stage: Stage, story: Story, profileId: string): Promise<Purchase['lines']> {
  const lines = Object.entries(BASKETS[story.basket]).flatMap(([sku, wanted]) => {
    const product = stage.product(sku);
    const stock = product.stock[HOUSEHOLDS[story.to].provinceId];
    return stock?.inStock ? [{ product, qty: Math.min(wanted, stock.maxPerOrder) }] : [];
  });
  for (const { product, qty } of lines) {
    await setLine(stage.parts, { profileId, productId: product.id, qty });
  }
  return lines;
}

async function payAtGateway(
  { parts, gateway }: Stage,
  sender: ProfileRow,
  orderId: string,
): Promise<OrderRow> {
  await startPayment(parts, sender, orderId);
  const attempt = found((await parts.store.payments.of(orderId)).at(-1));
  parts.clock.advance(MINUTE);
  found(gateway.payments.get(found(attempt.gatewayRef))).report.state = 'succeeded';
  await askGateway(parts, attempt);
  return found(await parts.store.orders.get(orderId));
}
