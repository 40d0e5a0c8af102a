import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { expectTheme } from './theme';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// The themes differ only in colour.
const RULES = { dark: ['color-contrast', 'link-in-text-block'], light: WCAG_AA };

/** Checks what is on screen in both themes. The account's appearance must be automatic. */
export async function expectAccessible(page) {
  for (const [colorScheme, runOnly] of Object.entries(RULES)) {
    await page.emulateMedia({ colorScheme });
    await expectTheme(page, colorScheme);
    const { violations } = await new AxeBuilder({ page })
      .options({ runOnly, resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(found, `in the ${colorScheme} theme`).toEqual([]);
  }
}

/** Taps what opens a sheet or a dialog, and checks that. */
export async function openAccessibly(opener) {
  await opener.click();
  await expect(opener.page().getByRole('dialog')).toBeVisible();
  await expectAccessible(opener.page());
}
