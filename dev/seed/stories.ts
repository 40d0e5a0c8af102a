import type { Checkout } from '@jabita/core/api/orders';
import type { OrderStatus } from '@jabita/core/order-status';
import { DAY, HOUR, MINUTE } from '@jabita/core/time';
import type { BASKETS } from './baskets';
import type { HOUSEHOLDS } from './people';

/** What happened to one order. */
export interface Story extends Partial<
  Pick<Checkout, 'speed' | 'paymentMethod' | 'redeemPoints' | 'courierNote'>
> {
  ago: number;
  to: keyof typeof HOUSEHOLDS;
  basket: keyof typeof BASKETS;
  status: OrderStatus;
  /** What staff wrote with their last move. */
  note?: string;
  /** One unit of it could not be delivered. */
  missing?: { sku: string; note: string };
}

const EVENING_UTC = 19 * HOUR + 14 * MINUTE;

function eveningsAgo(days: number): number {
  return days * DAY + (Date.now() % DAY) - EVENING_UTC;
}

const SENDER_HISTORY: Story[] = [
  { ago: eveningsAgo(112), to: 'caridad', basket: 'breakfast', status: 'delivered' },
  {
    ago: eveningsAgo(81),
    to: 'eusebio',
    basket: 'blackout',
    status: 'delivered',
    paymentMethod: 'bank_transfer',
  },
  {
    ago: eveningsAgo(52),
    to: 'caridad',
    basket: 'feast',
    status: 'delivered',
    speed: 'express',
    redeemPoints: true,
    note: 'Lo recibió Caridad. Te manda un beso.',
  },
  {
    ago: eveningsAgo(20),
    to: 'caridad',
    basket: 'month',
    status: 'delivered',
    missing: { sku: 'carton-huevos-30u', note: 'Solo quedaba un cartón de huevos.' },
  },
  {
    ago: 44 * HOUR,
    to: 'caridad',
    basket: 'staples',
    status: 'out_for_delivery',
    note: 'Hablamos con Caridad: estará en casa toda la tarde.',
  },
];

const CLOSED_FOR_OTHERS: Story[] = [
  { ago: eveningsAgo(9), to: 'nieves', basket: 'month', status: 'delivered' },
  {
    ago: eveningsAgo(5),
    to: 'tomas',
    basket: 'feast',
    status: 'cancelled',
    paymentMethod: 'bank_transfer',
    note: 'Tomás estará fuera todo el mes. Odalys pidió cancelar.',
  },
];

const QUEUE: Story[] = [
  { ago: 74 * HOUR, to: 'ramon', basket: 'staples', status: 'preparing' },
  { ago: 64 * HOUR, to: 'migdalia', basket: 'month', status: 'out_for_delivery' },
  { ago: 58 * HOUR, to: 'xiomara', basket: 'washing', status: 'out_for_delivery' },
  { ago: 53 * HOUR, to: 'mirta', basket: 'staples', status: 'paid' },
  { ago: 50 * HOUR, to: 'aurelio', basket: 'blackout', status: 'preparing' },
  {
    ago: 47 * HOUR,
    to: 'lazara',
    basket: 'feast',
    status: 'preparing',
    courierNote: 'El timbre no suena: llama desde la acera.',
  },
  { ago: 41 * HOUR, to: 'fefa', basket: 'breakfast', status: 'preparing' },
  { ago: 36 * HOUR, to: 'nieves', basket: 'washing', status: 'preparing' },
  { ago: 31 * HOUR, to: 'orlando', basket: 'month', status: 'preparing' },
  {
    ago: 29 * HOUR,
    to: 'aurelio',
    basket: 'month',
    status: 'awaiting_transfer',
    paymentMethod: 'bank_transfer',
  },
  { ago: 27 * HOUR, to: 'migdalia', basket: 'blackout', status: 'paid' },
  { ago: 24 * HOUR, to: 'xiomara', basket: 'feast', status: 'paid', paymentMethod: 'wallet' },
  {
    ago: 22 * HOUR,
    to: 'fefa',
    basket: 'washing',
    status: 'paid',
    paymentMethod: 'instant_transfer_es',
  },
  {
    ago: 19 * HOUR,
    to: 'orlando',
    basket: 'breakfast',
    status: 'awaiting_transfer',
    paymentMethod: 'instant_transfer_us',
  },
  { ago: 17 * HOUR, to: 'ramon', basket: 'blackout', status: 'paid' },
  { ago: 15 * HOUR, to: 'mirta', basket: 'feast', status: 'out_for_delivery', speed: 'express' },
  { ago: 12 * HOUR, to: 'nieves', basket: 'breakfast', status: 'paid' },
  {
    ago: 9 * HOUR,
    to: 'fefa',
    basket: 'staples',
    status: 'awaiting_transfer',
    paymentMethod: 'bank_transfer',
  },
  { ago: 7 * HOUR, to: 'aurelio', basket: 'washing', status: 'paid' },
  {
    ago: 5 * HOUR,
    to: 'migdalia',
    basket: 'staples',
    status: 'awaiting_transfer',
    paymentMethod: 'bank_transfer',
  },
  { ago: 4 * HOUR, to: 'lazara', basket: 'breakfast', status: 'paid', speed: 'express' },
  { ago: 3 * HOUR, to: 'xiomara', basket: 'staples', status: 'paid' },
  { ago: 2 * HOUR, to: 'orlando', basket: 'washing', status: 'paid', paymentMethod: 'wallet' },
  { ago: HOUR, to: 'mirta', basket: 'month', status: 'paid' },
];

/** Oldest first, so that points are earned before they are spent. */
export const STORIES = [...SENDER_HISTORY, ...CLOSED_FOR_OTHERS, ...QUEUE].sort(
  (a, b) => b.ago - a.ago,
);
