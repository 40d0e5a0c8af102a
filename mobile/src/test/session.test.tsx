import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { unmock as breakMmkv } from 'react-native-mmkv-storage/jest/dist/jest/memoryStore';
import { launch, openLink, press, quit, see, tellApp } from './app';
import { mmkvContents, phone, removeApp } from './phone/phone';
import { clientOf, newSender, productWith, senderWithOrder, signInAt } from './shop';
import { takeWarnings } from './warnings';

const WELCOME = 'Empieza a enviar';
const HOME = 'Enviar a La Habana';

async function openSignInPage() {
  await press('Entrar o crear cuenta');
  await waitFor(() => expect(phone.browsed).toHaveLength(1));
  return phone.browsed.pop();
}

/** By the link that the page redirected to, or else by closing it. */
function leaveBrowser(url) {
  if (Platform.OS === 'ios') {
    tellApp('authSessionEnded', url ? { type: 'success', url } : { type: 'cancel' });
  } else {
    if (url) tellApp('url', { url });
    tellApp('change', 'active');
  }
}

async function signIn() {
  const page = await openSignInPage();
  leaveBrowser(await signInAt(page, `${randomUUID()}@example.com`));
  await see(HOME);
  const [secret] = phone.keychain.values();
  return { page, token: secret.split(' ').at(-1) };
}

// First in the file, since the app opens MMKV only once.
test('someone whose MMKV cannot open still signs in and shops', async () => {
  breakMmkv();
  await launch();
  await signIn();
  await see('Combo básico');

  const sources = new Set(takeWarnings().map((warning) => warning.split(':')[0]));
  expect([...sources]).toEqual(['JSI bindings were not installed for']);
});

test('sign-in uses PKCE and jabita://auth, and its token is kept in the secure store alone', async () => {
  await launch();
  await openSignInPage();
  leaveBrowser();
  await see(WELCOME);
  const { page, token } = await signIn();

  expect(Object.fromEntries(new URL(page).searchParams)).toMatchObject({
    redirect_uri: 'jabita://auth',
    code_challenge_method: 'S256',
    ui_locales: 'es',
  });
  const { email } = await clientOf({ token }).get('/me');
  await launch({ path: 'account' });
  await see(email);
  expect([email, token].map((text) => mmkvContents().includes(text))).toEqual([true, false]);
});

test("an invitation's link fills in its code, which the new account keeps", async () => {
  const inviter = await newSender();
  await launch({ path: `welcome?ref=${inviter.profile.referralCode}` });
  await screen.findByDisplayValue(inviter.profile.referralCode);
  await signIn();

  expect((await inviter.get('/me/referrals')).items).toHaveLength(1);
});

test('a token that outlived the removal of the app is dropped', async () => {
  await launch({ person: await newSender(), path: 'orders' });
  await see('Aún no tienes pedidos');

  quit();
  removeApp();
  await launch();

  await see(WELCOME);
  expect(phone.keychain.size).toBe(0);
});

test('orders, the catalog and a cart filled offline survive a restart', async () => {
  const { sender, order } = await senderWithOrder('paid');
  const rice = await productWith('arroz-blanco-5lb');
  await launch({ person: sender });
  await see('Combo básico');
  await waitFor(() => expect(mmkvContents().includes(order.number)).toBe(true));

  phone.isOnline = false;
  await launch({ path: 'orders' });
  await see(new RegExp(order.number));
  await see(/Actualizado/);
  openLink(`products/${rice.id}`);
  await press(/Añadir al carrito/);
  await see('Ver carrito');

  quit();
  phone.isOnline = true;
  await launch();
  await waitFor(async () =>
    expect(await sender.get('/cart')).toMatchObject([{ product: { id: rice.id }, qty: 1 }]),
  );
  await waitFor(() => expect(phone.answers).toContain('304 /products'));
  await see('Combo básico');
});

test('signing out leaves nothing of the account on the phone, and ends its token', async () => {
  const { sender, order } = await senderWithOrder('paid');
  await launch({ person: sender, path: 'settings' });
  await waitFor(() => expect(mmkvContents().includes(order.number)).toBe(true));

  await press('Cerrar sesión');
  await press('Sí, cerrar sesión');

  await see(WELCOME);
  expect(phone.keychain.size).toBe(0);
  const traces = [sender.profile.id, order.number, 'Caridad'];
  expect(traces.filter((trace) => mmkvContents().includes(trace))).toEqual([]);
  await waitFor(async () => expect((await sender.call('GET', '/me')).status).toBe(401));
});
