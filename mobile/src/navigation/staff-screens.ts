import { formScreen } from './lazy-screen';
import type { ScreenMap } from './screen-map';
import { ACCOUNT_TAB, SETTINGS } from './shared-screens';

export const STAFF_SCREENS: ScreenMap = {
  tabs: {
    Queue: {
      path: '',
      icons: ['file-tray-full-outline', 'file-tray-full'],
      screen: formScreen((all) => all.QueueScreen),
    },
    Payments: {
      path: 'staff/payments',
      icons: ['cash-outline', 'cash'],
      screen: formScreen((all) => all.PaymentsScreen),
    },
    Catalog: {
      path: 'staff/catalog',
      icons: ['pricetags-outline', 'pricetags'],
      screen: formScreen((all) => all.CatalogScreen),
    },
    Account: ACCOUNT_TAB,
  },
  pushed: {
    StaffOrder: {
      path: 'staff/orders/:orderId',
      screen: formScreen((all) => all.StaffOrderScreen),
    },
    Statement: {
      path: 'staff/statement',
      screen: formScreen((all) => all.StatementScreen),
    },
    ProductEditor: {
      path: 'staff/product/:productId?',
      screen: formScreen((all) => all.ProductEditorScreen),
    },
    CatalogImport: {
      path: 'staff/catalog/import',
      screen: formScreen((all) => all.CatalogImportScreen),
    },
    Provinces: {
      path: 'staff/provinces',
      screen: formScreen((all) => all.ProvincesScreen),
    },
    Settings: SETTINGS,
  },
};
