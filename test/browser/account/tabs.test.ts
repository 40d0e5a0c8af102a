import { returnToApp, savedOn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { hold, silenceSocket } from '../support/network';
import { button, text } from '../support/screen';
import { openFromAccount } from '../support/sender-screens';
import { signIn } from '../support/sign-in';

async function signOut(page) {
  await openFromAccount(page, 'Ajustes');
  await button(page, 'Cerrar sesión').click();
  await button(page, 'Sí, cerrar sesión').click();
}

test('signing out in one tab signs the other out, even if the server never hears of it', async ({
  shop,
  openApp,
  pageLog,
}) => {
  pageLog.expectFailedRequests();
  const ana = await shop.sender();
  const first = await openApp(ana, 'account');
  const second = await first.context().newPage();
  await second.goto('account');
  await expect(text(second, ana.address)).toBeVisible();
  await first.route('**/auth/session', (route) => route.abort());

  await signOut(first);

  await expect(button(second, 'Entrar o crear cuenta')).toBeVisible();
  await expect(text(second, ana.address)).toHaveCount(0);
});

test('a tab that slept through a change of person joins the new one, and wipes nothing', async ({
  shop,
  openApp,
  pageLog,
}) => {
  pageLog.expectFailedRequests();
  const [ana, berta] = await Promise.all([shop.sender(), shop.sender()]);
  const first = await openApp(ana, 'account');
  const asleep = await first.context().newPage();
  await silenceSocket(asleep);
  await asleep.addInitScript(
    "addEventListener('storage', (event) => event.stopImmediatePropagation())",
  );
  await asleep.goto('account');
  await expect(text(asleep, ana.address)).toBeVisible();
  const wake = await hold(asleep, ({ pathname }) => !pathname.startsWith('/app/'));

  await signOut(first);
  await signIn(first, shop, berta.address);
  await openFromAccount(first, 'Ajustes');
  wake();
  await returnToApp(asleep);

  await expect(text(asleep, berta.address)).toBeVisible();
  const saved = JSON.stringify(await savedOn(first));
  expect(saved).toContain(berta.address);
  expect(saved).not.toContain(ana.address);
  await first.goto('account');
  await expect(text(first, berta.address)).toBeVisible();
});
