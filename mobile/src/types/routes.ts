import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Favorites: undefined;
  Cart: undefined;
  Orders: undefined;
  Account: undefined;

  // On a wide screen, the one that is open beside the list.
  Queue: { orderId?: string } | undefined;
  Payments: undefined;
  Catalog: { productId?: string } | undefined;
};

export type StackRoutes = {
  Welcome: { ref?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;

  Category: { categoryId?: string } | undefined;
  Product: { productId: string };
  Checkout: undefined;
  Payment: { orderId: string };
  Confirmation: { orderId: string };
  Order: { orderId: string };
  Recipients: undefined;
  RecipientForm: { recipientId?: string } | undefined;
  Rewards: undefined;
  Support: { orderNumber?: string } | undefined;

  StaffOrder: { orderId: string };
  Statement: undefined;
  ProductEditor: { productId?: string } | undefined;
  CatalogImport: undefined;
  Provinces: undefined;
};

export type Routes = StackRoutes & TabRoutes;
export type Navigation = NativeStackNavigationProp<StackRoutes>;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
  navigation: NativeStackNavigationProp<Routes, Name>;
}
