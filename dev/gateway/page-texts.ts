import type { Language } from '@jabita/core/preferences';

const es = {
  title: 'Pago de prueba',
  lead: 'Aquí no se mueve dinero. Elige qué responde el banco.',
  order: 'Pedido',
  // The docs and the tests know the buttons by their English names.
  choices: {
    pay: 'Pagar · Pay',
    decline: 'Rechazar · Decline',
    fail: 'Fallar · Fail',
    duplicate: 'Enviar duplicado · Send duplicate',
  },
  declined: 'El banco rechazó el pago. No se cobró nada; puedes probar otra vez.',
  paid: 'Este pago ya está hecho.',
  unknown: 'No conocemos este pago. Vuelve a Jabita y empieza otro desde tu pedido.',
  leave: 'Volver a la tienda sin pagar',
  back: 'Volver a la tienda',
};

const en: typeof es = {
  title: 'Practice payment',
  lead: 'No money moves here. Choose what the bank answers.',
  order: 'Order',
  choices: { pay: 'Pay', decline: 'Decline', fail: 'Fail', duplicate: 'Send duplicate' },
  declined: 'The bank declined the payment. Nothing was charged; you can try again.',
  paid: 'This payment is already made.',
  unknown: 'We do not know this payment. Go back to Jabita and start another from your order.',
  leave: 'Back to the shop without paying',
  back: 'Back to the shop',
};

export const PAGE_TEXTS: Record<Language, typeof es> = { es, en };

export type Choice = keyof typeof es.choices;
