import { lazyScreen } from './lazy-screen';
import type { ScreenMap } from './screen-map';
import { ACCOUNT_TAB, SETTINGS } from './shared-screens';

export const STAFF_SCREENS: ScreenMap = {
  tabs: {
    Queue: {
      path: '',
      icons: ['file-tray-full-outline', 'file-tray-full'],
      screen: lazyScreen(async () => ({
        default: (await import('../screens/staff/queue/order-screens')).QueueScreen,
      })),
    },
    Payments: {
      path: 'staff/payments',
      icons: ['cash-outline', 'cash'],
      screen: lazyScreen(() => import('../screens/staff/payments/PaymentsScreen')),
    },
    Catalog: {
      path: 'staff/catalog',
      icons: ['pricetags-outline', 'pricetags'],
      screen: lazyScreen(() => import('../screens/staff/catalog/CatalogScreen')),
    },
    Account: ACCOUNT_TAB,
  },
  pushed: {
    StaffOrder: {
      path: 'staff/orders/:orderId',
      screen: lazyScreen(async () => ({
        default: (await import('../screens/staff/queue/order-screens')).StaffOrderScreen,
      })),
    },
    Statement: {
      path: 'staff/statement',
      screen: lazyScreen(() => import('../screens/staff/statement/StatementScreen')),
    },
    ProductEditor: {
      path: 'staff/product/:productId?',
      screen: lazyScreen(() => import('../screens/staff/product/ProductEditorScreen')),
    },
    CatalogImport: {
      path: 'staff/catalog/import',
      screen: lazyScreen(() => import('../screens/staff/catalog-import/CatalogImportScreen')),
    },
    Provinces: {
      path: 'staff/provinces',
      screen: lazyScreen(() => import('../screens/staff/provinces/ProvincesScreen')),
    },
    Settings: SETTINGS,
  },
};
