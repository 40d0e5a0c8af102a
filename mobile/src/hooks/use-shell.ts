import { createContext, use } from 'react';
import type { Notifier } from '../services/notifier';
import type { Account } from '../store/session/open-account';
import type { Session } from '../store/session/session';

/** What an entry point hands to the app. */
export interface AppParts {
  apiUrl: string;
  notifier?: Notifier;
}

interface Shell extends AppParts {
  session: Session;
  account: Account;
}

export const ShellContext = createContext<Shell | null>(null);

export function useShell(): Shell {
  const shell = use(ShellContext);
  if (!shell) throw new Error('useShell works only inside createApp');
  return shell;
}
