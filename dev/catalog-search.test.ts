import { readFile } from 'node:fs/promises';
import { readCsv } from '@jabita/backend/tables/csv';
import { SearchIndex } from '@jabita/core/search';
import { expect, test } from 'vitest';

const file = await readFile(new URL('catalog/products.csv', import.meta.url));
const [header, ...rows] = await readCsv(file, (cells) => cells.includes('sku'));
const products = rows.map(({ cells }) => {
  const cell = (column) => cells[header.cells.indexOf(column)];
  return {
    id: cell('sku'),
    nameEs: cell('name_es'),
    nameEn: cell('name_en'),
    keywords: cell('keywords').split('|'),
  };
});

const index = new SearchIndex(products);
const namesFor = (typed, language = 'es') =>
  index.find(typed, language).map(({ nameEs }) => nameEs);

test.each([
  ['cafe', /^Café/],
  ['CAFÉ', /^Café/],
  ['pina', /^Piña/],
  ['arros', /^Arroz/],
  ['rice', /^Arroz/],
  ['aseite', /^Aceite/],
  ['deter', /^Detergente/],
  ['leche', /^Leche/],
  ['  leche de polvo, ', /^Leche .* en polvo/],
])('the first result for %j is %s', (typed, first) => {
  expect(namesFor(typed)[0]).toMatch(first);
});

test.each([
  ['poyo', 'pollo'],
  ['uevos', 'huevos'],
  ['asucar', 'azúcar'],
  ['javón', 'jabón'],
  ['seboya', 'cebolla'],
  ['keso', 'queso'],
  ['aseite de jirasol', 'aceite de girasol'],
])('%j, spelt by ear, finds just what %j does', (byEar, right) => {
  expect(namesFor(byEar)).not.toEqual([]);
  expect(namesFor(byEar)).toEqual(namesFor(right));
});

test("a single letter finds the names that start with it in the reader's language", () => {
  expect(new Set(namesFor('p').map(([initial]) => initial))).toEqual(new Set('P'));
  expect(namesFor('w', 'en')).toContain('Arroz blanco');
});

test('a keyword finds products that do not have it in their name', () => {
  expect(namesFor('puerco')).toEqual(
    expect.arrayContaining(['Bistec de cerdo', 'Chuletas de cerdo', 'Lomo de cerdo']),
  );
});

test('a plural finds all that its singular does', () => {
  expect(namesFor('jabones')).toEqual(namesFor('jabón'));
});

test('a word that is spelt right brings no near misses', () => {
  expect(namesFor('pollo')).toContain('Pollo entero');
  expect(namesFor('pollo')).not.toContain('Detergente en polvo');
});

test.each(['televisor', '(*', ''])('%j finds nothing', (typed) => {
  expect(namesFor(typed)).toEqual([]);
});

test('an index that is only partly prepared still finds everything', () => {
  const early = new SearchIndex(products);
  expect(early.prepareSome()).toBe(true);
  expect(early.find(products.at(-1).nameEs, 'es')).toContain(products.at(-1));
});
