import { expect } from '@playwright/test';
import { chooseTable } from './files';
import { button, card, radio, searchbox, text } from './screen';

export const ticket = (page, { number }) => card(page, new RegExp(`^${number}`));
export const tickets = (page) => card(page, /^JB/);
export const openTicket = (page, { number }) =>
  button(page, new RegExp(`^${number}\\b(?!:)`)).click();

/** Other tests' orders are in the queue too. */
export async function searchQueue(page, words, count) {
  const answered = page.waitForResponse(
    (answer) => new URL(answer.url()).searchParams.get('q') === words,
  );
  await searchbox(page, 'Buscar pedidos').fill(words);
  await answered;
  await expect(text(page, 'Abiertos y cerrados')).toBeVisible();
  await expect(tickets(page)).toHaveCount(count);
}

export async function markDelivered(page, order) {
  await button(ticket(page, order), 'Marcar entregado').click();
  await button(page, 'Confirmar la entrega').click();
  await expect(ticket(page, order)).toContainText('Entregado');
}

/** The lines of a bank's file, from deposits written as `concept;amount`. */
export function statementOf(...deposits) {
  const today = new Date().toISOString().slice(0, 10);
  return ['Fecha;Concepto;Importe', ...deposits.map((deposit) => `${today};${deposit}`)];
}

/** From the Payments tab. */
export async function uploadStatement(page, content) {
  await button(page, /Subir extracto/).click();
  await radio(page, 'Euros').click();
  await chooseTable(page, content);
}
