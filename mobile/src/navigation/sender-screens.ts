import { appPaths } from '@jabita/core/links';
import { formScreen, shopScreen } from './lazy-screen';
import type { ScreenMap } from './screen-map';
import { ACCOUNT_TAB, SETTINGS } from './shared-screens';

export const SENDER_SCREENS: ScreenMap = {
  tabs: {
    Home: {
      path: '',
      icons: ['home-outline', 'home'],
      screen: shopScreen((all) => all.HomeScreen),
      openToVisitors: true,
    },
    Favorites: {
      path: 'favorites',
      icons: ['heart-outline', 'heart'],
      screen: shopScreen((all) => all.FavoritesScreen),
    },
    Cart: {
      path: 'cart',
      icons: ['cart-outline', 'cart'],
      screen: shopScreen((all) => all.CartScreen),
      openToVisitors: true,
    },
    Orders: {
      path: 'orders',
      icons: ['receipt-outline', 'receipt'],
      screen: shopScreen((all) => all.OrdersScreen),
    },
    Account: ACCOUNT_TAB,
  },
  pushed: {
    Category: {
      path: 'shop/:categoryId?',
      screen: shopScreen((all) => all.CategoryScreen),
      openToVisitors: true,
    },
    Product: {
      path: 'products/:productId',
      screen: shopScreen((all) => all.ProductScreen),
      openToVisitors: true,
    },
    Checkout: {
      path: 'checkout',
      screen: shopScreen((all) => all.CheckoutScreen),
    },
    Payment: {
      path: 'orders/:orderId/pay',
      screen: shopScreen((all) => all.PaymentScreen),
    },
    Confirmation: {
      path: appPaths.confirmation(':orderId'),
      screen: shopScreen((all) => all.ConfirmationScreen),
    },
    Order: {
      path: appPaths.order(':orderId'),
      screen: shopScreen((all) => all.OrderScreen),
    },
    Recipients: {
      path: 'recipients',
      screen: shopScreen((all) => all.RecipientsScreen),
    },
    RecipientForm: {
      path: 'recipient/:recipientId?',
      screen: formScreen((all) => all.RecipientFormScreen),
    },
    Rewards: {
      path: 'rewards',
      screen: shopScreen((all) => all.RewardsScreen),
    },
    Support: {
      path: 'support',
      screen: formScreen((all) => all.SupportScreen),
      openToVisitors: true,
    },
    Settings: SETTINGS,
  },
};
