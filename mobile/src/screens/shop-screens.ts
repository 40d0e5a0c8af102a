// One download, which Home waits for. A screen with a validated form goes in form-screens.ts.
export { AccountScreen } from './account/AccountScreen';
export { SettingsScreen } from './account/settings/SettingsScreen';
export { CartScreen } from './sender/cart/CartScreen';
export { CategoryScreen } from './sender/category/CategoryScreen';
export { CheckoutScreen } from './sender/checkout/CheckoutScreen';
export { ConfirmationScreen } from './sender/confirmation/ConfirmationScreen';
export { FavoritesScreen } from './sender/favorites/FavoritesScreen';
export { HomeScreen } from './sender/home/HomeScreen';
export { OrderScreen } from './sender/order/OrderScreen';
export { OrdersScreen } from './sender/orders/OrdersScreen';
export { PaymentScreen } from './sender/payment/PaymentScreen';
export { ProductScreen } from './sender/product/ProductScreen';
export { RecipientsScreen } from './sender/recipients/RecipientsScreen';
export { RewardsScreen } from './sender/rewards/RewardsScreen';
