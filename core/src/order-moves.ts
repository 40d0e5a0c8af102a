import { UNPAID_STATUSES, type OrderStatus } from './order-status';

export const MOVERS = ['sender', 'staff', 'gateway', 'expiry'] as const;
export type Mover = (typeof MOVERS)[number];

interface OrderMove {
  from: readonly OrderStatus[];
  to: OrderStatus;
  by: readonly Mover[];
  needsNote?: true;
  /** The one button on a staff ticket. */
  isNextStep?: true;
}

const ORDER_MOVES: readonly OrderMove[] = [
  { from: ['awaiting_payment', 'payment_failed'], to: 'paid', by: ['gateway'] },
  { from: ['awaiting_payment'], to: 'payment_failed', by: ['gateway'] },
  { from: ['payment_failed'], to: 'awaiting_payment', by: ['sender'] },
  { from: ['awaiting_transfer'], to: 'paid', by: ['staff'], isNextStep: true },
  { from: UNPAID_STATUSES, to: 'cancelled', by: ['expiry', 'sender', 'staff'] },
  { from: ['paid'], to: 'preparing', by: ['staff'], isNextStep: true },
  { from: ['preparing'], to: 'out_for_delivery', by: ['staff'], isNextStep: true },
  { from: ['out_for_delivery'], to: 'delivered', by: ['staff'], isNextStep: true },
  { from: ['out_for_delivery'], to: 'preparing', by: ['staff'], needsNote: true },
  { from: ['paid', 'preparing'], to: 'cancelled', by: ['staff'], needsNote: true },
];

export function movesFrom(from: OrderStatus, by: Mover): OrderMove[] {
  return ORDER_MOVES.filter((move) => move.from.includes(from) && move.by.includes(by));
}

export function findMove(from: OrderStatus, to: OrderStatus, by: Mover): OrderMove | undefined {
  return movesFrom(from, by).find((move) => move.to === to);
}

export function nextStep(from: OrderStatus): OrderStatus | undefined {
  return movesFrom(from, 'staff').find((move) => move.isNextStep)?.to;
}

/** The courier went, and came back with the order. */
export function isFailedAttempt(event: {
  previousStatus: OrderStatus | null;
  status: OrderStatus;
}): boolean {
  return event.previousStatus === 'out_for_delivery' && event.status === 'preparing';
}
