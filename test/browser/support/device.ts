import { MINUTE } from '@jabita/core/time';

export const DESKTOP = { viewport: { width: 1280, height: 800 } };

export const clipboardOf = (page) => () => page.evaluate('navigator.clipboard.readText()');

/** A read takes its turn after the writes under way, which leaving the page would drop. */
export const savedOn = (page) => page.context().storageState({ indexedDB: true });

export async function restartAt(page, path = page.url()) {
  await savedOn(page);
  await page.goto(path);
}

/** Needs `clock.install`. It stops ahead of now, since a clock cannot be put back. */
export const stopClock = (page) => page.clock.pauseAt(Date.now() + MINUTE);

export const returnToApp = (page) =>
  page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");

/** No other app opens, as when it is not installed. Gives the way to read what was asked for. */
export async function withoutOtherApps(page) {
  await page.evaluate('void (window.open = (url) => ((window.askedFor = url), null))');
  return () => page.evaluate('window.askedFor');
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

/** For `prepare`: keeps each notification, which a headless browser has nowhere to show. */
export const catchNotifications = (page) =>
  page.addInitScript(() => {
    window.notified = [];
    window.Notification = class extends Notification {
      constructor(...content) {
        super(...content);
        window.notified.push(this);
      }
    };
  });

export const notificationsOn = (page) => () =>
  page.evaluate(() => window.notified.map(({ title, body }) => `${title}: ${body}`));

export const tapLastNotification = (page) =>
  page.evaluate(() => window.notified.at(-1).dispatchEvent(new Event('click')));
