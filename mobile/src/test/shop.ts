import { createClient } from '@jabita/backend/test/client';
import { asSender, asStaff } from '@jabita/backend/test/people';
import { signInCodeOf } from '@jabita/dev/mailbox/mailbox';
import { overHttp } from '../../../test/shop/over-http';

const shop = JSON.parse(process.env.PRACTICE_SHOP);

export const { apiUrl } = shop;

export const clientOf = ({ token, profile }) => ({
  ...createClient(overHttp(apiUrl), token),
  profile,
});

export const staff = asStaff(clientOf(shop.staff));
/** The sample sender, with a history. All tests share her, so none may change what she has. */
export const regular = clientOf(shop.regular);

export async function productWith(sku) {
  return (await staff.get('/products')).find((product) => product.sku === sku);
}

export async function newSender() {
  const session = await (await fetch(shop.newSenderUrl)).json();
  return asSender(clientOf(session), { addProduct: () => productWith('combo-basico') });
}

export async function senderWithOrder(status) {
  const sender = await newSender();
  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer' });
  await staff.advance(order, status);
  return { sender, order: await sender.reload(order) };
}

/** Posts a page's form, and gives the address that the browser is sent on to. */
export async function submit(url, fields) {
  const body = new node.URLSearchParams(fields);
  return (await fetch(url, { method: 'POST', body, redirect: 'manual' })).headers.get('location');
}

/** Does what a person does on the sign-in page, and gives the link back to the app. */
export async function signInAt(pageUrl, address) {
  const request = Object.fromEntries(new URL(pageUrl).searchParams);
  await submit(`${apiUrl}/auth/authorize`, { ...request, identifier: address });
  const messages = await (await fetch(`${shop.consoleUrl}/messages`)).json();
  const code = signInCodeOf(messages.find(({ to }) => to === address));
  return submit(`${apiUrl}/auth/code`, { ...request, address, code });
}
