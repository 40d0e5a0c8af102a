import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useSystemScheme } from '../hooks/use-system-scheme';
import { LanguageContext } from '../i18n/wording';
import { tellPlatform } from '../services/platform-preferences';
import { selectAppearance, selectLanguage } from '../store/profile';
import { useAppSelector } from '../store/store';
import { COLORS } from '../theme/colors';
import { SchemeContext } from '../theme/theme';

/** Puts everything inside it in the person's theme and language. */
export function Preferences({ children }: { children: ReactNode }): ReactNode {
  const language = useAppSelector(selectLanguage);
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useSystemScheme();
  const scheme = appearance === 'auto' ? systemScheme : appearance;

  useEffect(() => tellPlatform({ appearance, language }), [appearance, language]);
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].page), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <LanguageContext value={language}>{children}</LanguageContext>
    </SchemeContext>
  );
}
