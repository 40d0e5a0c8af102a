import { sumOf } from '@jabita/core/money';
import { findMove } from '@jabita/core/order-moves';
import { isUnpaid } from '@jabita/core/order-status';
import { DAY } from '@jabita/core/time';
import fc from 'fast-check';
import { expect, inject, test } from 'vitest';
import { play, trades } from './test/random-trade';
import { openShop } from './test/shop';

const SEED = Number(process.env.BOOKS_SEED ?? 53);
const RUNS = Number(process.env.BOOKS_RUNS ?? (inject('store') === 'postgres' ? 12 : 60));

const centsIn = (rows) => sumOf(rows, ({ amountCents }) => amountCents);
const isTaken = ({ state }) => state === 'succeeded' || state === 'refunded';

/** Worked out from the rules, without the shop's own arithmetic. */
function finalCostOf({ status, items, totalCents, subtotalCents, pointsRedeemed }) {
  const missing = sumOf(items, (item) => item.unitPriceCents * item.missingQty);
  if (status === 'cancelled' || missing === subtotalCents) return { cents: 0, points: 0 };
  const returned = Math.floor((pointsRedeemed * missing) / subtotalCents);
  return {
    cents: isUnpaid(status) ? 0 : totalCents - (missing - returned),
    points: pointsRedeemed - returned,
  };
}

function auditOrder(order, ledger) {
  const cost = finalCostOf(order);
  const earned = order.status === 'delivered' ? Math.floor(cost.cents / 100) : 0;
  const entries = ledger.filter(({ orderId }) => orderId === order.id);
  expect(centsIn(order.payments.filter(isTaken)) - centsIn(order.refunds)).toBe(cost.cents);
  expect(sumOf(entries, ({ delta }) => delta)).toBe(earned - cost.points);

  order.events.slice(1).forEach(({ kind, status, by }, index) => {
    const from = order.events[index].status;
    expect(
      kind === 'moved' ? findMove(from, status, by) : from === status,
      `${from} to ${status} by ${by}`,
    ).toBeTruthy();
  });
  expect(order.events.at(-1).status).toBe(order.status);
}

async function audit({ shop, sender, staff, orders }) {
  const { items: ledger } = await sender.get('/me/points?limit=100');
  expect(await sender.balance()).toBe(sumOf(ledger, ({ delta }) => delta));

  for (const order of await Promise.all(orders.map(staff.reload))) {
    auditOrder(order, ledger);
    const refunds = await shop.parts.store.refunds.of(order.id);
    for (const payment of order.payments) {
      const refunded = centsIn(refunds.filter(({ paymentId }) => paymentId === payment.id));
      expect(refunded).toBeLessThanOrEqual(isTaken(payment) ? payment.amountCents : 0);
    }
  }
}

/** Once every job has run, the gateway holds what each of its orders costs and not a cent more. */
async function reconcile({ shop: { gateway }, staff, orders }) {
  for (const order of await Promise.all(orders.map(staff.reload))) {
    const reports = order.payments.flatMap(
      ({ gatewayRef }) => gateway.payments.get(gatewayRef)?.report ?? [],
    );
    const refunded = sumOf(
      reports.flatMap(({ gatewayRef }) => gateway.refundsOf(gatewayRef)),
      Number,
    );
    expect(isUnpaid(order.status)).toBe(false);
    expect(centsIn(reports.filter(isTaken)) - refunded).toBe(
      order.paymentMethod === 'bank_transfer' ? 0 : finalCostOf(order).cents,
    );
  }
}

test('the books balance after every step of any trade', { timeout: 300_000 }, async () => {
  const shop = await openShop();

  const booksBalance = fc.asyncProperty(fc.nat(6000), trades, async (points, steps) => {
    const [sender, staff] = [await shop.sender({ points }), await shop.staff()];
    const scene = { shop, sender, staff, orders: [], attempts: [] };
    for (const step of steps) {
      const answer = await play(scene, step);
      expect(answer?.status ?? 200).toBeLessThan(500);
      await audit(scene);
    }
    await shop.wait(4 * DAY);
    await audit(scene);
    await reconcile(scene);
  });

  await fc.assert(booksBalance, { seed: SEED, numRuns: RUNS });
});
