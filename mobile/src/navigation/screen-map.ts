import type { IconName } from '../components/ui/Icon';
import type { Routes, ScreenProps, StackRoutes, TabRoutes } from '../types/routes';
import type { LazyScreen } from './lazy-screen';

export interface Destination<Name extends keyof Routes> {
  /** Its address, so that links, Back and reload work. */
  path: string;
  screen: LazyScreen<ScreenProps<Name>>;
  /** A visitor is asked to sign in at any other. */
  openToVisitors?: true;
}

export interface Tab<Name extends keyof TabRoutes> extends Destination<Name> {
  icons: [idle: IconName, active: IconName];
}

type PushedName = Exclude<keyof StackRoutes, 'Tabs' | 'Welcome'>;

/** Every screen of one role. The navigators, the sidebar and the addresses are made from it. */
export interface ScreenMap {
  tabs: { [Name in keyof TabRoutes]?: Tab<Name> };
  pushed: { [Name in PushedName]?: Destination<Name> };
}

type Loosened<Entry> = Omit<Entry, 'screen'> & { screen: LazyScreen<object> };

export function tabsOf({ tabs }: ScreenMap): [keyof TabRoutes, Loosened<Tab<never>>][] {
  return Object.entries(tabs) as ReturnType<typeof tabsOf>;
}

export function pushedOf({ pushed }: ScreenMap): [PushedName, Loosened<Destination<never>>][] {
  return Object.entries(pushed) as ReturnType<typeof pushedOf>;
}
