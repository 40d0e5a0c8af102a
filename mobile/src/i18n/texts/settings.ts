import { bilingual } from '../bilingual';

export const settings = bilingual(
  {
    appearance: 'Apariencia',
    appearances: { light: 'Clara', dark: 'Oscura', auto: 'Automática' },
    language: 'Idioma',
    currencyNote: 'Los pedidos que ya hiciste se quedan en su moneda.',
    notifications: {
      label: 'Avisos de tus pedidos',
      byMail: 'Te escribimos al correo cada vez que un pedido cambie.',
      bySms: 'Te mandamos un SMS cada vez que un pedido cambie.',
      ask: 'Avisarme también aquí',
      deniedOnPhone:
        'Tu teléfono bloquea los avisos de Jabita. Abre sus ajustes, entra en Notificaciones y permítelas. Mientras tanto, verás cada cambio en Pedidos.',
      deniedInBrowser:
        'Tu navegador bloquea los avisos de Jabita. Toca el icono junto a la dirección de la página y permite las notificaciones. Mientras tanto, verás cada cambio en Pedidos.',
      openSystemSettings: 'Abrir ajustes del teléfono',
    },
    signOut: {
      label: 'Cerrar sesión',
      title: '¿Cerrar sesión?',
      message: 'Para volver a entrar te mandaremos un código.',
      unsent:
        'Tienes cambios que aún no se han guardado en tu cuenta. Si sales ahora, se perderán.',
      confirm: 'Sí, cerrar sesión',
    },
    deletion: {
      heading: '¿Quieres dejar Jabita?',
      summary: 'Borraremos tus datos. No se puede deshacer.',
      label: 'Eliminar mi cuenta',
      title: '¿Eliminar tu cuenta?',
      goes: 'Se borran tus datos, destinatarios, carrito, favoritos y puntos. Los pedidos sin pagar se cancelan.',
      stays: 'Guardamos tus pedidos para la contabilidad, sin nombres, direcciones ni fotos.',
      confirm: 'Eliminar para siempre',
      refused: 'Todavía no podemos eliminarla',
      seeOrder: 'Ver el pedido %{number}',
      goodbye: 'Eliminamos tu cuenta. Gracias por haber contado con Jabita.',
    },
  },
  {
    appearance: 'Appearance',
    appearances: { light: 'Light', dark: 'Dark', auto: 'Auto' },
    language: 'Language',
    currencyNote: 'Orders you have already placed keep their currency.',
    notifications: {
      label: 'Order notifications',
      byMail: 'We e-mail you each time an order changes.',
      bySms: 'We text you each time an order changes.',
      ask: 'Notify me here too',
      deniedOnPhone:
        'Your phone blocks Jabita’s notifications. Open its settings, go to Notifications and allow them. Meanwhile, Orders shows every change.',
      deniedInBrowser:
        'Your browser blocks Jabita’s notifications. Tap the icon beside the page’s address and allow them. Meanwhile, Orders shows every change.',
      openSystemSettings: 'Open phone settings',
    },
    signOut: {
      label: 'Sign out',
      title: 'Sign out?',
      message: 'We will send you a code when you want to come back.',
      unsent: 'Some changes are not saved to your account yet. If you leave now, they are lost.',
      confirm: 'Yes, sign out',
    },
    deletion: {
      heading: 'Leaving Jabita?',
      summary: 'We will erase your data. It cannot be undone.',
      label: 'Delete account',
      title: 'Delete your account?',
      goes: 'Your details, recipients, cart, favourites and points are erased. Unpaid orders are cancelled.',
      stays: 'We keep your orders for our books, with no names, addresses or photos.',
      confirm: 'Delete for good',
      refused: 'We cannot delete it yet',
      seeOrder: 'See order %{number}',
      goodbye: 'Your account is deleted. Thank you for counting on Jabita.',
    },
  },
);
