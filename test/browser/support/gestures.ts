import { button, radio, textbox } from './screen';

export async function fill(page, fields) {
  for (const [name, typed] of Object.entries(fields)) await textbox(page, name).fill(typed);
}

/** Opens the picker whose name starts with `label`, and chooses in its sheet. */
export async function pick(page, label, option) {
  await button(page, new RegExp(`^${label}`)).click();
  await radio(page, option).click();
}

/** A swipe goes by speed, so each event carries its own time, however busy the machine is. */
export async function swipeLeft(target) {
  const page = target.page();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const input = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const steps = ['mousePressed', ...Array(6).fill('mouseMoved'), 'mouseReleased'];
  for (const [step, type] of steps.entries()) {
    await input.send('Input.dispatchMouseEvent', {
      type,
      x: x + width - 30 * (step + 1),
      y: y + height / 2,
      button: 'left',
      clickCount: 1,
      timestamp: start + step / 60,
    });
  }
}

/** For the first row of a list. */
export async function swipeToDelete(row) {
  await swipeLeft(row);
  await row.page().getByLabel('Eliminar', { exact: true }).first().click();
}
