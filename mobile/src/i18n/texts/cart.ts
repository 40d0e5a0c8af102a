import { bilingual } from '../bilingual';

export const cart = bilingual(
  {
    empty: 'Tu carrito está vacío',
    emptyAdvice: 'Llena la jabita con lo que le hace falta a tu familia.',
    browse: 'Ver productos',
    remove: 'Eliminar %{name}',
    usePoints: 'Usar mis puntos',
    pointsOff: 'Tienes %{points}. Ahorras %{amount}.',
    pointsCap: 'Pagan hasta la mitad de los productos.',
    toCheckout: 'Continuar',
    signInFirst: 'Entrar y continuar',
    flagged: {
      one: 'Hay 1 producto que revisar antes de pagar.',
      other: 'Hay %{count} productos que revisar antes de pagar.',
    },
  },
  {
    empty: 'Your cart is empty',
    emptyAdvice: 'Fill the bag with what your family needs.',
    browse: 'See products',
    remove: 'Delete %{name}',
    usePoints: 'Use my points',
    pointsOff: 'You have %{points}. Save %{amount}.',
    pointsCap: 'They pay for up to half of the products.',
    toCheckout: 'Checkout',
    signInFirst: 'Sign in to continue',
    flagged: {
      one: '1 product needs a look before you pay.',
      other: '%{count} products need a look before you pay.',
    },
  },
);
