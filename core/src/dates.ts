import type { Language } from './preferences';
import { DAY } from './time';

export const CUBA_ZONE = 'America/Havana';

export type Moment = Date | string;

const LOCALES: Record<Language, string> = { es: 'es-ES', en: 'en-US' };
const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  year: { day: 'numeric', month: 'short', year: 'numeric' },
  digits: { day: 'numeric', month: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof STYLES;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** "18:00", "6 ene", "mié 6 ene"… in the given zone, or else the device's. */
export function formatMoment(
  moment: Moment,
  style: DateStyle,
  language: Language,
  timeZone?: string,
): string {
  const key = `${style} ${language} ${timeZone}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], { ...STYLES[style], timeZone });
  formatters.set(key, formatter);
  const text = formatter.format(new Date(moment));
  return style === 'weekday' ? text.replace(',', '') : text;
}

/** "mié 6 ene, 20:14" */
export function formatDayAndTime(moment: Moment, language: Language, timeZone?: string): string {
  const day = formatMoment(moment, 'weekday', language, timeZone);
  return `${day}, ${formatMoment(moment, 'time', language, timeZone)}`;
}

function dayNumber(moment: Moment, timeZone?: string): number {
  // Hermes has no formatToParts on iOS.
  const digits = formatMoment(moment, 'digits', 'en', timeZone);
  const [month = 1, day = 1, year = 1970] = digits.split('/').map(Number);
  return Date.UTC(year, month - 1, day) / DAY;
}

/** 0 on the same calendar day, 1 when `to` is the day after, −1 the day before. */
export function calendarDaysBetween(from: Moment, to: Moment, timeZone?: string): number {
  return dayNumber(to, timeZone) - dayNumber(from, timeZone);
}
