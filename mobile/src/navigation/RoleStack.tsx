import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useShell } from '../hooks/use-shell';
import { useWording } from '../i18n/wording';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { StackRoutes } from '../types/routes';
import { RoleTabs } from './RoleTabs';
import { pushedOf, type ScreenMap } from './screen-map';
import { ScreenGate } from './ScreenGate';
import { WithSidebar } from './WithSidebar';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RoleStack({
  screens,
  startsAtWelcome,
}: {
  screens: ScreenMap;
  startsAtWelcome: boolean;
}): ReactNode {
  const { t } = useWording();
  const { account } = useShell();

  return (
    <Stack.Navigator
      initialRouteName={startsAtWelcome ? 'Welcome' : 'Tabs'}
      screenOptions={{ headerShown: false }}
      layout={(navigator) => <WithSidebar {...navigator} screens={screens} />}
    >
      <Stack.Screen name="Tabs">{() => <RoleTabs screens={screens} />}</Stack.Screen>
      {!account.isSignedIn && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {pushedOf(screens).map(([name, { screen, openToVisitors }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={screen}
          layout={({ children }) => (
            <ScreenGate title={t(`screens.${name}`)} openToVisitors={openToVisitors}>
              {children}
            </ScreenGate>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}
