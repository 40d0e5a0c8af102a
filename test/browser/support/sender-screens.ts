import { expect } from '@playwright/test';
import { fill, pick } from './gestures';
import { button, heading, linesOf, searchbox, tab, text } from './screen';

export const thanks = (page) => heading(page, '¡Gracias por tu pedido!');
export const payButton = (page) => button(page, /^(Pagar|Pay) /);
export const orderRow = (page, { number }) => button(page, new RegExp(`^${number}`));
export const reorderButton = (page, { number }) => button(page, `Repetir pedido ${number}`);
export const timelineSteps = (page) => linesOf(page, 'Recorrido del pedido');
export const qtyShown = (page, name, qty) =>
  page.getByRole('status', { name: `${name}: ${qty}`, exact: true });

/** A step that is still ahead has no time beside it. */
export const reachedStep = (page, step) =>
  timelineSteps(page).filter({ hasText: new RegExp(`${step}.*\\d:\\d\\d`) });

/** One for each product of a list, named after it. */
export const hearts = (page) => button(page, /^(Guardar en|Quitar de) favoritos/);

/** Until its one result shows, the product's tile on a shelf can answer to the same name. */
export async function findProduct(page, name) {
  await searchbox(page).fill(name);
  await expect(text(page, /^1 producto en /)).toBeVisible();
}

export async function openFromAccount(page, name) {
  await tab(page, 'Cuenta').click();
  await button(page, new RegExp(`^${name}`)).click();
}

export async function fillRecipient(page, { fullName, phone, municipality, street }) {
  await fill(page, { 'Nombre y apellidos': fullName, 'Teléfono en Cuba': phone });
  await pick(page, 'Municipio:', municipality);
  await fill(page, { 'Calle y número': street });
}

/** The order that the confirmation shows. */
export const confirmedOrder = async (page) => ({
  number: await text(page, /^JB\w{6}$/)
    .first()
    .innerText(),
});

/** From Checkout, through the gateway's page, to the confirmation. */
export async function payAtGateway(page) {
  await payButton(page).click();
  await button(page, 'Pagar · Pay').click();
  await expect(thanks(page)).toBeVisible();
  return confirmedOrder(page);
}
