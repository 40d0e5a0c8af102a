import { CARIDAD } from '@jabita/backend/test/people';

/** In a province with no express delivery, where `shop.addProduct` stocks nothing. */
export const RAMON = {
  ...CARIDAD,
  fullName: 'Ramón Leyva',
  provinceId: 'holguin',
  municipality: 'Gibara',
};

/** A product's `stock`, from its limit in each province. With 0 it is out of stock there. */
export const stockOf = (limits) =>
  Object.fromEntries(
    Object.entries(limits).map(([provinceId, limit]) => [
      provinceId,
      { inStock: limit > 0, maxPerOrder: limit || 20 },
    ]),
  );

export const editProduct = (shop, { id }, changes) =>
  shop.staff.patch(`/staff/products/${id}`, changes);

/** A sender with Caridad as recipient, and 40.00 of goods in the cart: 45.00 with delivery. */
export async function readyToPay(shop, choices) {
  const [sender, product] = await Promise.all([
    shop.sender(choices),
    shop.addProduct({ priceEurCents: 4000, priceUsdCents: 4000 }),
  ]);
  const recipient = await sender.post('/recipients', CARIDAD);
  await sender.fillCart([[product, 1]]);
  return { sender, product, recipient };
}

export const ordersOf = async (sender) => (await sender.get('/orders')).items;

/** The server's copy, as quantities by name. */
export const cartOf = async (sender) =>
  Object.fromEntries((await sender.get('/cart')).map(({ product, qty }) => [product.nameEs, qty]));

/** Orders of 45.00 that await a transfer. */
export async function awaitedOrders(sender, count) {
  const orders = [];
  while (orders.length < count) {
    orders.push(await sender.placeOrder({ paymentMethod: 'bank_transfer' }));
  }
  return orders;
}
