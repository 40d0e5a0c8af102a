import { lazyScreen } from './lazy-screen';
import type { Destination, Tab } from './screen-map';

export const ACCOUNT_TAB: Tab<'Account'> = {
  path: 'account',
  icons: ['person-outline', 'person'],
  screen: lazyScreen(() => import('../screens/account/AccountScreen')),
  openToVisitors: true,
};

export const SETTINGS: Destination<'Settings'> = {
  path: 'settings',
  screen: lazyScreen(() => import('../screens/account/settings/SettingsScreen')),
  openToVisitors: true,
};
