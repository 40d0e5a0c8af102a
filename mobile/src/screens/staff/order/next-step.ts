import { nextStep } from '@jabita/core/order-moves';
import type { OrderStatus } from '@jabita/core/order-status';
import type { TextKey } from '../../../i18n/translate';

export interface Step {
  to: OrderStatus;
  label: TextKey;
  /** A step that cannot be undone asks first. */
  asks?: 'transfer' | 'deliver';
}

const STEPS: Step[] = [
  { to: 'paid', label: 'staffOrders.step.paid', asks: 'transfer' },
  { to: 'preparing', label: 'staffOrders.step.preparing' },
  { to: 'out_for_delivery', label: 'staffOrders.step.out_for_delivery' },
  { to: 'delivered', label: 'staffOrders.step.delivered', asks: 'deliver' },
];

export function stepFrom(status: OrderStatus): Step | undefined {
  return STEPS.find((step) => step.to === nextStep(status));
}
