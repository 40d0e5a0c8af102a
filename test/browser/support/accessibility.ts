import { AxeBuilder } from '@axe-core/playwright';
import { PALETTES } from '@jabita/core/palette';
import { expect } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const rgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;

export const expectTheme = (page, scheme) =>
  expect(page.locator('body')).toHaveCSS('background-color', rgb(PALETTES[scheme].page));

/** Checks what is on screen in both themes. The account's appearance must be automatic. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectTheme(page, colorScheme);
    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_AA)
      .setLegacyMode()
      .analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(found, `in the ${colorScheme} theme`).toEqual([]);
  }
}
