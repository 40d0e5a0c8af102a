import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Pending } from '../components/states/Pending';
import { useShell } from '../hooks/use-shell';
import { useProfileQuery } from '../store/account-api';
import { selectProfile } from '../store/profile';
import { useAppSelector } from '../store/store';
import { layout } from '../theme/layout';
import { RoleApp } from './RoleApp';
import { SENDER_SCREENS } from './sender-screens';
import { STAFF_SCREENS } from './staff-screens';
import type { Whereabouts } from './whereabouts';

export function AppNavigator({ whereabouts }: { whereabouts: Whereabouts }): ReactNode {
  const { account } = useShell();
  const role = useAppSelector((state) => selectProfile(state)?.role);
  if (account.isSignedIn && !role) return <AwaitingProfile />;
  return (
    <RoleApp
      key={role}
      screens={role === 'staff' ? STAFF_SCREENS : SENDER_SCREENS}
      whereabouts={whereabouts}
    />
  );
}

/** Seen only when the phone kept the session but lost its saved copy of the profile. */
function AwaitingProfile(): ReactNode {
  return (
    <SafeAreaView style={layout.fill}>
      <Pending query={useProfileQuery()} />
    </SafeAreaView>
  );
}
