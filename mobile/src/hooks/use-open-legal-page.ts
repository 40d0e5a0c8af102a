import { openBrowserAsync } from 'expo-web-browser';
import { useWording } from '../i18n/wording';
import { useShell } from './use-shell';

export function useOpenLegalPage(): (page: 'privacy' | 'terms') => void {
  const { apiUrl } = useShell();
  const { language } = useWording();
  return (page) => void openBrowserAsync(`${apiUrl}/${page}?lang=${language}`);
}
