import { expect, test } from 'vitest';
import { destinationOf } from './destination';

const RETURN_URL = 'https://shop.example/app/orders/7/confirmation';

test.each([
  [RETURN_URL, { kind: 'return' }],
  [`${RETURN_URL}?result=ok`, { kind: 'return' }],
  [`https://bank.example/verify?next=${RETURN_URL}`, { kind: 'page' }],
  ['about:srcdoc', { kind: 'page' }],
  ['mybank://approve?id=1', { kind: 'app', url: 'mybank://approve?id=1' }],
  [
    'intent://approve?id=1#Intent;package=es.bank;scheme=mybank;end',
    { kind: 'app', url: 'mybank://approve?id=1' },
  ],
])('the payment sheet knows where %s belongs', (url, destination) => {
  expect(destinationOf(url, RETURN_URL)).toEqual(destination);
});
