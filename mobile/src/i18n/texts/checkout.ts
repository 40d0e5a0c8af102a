import { bilingual } from '../bilingual';

export const checkout = bilingual(
  {
    recipient: {
      question: '¿Quién lo recibe?',
      noneYet: 'Añade su dirección en Cuba',
      noneIn: 'Aún no tienes a nadie en %{province}',
    },
    window: { standard: '24–72 h · %{fee}', express: '24 h · %{fee}' },
    noExpress: 'En %{province} no hay entrega exprés.',
    note: 'Nota para el mensajero',
    noteExample: 'Toca fuerte, que el timbre no suena',
    payment: 'Pago',
    noMethods: 'Por ahora no cobramos en esta moneda. Puedes cambiarla en Ajustes.',
    willEarn: { one: 'Ganarás 1 punto', other: 'Ganarás %{count} puntos' },
    totalChanged: 'El total cambió: era %{shown} y ahora es %{actual}. No te cobramos nada.',
    recipientGone: 'Ese destinatario ya no está en tu lista. Mira quién lo recibe antes de pagar.',
    pay: 'Pagar',
    needsRecipient: 'Dinos quién lo recibe para poder pagar.',
    connectToPay: 'Conéctate para pagar',
    savingCart: 'Guardando tu carrito',
    unanswered: {
      title: 'Estamos confirmando tu pedido',
      message:
        'No nos llegó la respuesta a tu pedido de %{total}. Lo comprobamos en cuanto se pueda: no se repetirá ni se cobrará dos veces.',
      check: 'Comprobar mi pedido',
    },
  },
  {
    recipient: {
      question: 'Who receives it?',
      noneYet: 'Add their address in Cuba',
      noneIn: 'You have nobody in %{province} yet',
    },
    window: { standard: '24–72 h · %{fee}', express: '24 h · %{fee}' },
    noExpress: 'There is no express delivery in %{province}.',
    note: 'Note to the courier',
    noteExample: 'Knock hard, the bell does not ring',
    payment: 'Payment',
    noMethods: 'We take no payments in this currency right now. You can change it in Settings.',
    willEarn: { one: 'You will earn 1 point', other: 'You will earn %{count} points' },
    totalChanged: 'The total changed: it was %{shown} and is now %{actual}. You were not charged.',
    recipientGone:
      'That recipient is no longer on your list. Check who receives it before you pay.',
    pay: 'Pay',
    needsRecipient: 'Tell us who receives it, and then you can pay.',
    connectToPay: 'Connect to pay',
    savingCart: 'Saving your cart',
    unanswered: {
      title: 'We are confirming your order',
      message:
        'The answer to your order of %{total} did not reach us. We will check as soon as we can: it will not be placed or charged twice.',
      check: 'Check my order',
    },
  },
);
