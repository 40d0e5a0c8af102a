import type { Checkout } from '@jabita/core/api/orders';
import type { OrderStatus } from '@jabita/core/order-status';
import { DAY, HOUR } from '@jabita/core/time';
import type { HOUSEHOLDS } from './people';

/** Quantities by SKU. What a province does not stock is left out of its orders. */
export const BASKETS = {
  staples: { 'arroz-blanco-5lb': 2, 'frijoles-negros-2lb': 2, 'muslo-contramuslo-pollo-10lb': 1 },
  month: {
    'combo-basico': 1,
    'lomo-cerdo-4lb': 1,
    'carton-huevos-30u': 2,
    'leche-entera-polvo-1kg': 1,
    'cafe-molido-250g': 2,
  },
  breakfast: { 'combo-desayuno': 1, 'queso-gouda-1kg': 1, 'barra-guayaba-500g': 2 },
  feast: { 'pierna-cerdo-12lb': 1, 'yuca-5lb': 2, 'mojo-criollo-600ml': 1, 'malta-6x330ml': 2 },
  blackout: { 'combo-apagon': 1, 'velas-blancas-8u': 3, 'atun-aceite-170g': 4 },
  washing: { 'combo-aseo': 1, 'detergente-polvo-1kg': 2, 'jabon-lavar-250g': 4 },
} satisfies Record<string, Record<string, number>>;

export const FAVORITES = [
  'combo-basico',
  'cafe-molido-250g',
  'leche-entera-polvo-1kg',
  'aceite-girasol-1l',
  'muslo-contramuslo-pollo-10lb',
];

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

const SENDER_HISTORY: Story[] = [
  { ago: 112 * DAY, to: 'caridad', basket: 'breakfast', status: 'delivered' },
  {
    ago: 81 * DAY,
    to: 'eusebio',
    basket: 'blackout',
    status: 'delivered',
    paymentMethod: 'bank_transfer',
  },
  {
    ago: 52 * DAY,
    to: 'caridad',
    basket: 'feast',
    status: 'delivered',
    speed: 'express',
    redeemPoints: true,
    note: 'Lo recibió Caridad. Te manda un beso.',
  },
  {
    ago: 20 * DAY,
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
  { ago: 9 * DAY, to: 'nieves', basket: 'month', status: 'delivered' },
  {
    ago: 5 * DAY,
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
