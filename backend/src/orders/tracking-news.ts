import { CUBA_ZONE, formatDayAndTime } from '@jabita/core/dates';
import { isFailedAttempt } from '@jabita/core/order-moves';
import type { OrderStatus } from '@jabita/core/order-status';
import type { EventRow, OrderRow } from '../store/orders';

export interface News {
  heading: string;
  lead: string;
}

// How the payment is going is the sender's business.
const UNPAID = 'Por confirmar';

const HEADINGS: Record<OrderStatus, string> = {
  awaiting_payment: UNPAID,
  payment_failed: UNPAID,
  awaiting_transfer: UNPAID,
  paid: 'Confirmado',
  preparing: 'En preparación',
  out_for_delivery: 'En camino',
  delivered: 'Entregado',
  cancelled: 'Cancelado',
};

/** Where an order stands, in the words that its recipient reads. */
export function newsOf(order: OrderRow, events: EventRow[], now: Date): News {
  const cameBack = order.status === 'preparing' && events.some(isFailedAttempt);
  return {
    heading: HEADINGS[order.status],
    lead: cameBack ? 'No pudimos entregarlo. Lo intentaremos de nuevo.' : windowOf(order, now),
  };
}

function windowOf({ status, expectedBy, closedAt }: OrderRow, now: Date): string {
  if (status === 'cancelled') return 'Este pedido ya no va a llegar.';
  if (closedAt) return `Llegó el ${inCuba(closedAt)}.`;
  if (!expectedBy) return 'En cuanto se confirme, verás aquí cuándo llega.';
  return now > expectedBy
    ? `Se ha retrasado, y lo sentimos. Debía llegar antes del ${inCuba(expectedBy)}.`
    : `Llega antes del ${inCuba(expectedBy)}.`;
}

function inCuba(moment: Date): string {
  return `${formatDayAndTime(moment, 'es', CUBA_ZONE)}, hora de Cuba`;
}
