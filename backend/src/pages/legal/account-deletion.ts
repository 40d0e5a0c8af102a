import type { LegalText, LegalTexts } from './legal-text';

const es: LegalText = {
  title: 'Eliminar tu cuenta',
  lead: (operator) =>
    `Cuando eliminas tu cuenta de Jabita, ${operator} borra tus datos al momento. No se puede deshacer.`,
  sections: {
    'Cómo hacerlo':
      'Abre Jabita, en el teléfono o en el navegador, y entra. Ve a Cuenta, luego a Ajustes, y elige eliminar la cuenta. Si no puedes entrar, escríbenos.',
    'Cuándo hay que esperar':
      'No podrás eliminarla mientras un pedido espere tu transferencia, uno pagado siga sin entregar o te debamos un reembolso. Los demás pedidos sin pagar se cancelan.',
    'Qué se borra': [
      'Tu nombre, tu correo o teléfono, tus ajustes y tus sesiones.',
      'Tus destinatarios, tu carrito, tus favoritos y tus puntos.',
      'Las direcciones, las notas, las fotos y los enlaces de seguimiento de tus pedidos, y las respuestas de la pasarela de pago.',
    ],
    'Qué queda': [
      'Para la contabilidad: el número, los productos, los importes, los pagos, la provincia y las fechas de cada pedido, sin nombres ni datos de contacto.',
      'Una huella ilegible de tu correo o teléfono (un hash con clave secreta), para que nadie cobre dos veces el premio por invitación.',
      'Los mensajes que ya llegaron a nuestro buzón y las copias de seguridad anteriores, hasta que se eliminen.',
    ],
  },
};

const en: LegalText = {
  title: 'Delete your account',
  lead: (operator) =>
    `When you delete your Jabita account, ${operator} erases your data at once. It cannot be undone.`,
  sections: {
    'How to do it':
      'Open Jabita, on your phone or in a browser, and sign in. Go to Account, then Settings, and choose to delete the account. If you cannot sign in, write to us.',
    'When you have to wait':
      'You cannot delete it while an order awaits your transfer, a paid one is undelivered, or we owe you a refund. Other unpaid orders are cancelled.',
    'What is erased': [
      'Your name, your e-mail address or phone, your settings and your sessions.',
      'Your recipients, cart, favourites and points.',
      'Your orders’ addresses, notes, photos and tracking links, and the payment gateway’s replies.',
    ],
    'What stays': [
      'For our books: each order’s number, products, amounts, payments, province and dates, with no names or contact details.',
      'An unreadable fingerprint of your e-mail address or phone (a hash with a secret key), so that nobody earns the invitation reward twice.',
      'Messages that have already reached our inbox, and earlier backups, until they are deleted.',
    ],
  },
};

export const ACCOUNT_DELETION: LegalTexts = { es, en };
