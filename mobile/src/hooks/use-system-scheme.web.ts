import { useSyncExternalStore } from 'react';
import type { Scheme } from '../theme/colors';

// Chromium drops the change event of a query that is read just before it is due. React Native's
// one query is read by every status bar that renders, so the one listened to here is never read.
const darkQuery = (): MediaQueryList => window.matchMedia('(prefers-color-scheme: dark)');

function subscribe(onChange: () => void): () => void {
  const query = darkQuery();
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

export function useSystemScheme(): Scheme {
  return useSyncExternalStore(subscribe, () => (darkQuery().matches ? 'dark' : 'light'));
}
