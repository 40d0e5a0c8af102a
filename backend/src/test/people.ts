import { randomUUID } from 'node:crypto';
import { nextStep } from '@jabita/core/order-moves';
import { totalsOf } from '@jabita/core/pricing';
import { succeeded } from './client';

export const CARIDAD = {
  fullName: 'Caridad Fuentes',
  phone: '52345678',
  provinceId: 'la-habana',
  municipality: 'Plaza de la Revolución',
  street: 'Calle 17 #1058 e/ 12 y 14, Vedado',
};

export function asSender(client, shop) {
  const sender = {
    ...client,

    async fillCart(lines) {
      for (const [product, qty] of lines) await client.put(`/cart/${product.id}`, { qty });
    },

    /** The body that the app would send for the cart as it is. */
    async checkoutBody(choices) {
      const { currency, pointsBalance } = await client.get('/me');
      const [recipient = await client.post('/recipients', CARIDAD)] =
        await client.get('/recipients');
      const lines = await client.get('/cart');
      const body = {
        recipientId: recipient.id,
        speed: 'standard',
        paymentMethod: 'card',
        redeemPoints: false,
        currency,
        ...choices,
      };
      return {
        expectedTotalCents: totalsOf({ ...body, lines, pointsBalance }).totalCents,
        expectedItems: lines.map(({ product, qty }) => ({ productId: product.id, qty })),
        ...body,
      };
    },

    checkOut: (body, key = randomUUID()) =>
      client.call('POST', '/orders', body, { 'idempotency-key': key }),

    /** With no lines, 40.00 of goods: 45.00 with standard delivery. */
    async placeOrder({ lines, ...choices } = {}) {
      await sender.fillCart(
        lines ?? [[await shop.addProduct({ priceEurCents: 4000, priceUsdCents: 4000 }), 1]],
      );
      return succeeded(await sender.checkOut(await sender.checkoutBody(choices)));
    },

    /** Opens an attempt, and gives its gatewayRef. */
    async startPaying(order) {
      const { url } = await client.post(`/orders/${order.id}/pay`);
      return url.split('/').at(-1);
    },

    async placePaidOrder(choices) {
      const order = await sender.placeOrder(choices);
      succeeded(await shop.gateway.report(await sender.startPaying(order), 'succeeded'));
      return sender.reload(order);
    },

    reload: (order) => client.get(`/orders/${order.id}`),
    timeline: async (order) =>
      (await client.get(`/orders/${order.id}/events`)).map(({ status }) => status),
    /** Oldest first, as `[reason, delta]`. */
    ledger: async () =>
      (await client.get('/me/points?limit=100')).items
        .map(({ reason, delta }) => [reason, delta])
        .reverse(),
    /** Sends the mail that is due, and gives what this sender has had. */
    async inbox() {
      await shop.runJobs();
      return shop.outbox.to(client.address);
    },
    balance: async () => (await client.get('/me')).pointsBalance,
  };
  return sender;
}

export function asStaff(client) {
  const move = (order, from, to, note) =>
    client.call('POST', `/staff/orders/${order.id}/status`, { from, to, note });
  const reload = (order) => client.get(`/staff/orders/${order.id}`);
  return {
    ...client,
    move,
    reload,

    markMissing: (order, counts, note) =>
      client.call('PUT', `/staff/orders/${order.id}/missing`, {
        items: counts.map(([{ id }, missingQty]) => ({ productId: id, missingQty })),
        note,
      }),

    recordStray: (order, amountCents, key = randomUUID()) =>
      client.call(
        'POST',
        `/staff/orders/${order.id}/stray-transfers`,
        { amountCents, currency: order.currency },
        { 'idempotency-key': key },
      ),

    addNote(order, { note, photo }) {
      const form = new FormData();
      if (note !== undefined) form.set('note', note);
      if (photo) form.set('photo', new Blob([photo], { type: 'image/jpeg' }), 'door.jpg');
      return client.call('POST', `/staff/orders/${order.id}/notes`, form);
    },

    /** Presses the next-step button until the order has the status. */
    async advance(order, status = 'delivered') {
      let current = await reload(order);
      while (current.status !== status) {
        current = succeeded(await move(order, current.status, nextStep(current.status)));
      }
      return current;
    },
  };
}
