import { PALETTES } from '@jabita/core/palette';
import { expect } from '@playwright/test';

export const rgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;

const groundsOn = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('body, body *')]
      .filter((element) => element.clientWidth > innerWidth / 3)
      .map((element) => getComputedStyle(element).backgroundColor),
  );

/** The page has this theme's ground, and no screen, card or bar has the other's. */
export async function expectTheme(page, scheme) {
  const other = PALETTES[scheme === 'dark' ? 'light' : 'dark'];
  const strays = [other.page, other.surface].map(rgb);
  await expect(page.locator('body')).toHaveCSS('background-color', rgb(PALETTES[scheme].page));
  await expect
    .poll(async () => (await groundsOn(page)).filter((ground) => strays.includes(ground)))
    .toEqual([]);
}
