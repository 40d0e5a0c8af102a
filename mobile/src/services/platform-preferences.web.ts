import type { Profile } from '@jabita/core/api/accounts';

/** So that scroll bars match the app, and screen readers speak its language. */
export function tellPlatform({
  appearance,
  language,
}: Pick<Profile, 'appearance' | 'language'>): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = appearance === 'auto' ? 'light dark' : appearance;
}
