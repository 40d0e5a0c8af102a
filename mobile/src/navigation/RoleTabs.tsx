import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { useWording } from '../i18n/wording';
import type { TabRoutes } from '../types/routes';
import { pushedOf, tabsOf, type ScreenMap } from './screen-map';
import { ScreenGate } from './ScreenGate';
import { TabBar } from './TabBar';
import { useResumeCheckout } from './use-resume-checkout';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** One at a time, behind the first screen, so that each opens later with no connection. */
async function preloadAll(screens: ScreenMap): Promise<void> {
  for (const [, { screen }] of [...tabsOf(screens), ...pushedOf(screens)]) await screen.preload();
}

export function RoleTabs({ screens }: { screens: ScreenMap }): ReactNode {
  const { t } = useWording();
  useEffect(() => void preloadAll(screens), [screens]);
  useResumeCheckout();

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} screens={screens} />}
    >
      {tabsOf(screens).map(([name, { screen, openToVisitors }]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          layout={({ children }) => (
            <ScreenGate isTab title={t(`screens.${name}`)} openToVisitors={openToVisitors}>
              {children}
            </ScreenGate>
          )}
        />
      ))}
    </Tabs.Navigator>
  );
}
