import { UNDER_WAY_STATUSES, type OrderStatus } from '@jabita/core/order-status';
import type { StepPlace } from '../../../components/orders/TimelineStep';

const ROUTE: OrderStatus[] = [...UNDER_WAY_STATUSES, 'delivered'];

interface UntoldStep extends Pick<StepPlace, 'progress'> {
  status: OrderStatus;
}

/**
 * The steps that come after the last event on the phone, whose status is `told`. They lie ahead,
 * unless the order itself is newer than its events and has passed them.
 */
export function untoldSteps(status: OrderStatus, told?: OrderStatus): UntoldStep[] {
  if (told === 'cancelled') return [];
  if (status === 'cancelled') return [{ status, progress: 'current' }];

  const steps = told ? ROUTE.slice(ROUTE.indexOf(told) + 1) : ROUTE;
  const reached = steps.indexOf(status);
  return steps.map((step, index) => {
    if (index === reached) return { status: step, progress: 'current' };
    return { status: step, progress: index < reached ? 'done' : 'ahead' };
  });
}
