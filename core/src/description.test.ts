import { expect, test } from 'vitest';
import { descriptionIn } from './description';

const read = (descriptionEs) => descriptionIn('es', { descriptionEs, descriptionEn: '' });

test.each([
  'Para el mes. Incluye: 2 × Arroz, en saco (2.5 kg); Una jaba.',
  'Para el mes.\nCONTIENE:\r\n- 2x Arroz, en saco (2.5 kg)\r\n• Una jaba\n',
])("a combo's contents become a list, however they were typed: %j", (typed) => {
  expect(read(typed)).toEqual({
    summary: 'Para el mes.',
    contents: [{ count: '2', name: 'Arroz, en saco', unit: '2.5 kg' }, { name: 'Una jaba' }],
  });
});

test('a description with no list stays whole', () => {
  const summary = 'No contiene gluten; para sopa: 10 minutos.';
  expect(read(summary)).toEqual({ summary, contents: [] });
});

test('a product with no English description shows its Spanish one', () => {
  const product = { descriptionEs: 'Grano largo.', descriptionEn: '' };
  expect(descriptionIn('en', product).summary).toBe('Grano largo.');
});
