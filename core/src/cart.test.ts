import { expect, test } from 'vitest';
import { lineProblem, reorderLine } from './cart';

const product = { id: 'rice', active: true, maxPerOrder: { 'la-habana': 10 } };

test.each([
  ['la-habana', 10, null],
  ['la-habana', 20, { code: 'over_limit', limit: 10 }],
  ['holguin', 1, { code: 'line_unavailable' }],
])('in %s, a line of %i has the problem %j', (provinceId, qty, problem) => {
  expect(lineProblem(provinceId, { product, qty })).toEqual(problem);
});

test.each([
  [5, 10, 'added'],
  [8, 10, 'capped'],
  [15, 15, 'capped'],
])('reordering 5 on top of %i leaves %i (%s)', (inCart, qty, outcome) => {
  expect(reorderLine('la-habana', { product, qty: 5 }, inCart)).toMatchObject({ qty, outcome });
});
