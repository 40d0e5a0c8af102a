import { DAY } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { upload } from '../tables/test/files';
import { refusal, succeeded } from '../test/client';
import { openShop } from '../test/shop';

async function awaitTransfer() {
  const shop = await openShop();
  const [sender, staff] = [await shop.sender({ currency: 'EUR' }), await shop.staff()];
  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer' });
  const post = (action, ...rest) =>
    staff.call('POST', `/staff/orders/${order.id}/${action}`, ...rest);
  return {
    shop,
    staff,
    order,
    line: (amount = '45.00', text = order.number) =>
      `${shop.clock.now().toISOString().slice(0, 10)},${text},${amount}`,
    async send(...lines) {
      const file = ['Date,Description,Amount', ...lines].join('\n');
      return succeeded(await upload(await shop.staff(), '/staff/statements?currency=EUR', file))
        .lines;
    },
    confirm: ({ key }) =>
      post('status', { from: 'awaiting_transfer', to: 'paid', transferKey: key }),
    recordOwed: ({ key, amountCents, currency }) =>
      post('stray-transfers', { amountCents, currency }, { 'idempotency-key': key }),
  };
}

const handling = (lines) => lines.map(({ handled }) => handled);

test('an order is matched once, by number, amount and currency, and is left as it was', async () => {
  const { staff, order, line, send } = await awaitTransfer();

  const lines = await send(
    line('44.00'),
    line('$45.00'),
    line('45.00', [...order.number.toLowerCase()].join(' ')),
    line(),
    line('45.00', 'comida'),
  );

  expect(lines.map(({ verdict }) => verdict)).toEqual([
    'wrong_amount',
    'wrong_amount',
    'match',
    'not_awaiting',
    'unknown',
  ]);
  expect(lines[0]).toMatchObject({
    row: 2,
    amountCents: 4400,
    orderId: order.id,
    orderNumber: order.number,
    orderTotalCents: 4500,
  });
  expect(new Set(lines.map(({ key }) => key)).size).toBe(5);
  expect(await staff.reload(order)).toMatchObject({ status: 'awaiting_transfer' });
});

test('a statement uploaded again says what was done with each line', async () => {
  const { line, send, confirm, recordOwed } = await awaitTransfer();
  const statement = [line(), line(), line('9.00', 'comida'), line('3.00')];
  const [paying, doubled, unnamed] = await send(...statement);

  succeeded(await confirm(paying));
  succeeded(await recordOwed(doubled));
  succeeded(await recordOwed(unnamed));

  expect(handling(await send(line('-5.00', 'Luz'), ...statement))).toEqual([
    'paid_order',
    'recorded_owed',
    'recorded_owed',
    null,
  ]);
  expect(await recordOwed(paying)).toMatchObject(refusal(422, 'idempotency_mismatch'));
});

test("a second transfer in the next day's statement is not taken for the one that paid", async () => {
  const { shop, line, send, confirm } = await awaitTransfer();
  succeeded(await confirm((await send(line()))[0]));
  shop.clock.advance(DAY);
  expect(await send(line())).toMatchObject([{ verdict: 'not_awaiting', handled: null }]);
});

test('transfers entered by hand each stand for one line, and never for a much later one', async () => {
  const { shop, staff, order, line, send, recordOwed } = await awaitTransfer();
  await staff.advance(order, 'paid');
  succeeded(await recordOwed({ key: 'by-hand', amountCents: 900, currency: 'EUR' }));

  expect(handling(await send(line(), line(), line('9.00')))).toEqual([
    'paid_order',
    null,
    'recorded_owed',
  ]);
  shop.clock.advance(7 * DAY);
  expect(handling(await send(line()))).toEqual([null]);
});

test('money recorded as owed back cannot also pay the order', async () => {
  const { line, send, confirm, recordOwed } = await awaitTransfer();
  const [deposit] = await send(line());
  succeeded(await recordOwed(deposit));

  expect(await send(line())).toMatchObject([{ verdict: 'not_awaiting', handled: 'recorded_owed' }]);
  expect(await confirm(deposit)).toMatchObject(refusal(422, 'idempotency_mismatch'));
});

test('a line that names no order is owed back on one order only', async () => {
  const { shop, staff, line, send, recordOwed } = await awaitTransfer();
  const other = await (await shop.sender()).placeOrder();
  const [deposit] = await send(line('9.00', 'comida'));
  succeeded(await recordOwed(deposit));

  expect(await staff.recordStray(other, 900, deposit.key)).toMatchObject(
    refusal(422, 'idempotency_mismatch'),
  );
});
