import { expect, test } from 'vitest';
import { untoldSteps } from './untold-steps';

test.each([
  [
    'payment_failed',
    'payment_failed',
    'paid ahead, preparing ahead, out_for_delivery ahead, delivered ahead',
  ],
  ['preparing', 'preparing', 'out_for_delivery ahead, delivered ahead'],
  ['delivered', 'delivered', ''],
  ['cancelled', 'cancelled', ''],
  ['cancelled', 'paid', 'cancelled current'],
  ['out_for_delivery', 'paid', 'preparing done, out_for_delivery current, delivered ahead'],
  ['preparing', undefined, 'paid done, preparing current, out_for_delivery ahead, delivered ahead'],
])('an order that is %s, with events up to %s, goes on with [%s]', (status, told, expected) => {
  const steps = untoldSteps(status, told).map((step) => `${step.status} ${step.progress}`);
  expect(steps.join(', ')).toBe(expected);
});
