import { expect } from '@playwright/test';
import { button } from './screen';

export const ticket = (page, order) => page.getByRole('group', { name: order.number });
export const tickets = (page) => page.getByRole('group', { name: /^JB/ });
export const sheet = (page) => page.getByRole('dialog');
export const openTicket = (page, order) =>
  button(page, new RegExp(`^${order.number}\\b(?!:)`)).click();

/** Other tests' orders are in the queue too. */
export async function searchQueue(page, words, count) {
  await page.getByRole('searchbox', { name: 'Buscar pedidos' }).fill(words);
  await expect(page.getByText('Abiertos y cerrados')).toBeVisible();
  await expect(tickets(page)).toHaveCount(count);
}

export async function choosePhoto(page, buffer, mimeType = 'image/jpeg') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Elegir foto').click();
  await (await choosing).setFiles({ name: 'puerta.jpg', mimeType, buffer });
}

/** For `prepare`: stands in for the print dialog. `printed` gives what it was handed. */
export const catchPrinting = (page) =>
  page.addInitScript('window.print = () => (top.printed = document.documentElement.outerHTML)');

export async function printed(page) {
  const markup = await (await page.waitForFunction(() => globalThis.printed)).jsonValue();
  const paper = await page.context().newPage();
  await paper.setContent(`<!doctype html>${markup}`);
  return paper;
}
