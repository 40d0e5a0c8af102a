import { movesFrom, nextStep } from '@jabita/core/order-moves';
import { DAY, MINUTE, SECOND } from '@jabita/core/time';
import fc from 'fast-check';

const pick = (items, index) => items.at(-1 - (index % items.length));

/** What can happen to an order. Many are refused, which is part of the play. */
const ACTS = {
  async webhook({ shop, attempts }, { choice, state }) {
    const attempt = pick(attempts, choice);
    if (!attempt) return;
    const { report } = shop.gateway.payments.get(attempt);
    // Money that was taken stays taken, but the news of an earlier failure can still arrive.
    if (report.state === 'succeeded') return shop.gateway.sendWebhook({ ...report, state });
    return shop.gateway.report(
      attempt,
      state,
      choice === 5 && { amountCents: report.amountCents + 1 },
    );
  },
  lostWebhook({ shop, attempts }, { choice }) {
    const attempt = pick(attempts, choice);
    const pageClosesAt = new Date(shop.gateway.payments.get(attempt)?.request.expiresAt);
    if (shop.clock.now() < pageClosesAt) shop.gateway.settle(attempt, 'succeeded');
  },
  async tryAgain({ sender, order, attempts }) {
    const answer = await sender.call('POST', `/orders/${order.id}/pay`);
    if (answer.body.url) attempts.push(answer.body.url.split('/').at(-1));
    return answer;
  },
  cancel: ({ sender, order }) => sender.call('POST', `/orders/${order.id}/cancel`),
  move: ({ staff, order }, { choice }) =>
    staff.move(
      order,
      order.status,
      pick(movesFrom(order.status, 'staff'), choice)?.to ?? 'paid',
      'Nota',
    ),
  stepForward: ({ staff, order }) =>
    staff.move(order, order.status, nextStep(order.status) ?? 'paid'),
  async deliver({ staff, order }) {
    if (nextStep(order.status)) await staff.advance(order);
  },
  missing: ({ staff, order }, { choice }) =>
    staff.markMissing(
      order,
      order.items.map(({ productId, qty }) => [{ id: productId }, Math.min(qty, choice)]),
    ),
  stray: ({ staff, order }, { choice }) => staff.recordStray(order, 100, `key-${choice}`),
  wait: ({ shop }, { choice }) => shop.wait(pick([SECOND, MINUTE, 31 * MINUTE, 3 * DAY], choice)),
};

const checkout = fc.record({
  act: fc.constant('checkout'),
  lines: fc.array(fc.tuple(fc.integer({ min: 1, max: 3000 }), fc.integer({ min: 1, max: 5 })), {
    minLength: 1,
    maxLength: 3,
  }),
  paymentMethod: fc.constantFrom('card', 'instant_transfer_es', 'bank_transfer'),
  speed: fc.constantFrom('standard', 'express'),
  redeemPoints: fc.boolean(),
});

const happening = fc.record({
  act: fc.constantFrom(...Object.keys(ACTS), 'webhook', 'webhook', 'missing', 'stepForward'),
  orderIndex: fc.constantFrom(0, 0, 0, 1, 2),
  choice: fc.constantFrom(0, 0, 1, 2, 3, 5),
  state: fc.constantFrom('succeeded', 'succeeded', 'failed'),
});

export const trades = fc
  .tuple(
    checkout,
    fc.array(fc.oneof({ arbitrary: happening, weight: 6 }, checkout), {
      maxLength: 30,
      size: 'max',
    }),
  )
  .map((steps) => steps.flat());

/** Gives the API's answer, when the step made a call. */
export async function play(scene, { act, lines, ...step }) {
  const { shop, sender, orders } = scene;
  if (act !== 'checkout') {
    return ACTS[act]({ ...scene, order: await sender.reload(pick(orders, step.orderIndex)) }, step);
  }
  const cart = await Promise.all(
    lines.map(async ([priceEurCents, qty]) => [await shop.addProduct({ priceEurCents }), qty]),
  );
  const order = await sender.placeOrder({ ...step, lines: cart });
  orders.push(order);
  return ACTS.tryAgain({ ...scene, order });
}
