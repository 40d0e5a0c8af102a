import { appPaths } from '@jabita/core/links';
import { lazyScreen } from './lazy-screen';
import type { ScreenMap } from './screen-map';
import { ACCOUNT_TAB, SETTINGS } from './shared-screens';

export const SENDER_SCREENS: ScreenMap = {
  tabs: {
    Home: {
      path: '',
      icons: ['home-outline', 'home'],
      screen: lazyScreen(() => import('../screens/sender/home/HomeScreen')),
      openToVisitors: true,
    },
    Favorites: {
      path: 'favorites',
      icons: ['heart-outline', 'heart'],
      screen: lazyScreen(() => import('../screens/sender/favorites/FavoritesScreen')),
    },
    Cart: {
      path: 'cart',
      icons: ['cart-outline', 'cart'],
      screen: lazyScreen(() => import('../screens/sender/cart/CartScreen')),
      openToVisitors: true,
    },
    Orders: {
      path: 'orders',
      icons: ['receipt-outline', 'receipt'],
      screen: lazyScreen(() => import('../screens/sender/orders/OrdersScreen')),
    },
    Account: ACCOUNT_TAB,
  },
  pushed: {
    Category: {
      path: 'shop/:categoryId?',
      screen: lazyScreen(() => import('../screens/sender/category/CategoryScreen')),
      openToVisitors: true,
    },
    Product: {
      path: 'products/:productId',
      screen: lazyScreen(() => import('../screens/sender/product/ProductScreen')),
      openToVisitors: true,
    },
    Checkout: {
      path: 'checkout',
      screen: lazyScreen(() => import('../screens/sender/checkout/CheckoutScreen')),
    },
    Payment: {
      path: 'orders/:orderId/pay',
      screen: lazyScreen(() => import('../screens/sender/payment/PaymentScreen')),
    },
    Confirmation: {
      path: appPaths.confirmation(':orderId'),
      screen: lazyScreen(() => import('../screens/sender/confirmation/ConfirmationScreen')),
    },
    Order: {
      path: appPaths.order(':orderId'),
      screen: lazyScreen(() => import('../screens/sender/order/OrderScreen')),
    },
    Recipients: {
      path: 'recipients',
      screen: lazyScreen(() => import('../screens/sender/recipients/RecipientsScreen')),
    },
    RecipientForm: {
      path: 'recipient/:recipientId?',
      screen: lazyScreen(() => import('../screens/sender/recipients/RecipientFormScreen')),
    },
    Rewards: {
      path: 'rewards',
      screen: lazyScreen(() => import('../screens/sender/rewards/RewardsScreen')),
    },
    Support: {
      path: 'support',
      screen: lazyScreen(() => import('../screens/sender/support/SupportScreen')),
      openToVisitors: true,
    },
    Settings: SETTINGS,
  },
};
