import { expectAccessible, openAccessibly } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { fill } from '../support/gestures';
import { button, toggle } from '../support/screen';

test('a paused province shows its notice until it is resumed', async ({ shop, openApp }) => {
  const asSendersSee = async () =>
    (await shop.visitor.get('/provinces')).find(({ id }) => id === 'artemisa');
  const page = await openApp(shop.staff, 'staff/provinces');
  const artemisa = page.getByRole('group', { name: 'Artemisa' });
  const [open, express] = [toggle(artemisa, 'Toma pedidos'), toggle(artemisa, 'Entrega exprés')];

  await express.click();
  await openAccessibly(open);
  await fill(page, { 'Aviso para quienes envían': 'Pasa un ciclón' });
  await button(page, 'Pausar').click();
  await expect(artemisa).toContainText('En pausa');
  await expectAccessible(page);
  expect(await asSendersSee()).toMatchObject({
    active: false,
    notice: 'Pasa un ciclón',
    expressAvailable: true,
  });

  await open.click();
  await express.click();
  await expect(express).not.toBeChecked();
  expect(await asSendersSee()).toMatchObject({
    active: true,
    notice: null,
    expressAvailable: false,
  });
});
