import { fireEvent, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { launch, nativeViews, press, see, tellApp } from './app';
import { phone } from './phone/phone';
import { newSender, productWith, submit } from './shop';

const PAID = '¡Gracias por tu pedido!';

const webView = () => nativeViews('RNCWebView')[0];
const pageUrl = () => webView().props.newSource.uri;
const fromPage = (event, nativeEvent) =>
  fireEvent(webView(), event, { nativeEvent, persist() {}, isDefaultPrevented: () => false });

/** Gives whether the web view is let go there. */
function pageAsksFor(url) {
  fromPage('shouldStartLoadWithRequest', { url, lockIdentifier: 1 });
  return NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.calls.pop()[0];
}

async function openPaymentPage() {
  const sender = await newSender();
  await sender.fillCart([[await productWith('combo-basico'), 1]]);
  await sender.checkoutBody();
  await launch({ person: sender, path: 'cart' });
  await press(/^Continuar/);
  await press(/^Pagar/);
  await see('Pago seguro');
  return sender;
}

test('the page gets no script, and its return address leads back to the paid order', async () => {
  await openPaymentPage();
  const { props } = webView();
  expect([props.injectedJavaScript, props.injectedJavaScriptBeforeContentLoaded]).toEqual([
    undefined,
    undefined,
  ]);
  expect(props.messagingEnabled).toBe(false);

  expect(pageAsksFor(await submit(pageUrl(), { choice: 'pay' }))).toBe(false);

  await see(PAID);
  expect(nativeViews('RNCWebView').length).toBe(0);
});

test('a return that the web view does not ask about still ends a failed payment', async () => {
  await openPaymentPage();

  fromPage('loadingStart', { url: await submit(pageUrl(), { choice: 'fail' }) });

  await see('El banco no aprobó el pago, y no te cobramos nada.');
});

test("a bank's page stays in the sheet, its app opens outside, and a missing app is said", async () => {
  await openPaymentPage();
  phone.schemes.push('mibanco');

  const asked = [
    'https://bank.example/3ds',
    'mibanco://confirm?id=1',
    'intent://confirm?id=2#Intent;scheme=mibanco;package=example.bank;end',
    'otrobanco://confirm',
  ];

  expect(asked.map(pageAsksFor)).toEqual([true, false, false, false]);
  await see('No pudimos abrir esa aplicación.');
  expect(phone.opened).toEqual(['mibanco://confirm?id=1', 'mibanco://confirm?id=2']);
});

test('a page that fails to load can be paid in the browser, which closes the sheet', async () => {
  await openPaymentPage();
  const url = pageUrl();
  fromPage('loadingError', { url, code: -2 });
  await see('No pudimos abrir la página de pago');

  await press('Abrir en el navegador');
  expect(phone.opened).toEqual([url]);
  tellApp('change', 'background');
  await submit(url, { choice: 'pay' });
  tellApp('change', 'active');

  await see(PAID);
});

test('closing the sheet leaves one unpaid order, which can be tried again', async () => {
  const sender = await openPaymentPage();

  await press('Atrás');
  await see('Solo falta el pago');
  await press(/^Intentar de nuevo/);

  await waitFor(() => expect(pageUrl()).toContain('/pay/'));
  expect((await sender.get('/orders')).items).toMatchObject([{ status: 'awaiting_payment' }]);
});
