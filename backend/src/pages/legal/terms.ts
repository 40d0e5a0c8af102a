import { DELIVERY } from '@jabita/core/delivery';
import { PAYMENT_TERMS } from '@jabita/core/payment-methods';
import { REFERRAL_POINTS } from '@jabita/core/points';
import { HOUR, MINUTE } from '@jabita/core/time';
import type { LegalText, LegalTexts } from './legal-text';

const { standard, express } = DELIVERY;
const CARD_MINUTES = PAYMENT_TERMS.card.payWithinMs / MINUTE;
const TRANSFER_HOURS = PAYMENT_TERMS.bank_transfer.payWithinMs / HOUR;

const es: LegalText = {
  title: 'Condiciones',
  lead: (operator) =>
    `${operator} te vende los productos de Jabita y los entrega en Cuba. Al hacer un pedido aceptas estas condiciones, que no limitan los derechos que te da la ley como consumidor.`,
  sections: {
    'Precios y pago': [
      'Pagas el total que ves al confirmar, con la entrega incluida. Si un precio cambia después, tu pedido no cambia.',
      `Tienes ${CARD_MINUTES} minutos para pagar con tarjeta, Apple Pay o Google Pay, y ${TRANSFER_HOURS} horas con Bizum, Zelle o transferencia. Pasado ese plazo, el pedido se cancela.`,
      'Si un pago llega tarde, repetido o con otro importe, te lo devolvemos entero.',
    ],
    Entrega: [
      `Entregamos en un máximo de ${standard.hours} horas desde que se confirma el pago, o de ${express.hours} con el servicio exprés, donde lo haya.`,
      'Necesitamos una dirección y un teléfono correctos. Si no podemos entregar, lo verás en el pedido y lo intentaremos de nuevo.',
    ],
    'Cancelaciones y reembolsos': [
      'Puedes cancelar en la app un pedido sin pagar. Si ya pagaste, escríbenos antes de que salga a reparto.',
      'Si se cancela un pedido pagado, recuperas el dinero y los puntos que usaste.',
      'Si falta un producto, te devolvemos su precio, en dinero y en puntos según lo pagaste.',
      'El dinero vuelve por donde vino. Si algo llega en mal estado, escríbenos con el número del pedido.',
    ],
    'Puntos e invitaciones': [
      'Con cada entrega ganas un punto por cada euro o dólar entero que pagaste. Un reembolso resta los puntos que había dado ese dinero.',
      '100 puntos descuentan un euro o un dólar, hasta la mitad del precio de los productos. No se cambian por dinero.',
      `Si alguien crea su primera cuenta con tu código, cada uno gana ${REFERRAL_POINTS} puntos cuando se entrega su primer pedido.`,
    ],
    'Tu cuenta':
      'No des a nadie el código con el que entras. Si eliminas tu cuenta, pierdes tus puntos.',
  },
};

const en: LegalText = {
  title: 'Terms',
  lead: (operator) =>
    `${operator} sells you the products in Jabita and delivers them in Cuba. By placing an order you accept these terms, which do not limit your legal rights as a consumer.`,
  sections: {
    'Prices and payment': [
      'You pay the total shown when you confirm, delivery included. If a price changes later, your order does not.',
      `You have ${CARD_MINUTES} minutes to pay by card, Apple Pay or Google Pay, and ${TRANSFER_HOURS} hours by Bizum, Zelle or bank transfer. After that, the order is cancelled.`,
      'If a payment arrives late, twice or in another amount, we refund all of it.',
    ],
    Delivery: [
      `We deliver within ${standard.hours} hours of the payment being confirmed, or within ${express.hours} by express, where it is offered.`,
      'We need a correct address and phone. If we cannot deliver, the order will say so and we will try again.',
    ],
    'Cancellations and refunds': [
      'You can cancel an unpaid order in the app. If you have paid, write to us before it goes out for delivery.',
      'If a paid order is cancelled, you get back the money and the points you used.',
      'If a product is missing, we refund its price, in money and points as you paid it.',
      'Money goes back the way it came. If something arrives in bad condition, write to us with the order’s number.',
    ],
    'Points and invitations': [
      'Each delivery earns you a point for every whole euro or dollar you paid. A refund takes back the points which that money earned.',
      '100 points take off one euro or dollar, up to half the price of the products. They cannot be exchanged for money.',
      `If someone creates their first account with your code, you each earn ${REFERRAL_POINTS} points when their first order is delivered.`,
    ],
    'Your account':
      'Never give anyone your sign-in code. If you delete your account, you lose your points.',
  },
};

export const TERMS: LegalTexts = { es, en };
