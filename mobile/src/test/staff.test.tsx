import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { launch, press, see, seeNo } from './app';
import { expoModules } from './phone/expo-modules';
import { phone } from './phone/phone';
import { senderWithOrder, staff } from './shop';

const HEIC = { uri: 'file:///IMG_1.heic', mimeType: 'image/heic', width: 3024, height: 4032 };

const systemVersion = jest.spyOn(Platform, 'Version', 'get');
beforeEach(() => void systemVersion.mockReturnValue(Platform.select({ ios: '18.0', android: 35 })));

async function openOrder(status) {
  const { sender, order } = await senderWithOrder(status);
  await launch({ person: staff, path: `staff/orders/${order.id}` });
  await see('Pagos y devoluciones');
  return { sender, order };
}

function chooseFile(name, content) {
  phone.choice = { uri: `file:///cache/${name}`, name, size: content.length };
  phone.files.set(phone.choice.uri, content);
}

async function shownPhoto() {
  const [photo] = await screen.findAllByLabelText('Foto de la entrega');
  return photo.props.source[0].uri;
}

test('with the camera denied, a HEIC from the library reaches the sender as a small JPEG', async () => {
  const { sender, order } = await openOrder('out_for_delivery');
  Object.assign(phone, { answer: 'denied', choice: HEIC });

  await press('Añadir nota o foto');
  await press('Tomar foto');
  await see(/no tiene permiso para usar la cámara/);
  await press('Elegir foto');
  expect(await shownPhoto()).toBe('file:///cache/1600-high.jpeg');
  await press('Guardar');
  await see('Guardado en el pedido');

  await launch({ person: sender, path: `orders/${order.id}` });
  expect(await shownPhoto()).toMatch(/^data:image\/\w+;base64,.{100}/);
});

if (Platform.OS === 'android') {
  test('Android 9 is offered the library, and not a camera that it would refuse', async () => {
    systemVersion.mockReturnValue(28);
    await openOrder('out_for_delivery');

    await press('Añadir nota o foto');

    await see('Elegir foto');
    await seeNo('Tomar foto');
  });
}

test("the courier's sheet goes to the print dialog, whose closing is no failure", async () => {
  const { order } = await openOrder('preparing');
  const failure = /^No pudimos abrir la impresión/;

  expoModules.ExpoPrint.print.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await press(/^Imprimir/);
  await press(/^Imprimir/);
  await waitFor(() => expect(phone.printed).toEqual([expect.stringContaining(order.number)]));
  expect(screen.queryAllByText(failure).length).toBe(0);

  expoModules.ExpoPrint.print.mockRejectedValueOnce(new Error('No print service'));
  await press(/^Imprimir/);
  await see(failure);
});

test('the catalog is exported to the share sheet, and imports back unchanged', async () => {
  await launch({ person: staff, path: 'staff/catalog' });

  await press('Exportar');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const [{ url, urls = [url], type }] = phone.shared;
  const file = new File(urls[0]);
  expect([file.name, type]).toEqual(['catalogo-jabita.csv', 'text/csv']);

  chooseFile(file.name, Buffer.from(await file.bytes()));
  await press('Importar');
  await press('Elegir archivo');
  await see('El catálogo ya está igual que este archivo.');
});

test('a statement from the document picker confirms its transfer', async () => {
  const { order } = await senderWithOrder('awaiting_transfer');
  const [day, amount] = [order.createdAt.slice(0, 10), (order.totalCents / 100).toFixed(2)];
  chooseFile('año 2.csv', `Fecha,Concepto,Importe\n${day},${order.number},${amount}\n`);
  await launch({ person: staff, path: 'staff/statement' });

  await press('Euros', 'radio');
  await press('Elegir archivo');
  await press(/^Confirmar 1 transferencia/);

  await see(/Confirmaste 1 transferencia/);
  expect((await staff.reload(order)).status).toBe('paid');
});
