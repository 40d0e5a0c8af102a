import { bilingual } from '../bilingual';

export const welcome = bilingual(
  {
    tagline: 'Los mandados de tu familia en Cuba, hasta la puerta de su casa',
    deliveryTime: '24–72 h',
    deliveryPhoto: 'Foto de la entrega',
    start: 'Empieza a enviar',
    referralCode: 'Código de invitación (opcional)',
    referralValid: 'Tú y quien te invitó ganarán %{points} puntos con tu primera entrega.',
    referralUnknown: 'No conocemos ese código. Revísalo o bórralo.',
    signIn: 'Entrar o crear cuenta',
    windowBlocked:
      'No pudimos abrir la página para entrar. Permite las ventanas emergentes y prueba otra vez.',
    noBrowser: 'No pudimos abrir la página para entrar. Revisa que tu teléfono tenga un navegador.',
    browse: 'Ver el catálogo primero',
    neededTitle: 'Entra para ver esto',
    neededMessage: 'Con tu cuenta guardas tus favoritos, tus direcciones y tus pedidos.',
  },
  {
    tagline: 'Groceries for your family in Cuba, right to their door',
    deliveryTime: '24–72 h',
    deliveryPhoto: 'Delivery photo',
    start: 'Start sending',
    referralCode: 'Invitation code (optional)',
    referralValid: 'You and your friend each get %{points} points with your first delivery.',
    referralUnknown: 'We do not know that code. Check it or clear it.',
    signIn: 'Sign in or create account',
    windowBlocked: 'We could not open the sign-in page. Allow pop-ups and try again.',
    noBrowser: 'We could not open the sign-in page. Check that your phone has a browser.',
    browse: 'See the catalog first',
    neededTitle: 'Sign in to see this',
    neededMessage: 'Your account keeps your favourites, addresses and orders.',
  },
);
