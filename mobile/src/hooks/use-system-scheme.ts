import { useColorScheme } from 'react-native';
import type { Scheme } from '../theme/colors';

export function useSystemScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}
