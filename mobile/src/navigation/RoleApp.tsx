import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { OrderNews } from '../components/orders/OrderNews';
import { useShell } from '../hooks/use-shell';
import type { TextKey } from '../i18n/translate';
import { useWording } from '../i18n/wording';
import { selectProfile } from '../store/profile';
import type { Account } from '../store/session/open-account';
import { useAppSelector } from '../store/store';
import { useColors } from '../theme/theme';
import type { StackRoutes } from '../types/routes';
import { linkingFor } from './linking';
import { RoleStack } from './RoleStack';
import type { ScreenMap } from './screen-map';
import { ToastHost } from './ToastHost';
import type { Whereabouts } from './whereabouts';

// Off by default on the web, where a tab that was left would stay within a screen reader's reach.
if (Platform.OS === 'web') enableScreens();

function isNewcomer({ isSignedIn, store }: Account): boolean {
  return !isSignedIn && !store.getState().choices.isBrowsing;
}

export function RoleApp({
  screens,
  whereabouts,
}: {
  screens: ScreenMap;
  whereabouts: Whereabouts;
}): ReactNode {
  const { t } = useWording();
  const { account } = useShell();
  const isSender = useAppSelector((state) => selectProfile(state)?.role === 'sender');
  const { page } = useColors();
  const container = useNavigationContainerRef<StackRoutes>();
  const linking = useMemo(
    () => linkingFor(screens, account.isSignedIn, () => isNewcomer(account)),
    [screens, account],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  const notePlace = (): void => whereabouts.note(account, container.getRootState());

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      initialState={whereabouts.startFor(account)}
      documentTitle={{
        formatter: (_options, route) =>
          `${t(`screens.${route?.name ?? 'Home'}` as TextKey)} · Jabita`,
      }}
      onReady={notePlace}
      onStateChange={notePlace}
    >
      <RoleStack screens={screens} startsAtWelcome={isNewcomer(account)} />
      {isSender && <OrderNews />}
      <ToastHost navigation={container} />
    </NavigationContainer>
  );
}
