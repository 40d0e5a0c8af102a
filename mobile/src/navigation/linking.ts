import { APP_SCHEME } from '@jabita/core/links';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { BASE_PATH, SIGN_IN_REDIRECT } from '../config/addresses';
import type { StackRoutes } from '../types/routes';
import { pushedOf, tabsOf, type ScreenMap } from './screen-map';

function pathsOf(destinations: [string, { path: string }][]): Record<string, string> {
  return Object.fromEntries(destinations.map(([name, { path }]) => [name, path]));
}

/** `isNewcomer` says whether the app's bare address should open Welcome rather than Home. */
export function linkingFor(
  screens: ScreenMap,
  isSignedIn: boolean,
  isNewcomer: () => boolean,
): LinkingOptions<StackRoutes> {
  return {
    prefixes: [`${APP_SCHEME}://`],
    filter: (url) => !url.startsWith(SIGN_IN_REDIRECT),
    config: {
      path: BASE_PATH || undefined,
      // So that a screen opened by its address has somewhere to go back to.
      initialRouteName: 'Tabs',
      screens: {
        Welcome: 'welcome',
        Tabs: { screens: pathsOf(tabsOf(screens)) },
        ...pathsOf(pushedOf(screens)),
      },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const welcome = state?.routes.find((route) => route.name === 'Welcome');
      if (welcome && isSignedIn) return undefined;
      const isBare = /^\/*(\?|$)/.test(path.replace(BASE_PATH, ''));
      // Alone, so that the shop does not load behind it.
      return welcome || (isBare && isNewcomer())
        ? { routes: [welcome ?? { name: 'Welcome' }] }
        : state;
    },
  };
}
