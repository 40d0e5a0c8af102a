import { CARIDAD } from '@jabita/backend/test/people';
import { PALETTES } from '@jabita/core/palette';
import { expectAccessible, openAccessibly } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { pick } from '../support/gestures';
import {
  button,
  card,
  dialog,
  heading,
  radio,
  searchbox,
  tab,
  text,
  textbox,
  toggle,
} from '../support/screen';
import {
  fillRecipient,
  hearts,
  openFromAccount,
  payButton,
  qtyShown,
} from '../support/sender-screens';
import { signIn } from '../support/sign-in';
import { rgb } from '../support/theme';
import { ordersOf, RAMON, readyToPay, stockOf } from '../support/trade';

test('1. a new install signs in to Home with its provinces, and empty Favourites, Cart and Orders', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(null);
  await signIn(page, shop);
  await expect(searchbox(page)).toBeVisible();

  await openAccessibly(button(page, 'Enviar a La Habana'));
  await expect(radio(dialog(page))).toHaveCount(16);
  await radio(page, 'Matanzas').click();
  await expect(button(page, 'Enviar a Matanzas')).toBeVisible();

  for (const [name, emptiness] of Object.entries({
    Favoritos: 'Todavía no tienes favoritos',
    Carrito: 'Tu carrito está vacío',
    Pedidos: 'Aún no tienes pedidos',
  })) {
    await tab(page, name).click();
    await expect(heading(page, emptiness)).toBeVisible();
  }
  await expectAccessible(page);
});

test('2. a 7-digit phone is refused, and with 8 the first address is saved as the default', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(await shop.sender());
  await openFromAccount(page, 'Destinatarios');
  await expect(heading(page, '¿A quién le vas a enviar?')).toBeVisible();
  await button(page, 'Añadir destinatario').click();

  await fillRecipient(page, { ...CARIDAD, phone: '5234567' });
  await button(page, 'Guardar').click();
  await expect(page.getByRole('alert')).toContainText('Un teléfono de Cuba tiene 8 cifras');

  await textbox(page, 'Teléfono en Cuba').fill('52345678');
  await button(page, 'Guardar').click();
  await expect(card(page, CARIDAD.fullName)).toContainText('+53 5234 5678');
  await expect(card(page, CARIDAD.fullName)).toContainText('Principal');
});

test('3. a product out of stock in the province leaves its category, and is greyed in Favourites', async ({
  shop,
  openApp,
}) => {
  await shop.addProduct({
    categoryId: 'rice-legumes',
    nameEs: 'Gofio',
    // The cheapest comes first in its list.
    priceEurCents: 10,
    stock: stockOf({ 'la-habana': 20, matanzas: 0 }),
  });
  const page = await openApp(await shop.sender());
  await button(page, 'Arroz y granos').click();
  await button(page, 'Guardar en favoritos: Gofio').click();
  await button(page, 'Atrás').click();

  await pick(page, 'Enviar a La Habana', 'Matanzas');
  await button(page, 'Arroz y granos').click();
  await expect(hearts(page).first()).toBeVisible();
  await expect(button(page, /Gofio/)).toHaveCount(0);

  await button(page, 'Atrás').click();
  await tab(page, 'Favoritos').click();
  await expect(text(page, 'No disponible en Matanzas')).toBeVisible();
  await expect(text(page, 'Gofio')).toHaveCSS('color', rgb(PALETTES.light.textMuted));
  await expect(button(page, 'Añadir Gofio')).toBeHidden();
  await expectAccessible(page);
});

test('4. 20 of a product whose limit is 10 block checkout, with the limit named', async ({
  shop,
  openApp,
}) => {
  const { sender } = await readyToPay(shop);
  const soap = await shop.addProduct({ nameEs: 'Jabón', stock: stockOf({ 'la-habana': 10 }) });
  const page = await openApp(sender, `products/${soap.id}`);
  await button(page, /^Añadir al carrito/).click();
  await button(page, 'Añadir Jabón').click({ clickCount: 19 });
  await expect(qtyShown(page, 'Jabón', 20)).toBeVisible();
  await button(page, /^Ver carrito/).click();
  await button(page, /^Continuar/).click();

  await expect(payButton(page)).toBeDisabled();
  await expect(text(page, 'Jabón: el límite en La Habana es de 10 por pedido.')).toBeVisible();

  await button(page, 'Bajar a 10').click();
  await expect(button(page, /^Pagar 85,00/)).toBeEnabled();
});

test('5. Checkout disables express in a province without it', async ({ shop, openApp }) => {
  const { sender } = await readyToPay(shop);
  await sender.post('/recipients', RAMON);
  const page = await openApp(sender, 'checkout');
  await radio(page, /^Exprés/).click();
  await expect(button(page, /^Pagar 52,00/)).toBeEnabled();

  await pick(page, 'Caridad Fuentes', /^Ramón Leyva/);

  await expect(radio(page, /^Exprés/)).toBeDisabled();
  await expect(text(page, 'En Holguín no hay entrega exprés.')).toBeVisible();
  await expect(radio(page, /^Estándar/)).toBeChecked();
  await expect(payButton(page)).toContainText('45,00');
});

test('6. of 5000 points, a subtotal of 40.00 takes 2000, for 20.00 off', async ({
  shop,
  openApp,
}) => {
  const { sender } = await readyToPay(shop);
  await shop.sql('update profiles set points_balance = 5000 where id = $1', [sender.profile.id]);
  const page = await openApp(sender, 'cart');

  await toggle(page, /Tienes 5000 puntos/).click();
  await button(page, /^Continuar 25,00/).click();
  await radio(page, 'Transferencia').click();
  await expect(text(page, /^2000 puntos.20,00\s€$/)).toBeVisible();

  await button(page, /^Pagar 25,00/).click();
  await button(page, 'Volver al inicio').click();
  await expect(button(page, '3000 pts')).toBeVisible();
  expect(await ordersOf(sender)).toMatchObject([{ pointsRedeemed: 2000, discountCents: 2000 }]);
});
