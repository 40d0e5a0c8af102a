import type { Currency } from '@jabita/core/money';
import { LANGUAGES, type Language } from '@jabita/core/preferences';
import { getLocales } from 'expo-localization';

/** A first guess, until the person chooses. */
export function deviceLocale(): { language: Language; currency: Currency } {
  const locales = getLocales();
  const [language = 'es'] = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((ours) => ours === languageCode),
  );
  return { language, currency: locales[0].regionCode === 'US' ? 'USD' : 'EUR' };
}
