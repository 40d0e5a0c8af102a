import {
  calendarDaysBetween,
  CUBA_ZONE,
  formatDayAndTime,
  formatMoment,
  type Moment,
} from '@jabita/core/dates';
import type { FieldError } from '@jabita/core/errors';
import { formatMoney } from '@jabita/core/money';
import { nameIn, type Language } from '@jabita/core/preferences';
import { createContext, use } from 'react';
import type { Failure } from '../types/failure';
import { translator, type TextKey, type Translate } from './translate';

/** Everything that a screen says, in one language. */
export interface Wording {
  language: Language;
  t: Translate;
  money(cents: number, currency: string): string;
  nameOf(named: { nameEs: string; nameEn: string }): string;
  /** "2 ene", with the year when it is not this one. */
  day(moment: Moment): string;
  /** "hoy, 16:05" or "mié 6 ene, 20:14", in the phone's zone. */
  when(moment: Moment): string;
  whenInCuba(moment: Moment): string;
  failureText(failure: Failure): string;
  fieldText(error: FieldError): string;
}

const NEAR_DAYS: Record<number, TextKey> = {
  [-1]: 'common.yesterdayAt',
  0: 'common.todayAt',
  1: 'common.tomorrowAt',
};

function wordingIn(language: Language): Wording {
  const t = translator(language);

  const when = (moment: Moment, zone?: string): string => {
    const nearDay = NEAR_DAYS[calendarDaysBetween(new Date(), moment, zone)];
    return nearDay
      ? t(nearDay, { time: formatMoment(moment, 'time', language, zone) })
      : formatDayAndTime(moment, language, zone);
  };

  return {
    language,
    t,
    money: (cents, currency) => formatMoney(cents, currency, language),
    nameOf: (named) => nameIn(language, named),
    day(moment) {
      const isThisYear = new Date(moment).getFullYear() === new Date().getFullYear();
      return formatMoment(moment, isThisYear ? 'day' : 'year', language);
    },
    when: (moment) => when(moment),
    whenInCuba: (moment) => when(moment, CUBA_ZONE),
    failureText({ code, details }) {
      const { limit = '', unit = 'MB' } = (details ?? {}) as {
        limit?: number;
        unit?: 'KB' | 'MB' | 'megapixels' | 'rows';
      };
      return t(`errors.${code}`, { limit, unit: t(`common.units.${unit}`) });
    },
    fieldText: ({ code, limit = 0 }) => t(`fields.${code}`, { limit }),
  };
}

export const WORDINGS: Record<Language, Wording> = { es: wordingIn('es'), en: wordingIn('en') };

export const LanguageContext = createContext<Language>('es');

export function useWording(): Wording {
  return WORDINGS[use(LanguageContext)];
}
