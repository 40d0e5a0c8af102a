import { CARIDAD } from '@jabita/backend/test/people';
import { button } from './screen';

export const payButton = (page) => button(page, /^(Pagar|Pay) /);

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

/** For `page.route`: the server acts on the request, and the app never hears of it. */
export async function loseAnswer(route) {
  await route.fetch();
  await route.abort();
}

const isApi = ({ pathname }) => !pathname.startsWith('/app/');

/** The API stops answering, while the app's files still load as they do on a phone. */
export async function cutApi(page) {
  await page.route(isApi, (route) => route.abort());
  return () => page.unroute(isApi);
}

/** A read takes its turn after the writes under way, which leaving the page would drop. */
export async function restartAt(page, path) {
  await page.context().storageState({ indexedDB: true });
  await page.goto(path);
}
