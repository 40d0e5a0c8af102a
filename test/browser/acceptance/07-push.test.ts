import { CARIDAD } from '@jabita/backend/test/people';
import { MINUTE } from '@jabita/core/time';
import { freePort } from '@jabita/dev/addresses';
import { LOGINS } from '@jabita/dev/logins';
import { HOST } from '../../shop/processes';
import { startDevCommand } from '../support/dev-command';
import { catchNotifications, notificationsOn, tapLastNotification } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, radio, tab, text } from '../support/screen';
import {
  fillRecipient,
  findProduct,
  openFromAccount,
  payAtGateway,
  reachedStep,
} from '../support/sender-screens';
import { signIn } from '../support/sign-in';
import { markDelivered, searchQueue } from '../support/staff-screens';

// Only the dev entry point has a Notifier, so these share one `npm run dev`, in turn. That is also
// React's development build, whose warnings are console errors and so fail a test.
test.describe.configure({ mode: 'default', timeout: 3 * MINUTE });

let dev, appUrl;

test.beforeAll(async () => {
  test.setTimeout(8 * MINUTE);
  dev = await startDevCommand();
  appUrl = await dev.printed(/Jabita is ready: open (\S+)\n|Bundling failed/);
  expect(appUrl, dev.output()).toBeDefined();
});

test.afterAll(() => dev?.close());

test('7. a card payment turns the order paid, the timeline shows it, and a push arrives', async ({
  openPhone,
}) => {
  const page = await openPhone(appUrl, {
    permissions: ['notifications'],
    prepare: catchNotifications,
  });
  await signIn(page, dev);
  await findProduct(page, 'pollo entero');
  await button(page, 'Añadir Pollo entero').click();
  await tab(page, 'Carrito').click();
  await button(page, /^Continuar/).click();
  await button(page, /^¿Quién lo recibe\?/).click();
  await fillRecipient(page, CARIDAD);
  await button(page, 'Guardar').click();

  await expect(radio(page, 'Tarjeta')).toBeChecked();
  const { number } = await payAtGateway(page);
  await button(page, 'Ver el pedido').click();

  await expect(reachedStep(page, 'Pagado')).toBeVisible();
  await expect
    .poll(notificationsOn(page))
    .toEqual([`Pedido ${number}: Recibimos el pago del pedido de Caridad`]);

  await button(page, 'Atrás').click();
  await expect(reachedStep(page, 'Pagado')).toBeHidden();
  await tapLastNotification(page);
  await expect(reachedStep(page, 'Pagado')).toBeVisible();
});

test('with push denied, the test logins still see an order move, and Settings says how to allow it', async ({
  openPhone,
}) => {
  const page = await openPhone(appUrl, { permissions: [], prepare: catchNotifications });
  await signIn(page, dev, LOGINS.sender);
  await openFromAccount(page, 'Ajustes');
  await expect(text(page, 'Tu navegador bloquea los avisos')).toBeVisible();
  await button(page, 'Atrás').click();
  await tab(page, 'Pedidos').click();
  const onItsWay = button(page, /^JB.*En camino/);
  const [number] = (await onItsWay.innerText()).match(/JB\w{6}/);
  await onItsWay.click();

  const desk = await openPhone(appUrl);
  await signIn(desk, dev, LOGINS.staff);
  await searchQueue(desk, number, 1);
  await markDelivered(desk, { number });

  await expect(reachedStep(page, 'Entregado')).toBeVisible();
  expect(await notificationsOn(page)()).toEqual([]);
});

test('one Ctrl-C leaves nothing of `npm run dev` running', async () => {
  expect(dev.isRunning()).toBe(true);

  dev.pressCtrlC();

  await expect.poll(dev.isRunning).toBe(false);
  expect(await Promise.all(dev.ports.map((port) => freePort(HOST, port)))).toEqual(dev.ports);
});
