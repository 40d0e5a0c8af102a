import { expect, test } from 'vitest';
import { openShop } from '../test/shop';

test.for([
  ['/privacy', 'Privacidad', 'Privacy'],
  ['/terms', 'Condiciones', 'Terms'],
  ['/delete-account', 'Eliminar tu cuenta', 'Delete your account'],
])("%s speaks the reader's language, in the operator's name", async ([path, spanish, english]) => {
  const { visitor } = await openShop({ OPERATOR_NAME: 'Pérez & Hijos' });
  const inEnglish = { 'accept-language': 'fr, en-GB;q=0.8' };

  expect(await visitor.get(path)).toContain(`<h1>${spanish}</h1>`);
  expect(await visitor.get(`${path}?lang=es`, undefined, inEnglish)).toContain('href="?lang=en"');
  const page = await visitor.get(`${path}?lang=de`, undefined, inEnglish);
  expect(page).toContain(`<h1>${english}</h1>`);
  expect(page).toContain('href="?lang=es"');
  expect(page).toContain('Pérez &amp; Hijos');
});
