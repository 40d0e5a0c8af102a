import { hide as hideSplash, preventAutoHideAsync as keepSplash } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ComponentType,
  type ReactNode,
} from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Preferences } from './components/Preferences';
import { CrashGuard } from './components/states/CrashGuard';
import { ShellContext, type AppParts } from './hooks/use-shell';
import { AppNavigator } from './navigation/AppNavigator';
import { Whereabouts } from './navigation/whereabouts';
import { Session } from './store/session/session';
import { loadFonts } from './theme/fonts';

export function createApp(parts: AppParts): ComponentType {
  // On the web, sign-in ends in its own window, which only hands its result to the app's.
  if (maybeCompleteAuthSession().type === 'success') return () => null;

  void keepSplash();
  const session = new Session(parts.apiUrl);
  const whereabouts = new Whereabouts();

  return function App(): ReactNode {
    const account = useSyncExternalStore(session.subscribe, session.current);
    const shell = useMemo(() => account && { ...parts, session, account }, [account]);
    const [hasStarted, setHasStarted] = useState(false);

    useEffect(() => {
      void Promise.allSettled([session.start(), loadFonts()]).then(() => setHasStarted(true));
      return () => session.stop();
    }, []);

    if (!shell || !hasStarted) return null;
    return (
      <SafeAreaProvider onLayout={hideSplash}>
        <ShellContext key={shell.account.key} value={shell}>
          <Provider store={shell.account.store}>
            <Preferences>
              <CrashGuard onRetry={() => void session.restartAfresh()}>
                <AppNavigator whereabouts={whereabouts} />
              </CrashGuard>
            </Preferences>
          </Provider>
        </ShellContext>
      </SafeAreaProvider>
    );
  };
}
