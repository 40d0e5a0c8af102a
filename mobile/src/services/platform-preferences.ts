import type { Profile } from '@jabita/core/api/accounts';
import { Appearance } from 'react-native';

/** So that the keyboard and the system's own sheets match the app. */
export function tellPlatform({ appearance }: Pick<Profile, 'appearance' | 'language'>): void {
  Appearance.setColorScheme(appearance === 'auto' ? 'unspecified' : appearance);
}
