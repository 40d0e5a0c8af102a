import type { ComponentType } from 'react';
import type * as AllScreens from '../screens/staff/all-screens';
import { lazyScreen, type LazyScreen } from './lazy-screen';
import type { ScreenMap } from './screen-map';
import { ACCOUNT_TAB, SETTINGS } from './shared-screens';

function staffScreen<Props extends object>(
  pick: (all: typeof AllScreens) => ComponentType<Props>,
): LazyScreen<Props> {
  return lazyScreen(async () => ({ default: pick(await import('../screens/staff/all-screens')) }));
}

export const STAFF_SCREENS: ScreenMap = {
  tabs: {
    Queue: {
      path: '',
      icons: ['file-tray-full-outline', 'file-tray-full'],
      screen: staffScreen((all) => all.QueueScreen),
    },
    Payments: {
      path: 'staff/payments',
      icons: ['cash-outline', 'cash'],
      screen: staffScreen((all) => all.PaymentsScreen),
    },
    Catalog: {
      path: 'staff/catalog',
      icons: ['pricetags-outline', 'pricetags'],
      screen: staffScreen((all) => all.CatalogScreen),
    },
    Account: ACCOUNT_TAB,
  },
  pushed: {
    StaffOrder: {
      path: 'staff/orders/:orderId',
      screen: staffScreen((all) => all.StaffOrderScreen),
    },
    Statement: {
      path: 'staff/statement',
      screen: staffScreen((all) => all.StatementScreen),
    },
    ProductEditor: {
      path: 'staff/product/:productId?',
      screen: staffScreen((all) => all.ProductEditorScreen),
    },
    CatalogImport: {
      path: 'staff/catalog/import',
      screen: staffScreen((all) => all.CatalogImportScreen),
    },
    Provinces: {
      path: 'staff/provinces',
      screen: staffScreen((all) => all.ProvincesScreen),
    },
    Settings: SETTINGS,
  },
};
