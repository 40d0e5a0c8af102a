import type { TransferAccount } from '@jabita/core/api/payments';
import type { OrderStatus } from '@jabita/core/order-status';
import type { Language } from '@jabita/core/preferences';

export type Topic = OrderStatus | 'attempt_failed' | 'expired' | 'missing_items' | 'stray_money';

/** Each is already formatted for the reader. */
export interface OrderFacts {
  recipient: string;
  payBy: string;
  expectedBy: string;
}

interface OrderTexts {
  topics: Record<Topic, { heading: string; lead(facts: OrderFacts): string }>;
  nothingToPay: string;
  receipt: string;
  moneyBack(amount: string): string;
  pointsBack(points: number): string;
  pointsEarned(points: number): string;
  labels: Record<
    | keyof TransferAccount
    | 'order'
    | 'open'
    | 'reference'
    | 'amount'
    | 'delivery'
    | 'points'
    | 'total',
    string
  >;
}

const es: OrderTexts = {
  topics: {
    awaiting_payment: {
      heading: 'Esperamos tu pago',
      lead: ({ payBy }) => `Te guardamos el pedido hasta el ${payBy}, hora de Cuba.`,
    },
    payment_failed: {
      heading: 'El pago no pasó',
      lead: ({ payBy }) =>
        `No te cobramos nada. Puedes intentarlo otra vez hasta el ${payBy}, hora de Cuba.`,
    },
    awaiting_transfer: {
      heading: 'Esperamos tu transferencia',
      lead: ({ payBy }) =>
        `Debe llegarnos antes del ${payBy}, hora de Cuba. No olvides poner el concepto.`,
    },
    paid: {
      heading: 'Pagado',
      lead: ({ recipient, expectedBy }) =>
        `¡Gracias! Llegará a casa de ${recipient} antes del ${expectedBy}, hora de Cuba.`,
    },
    preparing: {
      heading: 'En preparación',
      lead: ({ recipient }) => `Ya estamos llenando la jaba de ${recipient}.`,
    },
    out_for_delivery: {
      heading: 'En camino',
      lead: ({ recipient }) => `El mensajero ya salió para casa de ${recipient}.`,
    },
    delivered: {
      heading: 'Entregado',
      lead: ({ recipient }) => `Los mandados ya están en casa de ${recipient}.`,
    },
    cancelled: { heading: 'Cancelado', lead: () => 'Este pedido quedó cancelado.' },
    expired: {
      heading: 'Cancelado',
      lead: () =>
        'El pago no llegó a tiempo, así que cancelamos el pedido. Puedes repetirlo cuando quieras.',
    },
    attempt_failed: {
      heading: 'No pudimos entregarlo',
      lead: ({ recipient }) =>
        `El mensajero no pudo entregarle a ${recipient}. Lo intentaremos otra vez.`,
    },
    missing_items: {
      heading: 'Faltaron productos',
      lead: () => 'Lo sentimos: no pudimos llevar todo lo que pediste.',
    },
    stray_money: {
      heading: 'Te devolvemos un pago',
      lead: () =>
        'Nos llegó un pago que este pedido no puede usar: vino tarde, repetido o por otro importe.',
    },
  },
  nothingToPay: 'Este aviso te llega con retraso: ya no hay nada que pagar.',
  receipt: 'Tu recibo',
  moneyBack: (amount) => `Te devolvemos ${amount} por la misma vía con que pagaste.`,
  pointsBack: (points) => `Puntos que vuelven a tu cuenta: ${points}.`,
  pointsEarned: (points) => `Ganaste ${points} puntos para tu próximo pedido.`,
  labels: {
    order: 'Pedido',
    open: 'Ver el pedido',
    holder: 'Titular',
    iban: 'IBAN',
    routingNumber: 'Número de ruta',
    accountNumber: 'Número de cuenta',
    zelleRecipient: 'Zelle',
    reference: 'Concepto',
    amount: 'Importe',
    delivery: 'Entrega',
    points: 'Puntos',
    total: 'Total',
  },
};

const en: OrderTexts = {
  topics: {
    awaiting_payment: {
      heading: 'Awaiting your payment',
      lead: ({ payBy }) => `We will hold your order until ${payBy}, Cuba time.`,
    },
    payment_failed: {
      heading: 'The payment failed',
      lead: ({ payBy }) => `You were not charged. You can try again until ${payBy}, Cuba time.`,
    },
    awaiting_transfer: {
      heading: 'Awaiting your transfer',
      lead: ({ payBy }) =>
        `It must reach us by ${payBy}, Cuba time. Remember to write the reference.`,
    },
    paid: {
      heading: 'Paid',
      lead: ({ recipient, expectedBy }) =>
        `Thank you! It will reach ${recipient} by ${expectedBy}, Cuba time.`,
    },
    preparing: {
      heading: 'Being prepared',
      lead: ({ recipient }) => `We are filling the bag for ${recipient}.`,
    },
    out_for_delivery: {
      heading: 'On its way',
      lead: ({ recipient }) => `The courier is on the way to ${recipient}.`,
    },
    delivered: { heading: 'Delivered', lead: ({ recipient }) => `${recipient} has the groceries.` },
    cancelled: { heading: 'Cancelled', lead: () => 'This order has been cancelled.' },
    expired: {
      heading: 'Cancelled',
      lead: () =>
        'The payment did not arrive in time, so we cancelled the order. You can reorder any time.',
    },
    attempt_failed: {
      heading: 'We could not deliver it',
      lead: ({ recipient }) => `The courier could not hand it to ${recipient}. We will try again.`,
    },
    missing_items: {
      heading: 'Some items were missing',
      lead: () => 'We are sorry: we could not bring everything you ordered.',
    },
    stray_money: {
      heading: 'We are refunding a payment',
      lead: () =>
        'A payment arrived that this order cannot use: it came late, twice or in another amount.',
    },
  },
  nothingToPay: 'This message reaches you late: there is nothing to pay any more.',
  receipt: 'Your receipt',
  moneyBack: (amount) => `We are refunding ${amount} the same way you paid.`,
  pointsBack: (points) => `Points returned to your account: ${points}.`,
  pointsEarned: (points) => `You earned ${points} points toward your next order.`,
  labels: {
    order: 'Order',
    open: 'See the order',
    holder: 'Account holder',
    iban: 'IBAN',
    routingNumber: 'Routing number',
    accountNumber: 'Account number',
    zelleRecipient: 'Zelle',
    reference: 'Reference',
    amount: 'Amount',
    delivery: 'Delivery',
    points: 'Points',
    total: 'Total',
  },
};

export const ORDER_TEXTS: Record<Language, OrderTexts> = { es, en };
