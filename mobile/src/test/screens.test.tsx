import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { launch, openLink, openModals, press, see, seeNo } from './app';
import { newSender, productWith, regular, senderWithOrder, staff } from './shop';

async function visit(pages) {
  for (const [path, text] of pages) {
    openLink(path);
    await see(text);
  }
}

const modalsClose = () => waitFor(() => expect(openModals().length).toBe(0));

test("each of a sender's screens opens by its jabita:// link", async () => {
  const { items } = await regular.get('/orders');
  const order = items.find(({ closedAt }) => !closedAt);
  const [recipient] = await regular.get('/recipients');
  const [{ product: favorite }] = await regular.get('/favorites');
  const combo = await productWith('combo-basico');

  await launch({ person: regular });
  await see('Hola, Yanelis');
  await visit([
    ['favorites', favorite.nameEs],
    ['cart', 'Tu carrito está vacío'],
    ['orders', new RegExp(order.number)],
    ['account', regular.profile.email],
    ['shop/combos', /^Combo .+/],
    [`products/${combo.id}`, 'Qué trae'],
    [`orders/${order.id}`, 'Ayuda con este pedido'],
    [`orders/${order.id}/confirmation`, 'Número de pedido'],
    ['recipients', recipient.fullName],
    [`recipient/${recipient.id}`, 'Editar destinatario'],
    ['rewards', 'Osmany'],
    ['support', '¿En qué te ayudamos?'],
    ['settings', 'Apariencia'],
  ]);
});

test("each of the staff's screens opens by its jabita:// link", async () => {
  const { order } = await senderWithOrder('paid');
  const combo = await productWith('combo-basico');

  await launch({ person: staff });
  await see('En vivo');
  await visit([
    ['staff/payments', /^Vence .+ hora de Cuba/],
    ['staff/catalog', /^En \d+ provincias/],
    ['account', 'Equipo de Jabita'],
    [`staff/orders/${order.id}`, 'Pagos y devoluciones'],
    ['staff/statement', '¿En qué moneda está la cuenta?'],
    [`staff/product/${combo.id}`, 'Existencias'],
    ['staff/catalog/import', 'Cambia muchos productos de una vez'],
    ['staff/provinces', 'Toma pedidos'],
    ['settings', 'Apariencia'],
  ]);
});

test('a link that starts the app has Home behind it, and its carousel comes once measured', async () => {
  await launch({ path: `products/${(await productWith('combo-basico')).id}` });

  const picture = await screen.findByLabelText(/foto 1 de/);
  fireEvent(picture, 'layout', { nativeEvent: { layout: { width: 390, height: 390 } } });
  await screen.findByRole('button', { name: 'Siguiente', disabled: false });

  await press('Atrás');
  await see('Enviar a La Habana');
});

test("a link to no screen, or to another role's, leaves the app where it is", async () => {
  await launch({ person: regular, path: 'settings' });
  await see('Apariencia');

  const paths = ['nowhere/at/all', 'staff/provinces', 'auth?code=late', 'welcome?ref=ABC234'];
  await visit(paths.map((path) => [path, 'Apariencia']));
});

test('a sheet closes on a choice and on Back, and covers no screen that a link opens', async () => {
  await launch({ person: await newSender() });
  await press(/Enviar a La Habana/);
  await press(/Matanzas/, 'radio');
  await modalsClose();

  await press(/Enviar a Matanzas/);
  await see('¿Dónde vive tu familia?');
  fireEvent(openModals()[0], 'requestClose');
  await modalsClose();

  await press(/Enviar a Matanzas/);
  await visit([['settings', 'Apariencia']]);
  await modalsClose();
});

test('a question waits for the sheet that is still leaving, and keeps what was typed', async () => {
  await launch({ person: await newSender(), path: 'recipient' });
  fireEvent.changeText(await screen.findByLabelText('Nombre y apellidos'), 'Caridad');
  await press(/^Provincia/);
  const [province, back] = [await screen.findByText('Matanzas'), screen.getByLabelText('Atrás')];

  fireEvent.press(province);
  fireEvent.press(back);

  expect(openModals().length).toBe(1);
  await press('Seguir aquí');
  await modalsClose();
  expect(screen.getByLabelText('Nombre y apellidos')).toHaveDisplayValue('Caridad');
});

if (Platform.OS === 'android') {
  const pressBack = () => act(() => void DeviceEventEmitter.emit('hardwareBackPress'));

  test('Back leaves a screen, then ends a selection, and only then leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await launch({ person: staff, path: 'staff/provinces' });
    await see('Toma pedidos');

    pressBack();
    await press('Seleccionar');
    await see(/^Marca los pedidos/);
    pressBack();
    await seeNo(/^Marca los pedidos/);
    expect(exitApp).not.toHaveBeenCalled();

    pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
