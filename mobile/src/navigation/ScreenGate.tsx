import type { ReactNode } from 'react';
import { SignInNeeded } from '../components/states/SignInNeeded';
import { Screen } from '../components/ui/Screen';
import { TopBar } from '../components/ui/TopBar';
import { useShell } from '../hooks/use-shell';

interface Props {
  title: string;
  isTab?: boolean;
  openToVisitors?: boolean;
  children: ReactNode;
}

export function ScreenGate({ title, isTab, openToVisitors, children }: Props): ReactNode {
  const { account } = useShell();
  if (account.isSignedIn || openToVisitors) return children;
  return (
    <Screen>
      <TopBar title={title} isTab={isTab} />
      <SignInNeeded />
    </Screen>
  );
}
