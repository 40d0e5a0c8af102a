import type { LegalText, LegalTexts } from './legal-text';

const es: LegalText = {
  title: 'Privacidad',
  lead: (operator) =>
    `${operator} gestiona Jabita y responde por tus datos. Los usamos para entregar tus pedidos y llevar las cuentas. No los vendemos, y no hay publicidad ni rastreadores.`,
  sections: {
    'Qué guardamos': [
      'Tu cuenta: el correo o el teléfono con el que entras, tu nombre si lo das, tus ajustes y, si los activas, el identificador para los avisos de tu teléfono.',
      'Tus destinatarios: nombre, teléfono, dirección y segundo contacto. Asegúrate de que están de acuerdo.',
      'Tu carrito, tus favoritos, tus puntos, quién te invitó y a quién invitaste.',
      'Tus pedidos, con su historial, sus notas y las fotos de la entrega.',
      'Tus pagos y reembolsos, con la respuesta de la pasarela de pago. La tarjeta la escribes en la página de la pasarela, no en la nuestra.',
      'En tu dispositivo: tu sesión y una copia de tus datos para verlos sin conexión, hasta que cierres la sesión. No usamos cookies.',
    ],
    'Quién lo ve': [
      'Nuestro equipo y los mensajeros en Cuba, para preparar y entregar cada pedido.',
      'La pasarela de pago recibe el número del pedido, el importe, la forma de pago y tu idioma.',
      'Los servicios de correo y de SMS llevan los mensajes que te enviamos. Si nos escribes por WhatsApp, rigen sus condiciones.',
      'Quien tenga el enlace de seguimiento ve el número, el estado, el plazo y los productos del pedido. Nunca ve precios, direcciones, teléfonos, notas ni fotos.',
      'Quien te invitó ve tu nombre de pila y si ya se entregó tu primer pedido.',
    ],
    'Por cuánto tiempo': [
      'Los datos de tu cuenta, hasta que la elimines. Un destinatario que quitas deja de verse, y se borra con la cuenta.',
      'Un código para entrar dura 10 minutos. Una sesión termina tras 90 días sin uso.',
      'Un enlace de seguimiento caduca 30 días después de la entrega o la cancelación.',
      'Un mensaje de ayuda se borra de Jabita en cuanto llega a nuestro buzón.',
    ],
    'Qué queda si eliminas tu cuenta': [
      'De cada pedido: el número, los productos, los importes, los pagos, la provincia y las fechas, sin nombres ni datos de contacto.',
      'Una huella de tu correo o teléfono (un hash con clave secreta). No se puede leer, y solo sirve para que nadie cobre dos veces el premio por invitación.',
    ],
    'Tus derechos':
      'Puedes corregir tus datos y eliminar tu cuenta desde la app. Para pedir una copia, oponerte a un uso, o si recibes pedidos y quieres preguntar por tus datos, escríbenos. También puedes reclamar ante la autoridad de protección de datos de tu país.',
  },
};

const en: LegalText = {
  title: 'Privacy',
  lead: (operator) =>
    `${operator} runs Jabita and is responsible for your data. We use it to deliver your orders and keep our books. We do not sell it, and there are no ads or trackers.`,
  sections: {
    'What we keep': [
      'Your account: the e-mail address or phone you sign in with, your name if you give it, your settings and, if you turn them on, the identifier for notifications on your phone.',
      'Your recipients: name, phone, address and second contact. Please make sure that they agree.',
      'Your cart, favourites and points, who invited you and whom you invited.',
      'Your orders, with their history, notes and delivery photos.',
      'Your payments and refunds, with the payment gateway’s reply. You type your card on the gateway’s page, not on ours.',
      'On your device: your session and a copy of your data to read offline, until you sign out. We use no cookies.',
    ],
    'Who sees it': [
      'Our staff and the couriers in Cuba, to prepare and deliver each order.',
      'The payment gateway receives the order’s number, its amount, the payment method and your language.',
      'Mail and SMS services carry the messages we send you. If you write to us on WhatsApp, its terms apply.',
      'Anyone with the tracking link sees the order’s number, status, window and products. They never see prices, addresses, phones, notes or photos.',
      'Whoever invited you sees your first name, and whether your first order has been delivered.',
    ],
    'For how long': [
      'Your account’s data, until you delete the account. A recipient you remove is hidden, and is erased with the account.',
      'A sign-in code lasts 10 minutes. A session ends after 90 days without use.',
      'A tracking link ends 30 days after the delivery or cancellation.',
      'A support message is erased from Jabita as soon as it reaches our inbox.',
    ],
    'What stays if you delete your account': [
      'Of each order: its number, products, amounts, payments, province and dates, with no names or contact details.',
      'A fingerprint of your e-mail address or phone (a hash with a secret key). It cannot be read, and only stops anyone from earning the invitation reward twice.',
    ],
    'Your rights':
      'You can correct your data and delete your account in the app. To ask for a copy, to object to a use, or to ask about your data as someone who receives orders, write to us. You can also complain to your country’s data protection authority.',
  },
};

export const PRIVACY: LegalTexts = { es, en };
