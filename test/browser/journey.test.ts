import { somePhoto } from '@jabita/backend/test/photos';
import { choosePhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { pick } from './support/gestures';
import { button, heading, linesOf, picture, searchbox, tab, text } from './support/screen';
import { fillRecipient, findProduct, payAtGateway, reachedStep } from './support/sender-screens';
import { newAddress, signIn } from './support/sign-in';
import { searchQueue, ticket } from './support/staff-screens';
import { RAMON } from './support/trade';

/** At least `count` pictures are in view, and each of them has loaded. */
const expectPictures = (page, count) =>
  expect(async () => {
    const widths = await page.locator('img:visible').evaluateAll((images) =>
      images
        .filter((image) => {
          const { top, bottom, left, right } = image.getBoundingClientRect();
          return bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
        })
        .map((image) => image.naturalWidth),
    );
    expect(widths.length).toBeGreaterThanOrEqual(count);
    expect(widths).not.toContain(0);
  }).toPass();

test('a newcomer sends groceries to Cuba, and watches them arrive', async ({ shop, openApp }) => {
  test.slow();
  const [senderAddress, staffAddress] = [newAddress(), newAddress()];
  const page = await openApp(null);

  await test.step('sign in and pick a province', async () => {
    await signIn(page, shop, senderAddress);
    await expect(searchbox(page)).toBeVisible();
    await pick(page, 'Enviar a La Habana', 'Holguín');
    await expect(button(page, 'Enviar a Holguín')).toBeVisible();
    await expectPictures(page, 3);
  });

  await test.step('fill the cart from a category and a search', async () => {
    await button(page, 'Arroz y granos').click();
    await pick(page, 'Ordenar', 'Nombre, de la A a la Z');
    await button(page, 'Añadir Arroz blanco').click({ clickCount: 2 });
    await expectPictures(page, 5);
    await button(page, 'Atrás').click();

    await findProduct(page, 'pollo entero');
    await button(page, /^Pollo entero/).click();
    await button(page, /^Añadir al carrito/).click();
    await expect(text(page, /^Disponible en Holguín/)).toBeVisible();
    await expectPictures(page, 1);
    await button(page, /^Ver carrito/).click();
    await expect(text(page, 'Productos (3)')).toBeVisible();
    await expectPictures(page, 2);
  });

  const order = await test.step('add a recipient and pay by card', async () => {
    await button(page, /^Continuar 23,40/).click();
    await button(page, /^¿Quién lo recibe\?/).click();
    await fillRecipient(page, RAMON);
    await button(page, 'Guardar').click();
    await expect(button(page, /^Ramón Leyva.*Gibara, Holguín/)).toBeVisible();
    await expect(text(page, 'Ganarás 23 puntos')).toBeVisible();
    return payAtGateway(page);
  });

  async function senderIsTold(status) {
    await expect(reachedStep(page, status)).toBeVisible();
    await expect
      .poll(() => shop.mailbox.messages.map(({ to, subject }) => `${to} ${subject}`))
      .toContain(`${senderAddress} Pedido ${order.number}: ${status}`);
  }
  await button(page, 'Ver el pedido').click();
  await senderIsTold('Pagado');

  await test.step('staff deliver it, in a second window', async () => {
    await shop.admin('grant-staff', staffAddress);
    const desk = await openApp(null);
    await signIn(desk, shop, staffAddress);
    await searchQueue(desk, order.number, 1);
    await expect(ticket(desk, order)).toContainText('Ramón Leyva');

    await button(ticket(desk, order), 'Empezar a preparar').click();
    await senderIsTold('En preparación');
    await button(ticket(desk, order), 'Marcar en camino').click();
    await senderIsTold('En camino');
    await button(ticket(desk, order), 'Marcar entregado').click();
    await choosePhoto(desk, await somePhoto(), 'Tomar foto');
    await button(desk, 'Confirmar la entrega').click();
    await senderIsTold('Entregado');
  });

  await test.step('the photo and the points arrive', async () => {
    await picture(page, 'Foto de la entrega').scrollIntoViewIfNeeded();
    await expectPictures(page, 1);
    await expect(text(page, 'Ganaste 23 puntos')).toBeVisible();
    await button(page, 'Atrás').click();
    await tab(page, 'Inicio').click();
    await button(page, '23 pts').click();
    await expect(heading(page, 'Recompensas')).toBeVisible();
    await expect(linesOf(page, 'Movimientos')).toHaveText([new RegExp(`${order.number}.*\\+23$`)]);
  });
});
