import { shopScreen } from './lazy-screen';
import type { Destination, Tab } from './screen-map';

export const ACCOUNT_TAB: Tab<'Account'> = {
  path: 'account',
  icons: ['person-outline', 'person'],
  screen: shopScreen((all) => all.AccountScreen),
  openToVisitors: true,
};

export const SETTINGS: Destination<'Settings'> = {
  path: 'settings',
  screen: shopScreen((all) => all.SettingsScreen),
  openToVisitors: true,
};
