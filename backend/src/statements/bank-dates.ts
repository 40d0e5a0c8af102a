import { fold } from '@jabita/core/text';

const MONTHS = 'jan/ene feb mar apr/abr may jun jul aug/ago sep oct nov dec/dic'.split(' ');
const PART = String.raw`(\d{1,4}|[a-z]{3,10})`;
const DATE = new RegExp(String.raw`^${PART}[-/., ]+${PART}[-/., ]+(\d{4}|\d\d?)(?:$|[t, ])`);
const COMPACT_DATE = /^(20\d\d)([01]\d)([0-3]\d)$/;

function numberOf(part: string): number {
  return Number(part) || MONTHS.findIndex((names) => names.includes(part.slice(0, 3))) + 1;
}

/**
 * The days that a date can mean, as UTC midnights. 05/01/2027 is one day in Madrid and another
 * in Miami, and a spreadsheet may have saved either as 2027-01-05, so day and month always swap.
 */
export function readingsOf(date: string): number[] {
  const text = fold(date).replaceAll(' de ', ' ');
  const [a = 0, b = 0, c = 0] =
    (COMPACT_DATE.exec(text) ?? DATE.exec(text))?.slice(1).map(numberOf) ?? [];
  const [year, first, second] = a > 31 ? [a, b, c] : [c, a, b];
  const dayIn = (month: number, day: number): number[] =>
    month >= 1 && month <= 12 && day >= 1 && day <= 31
      ? [Date.UTC(2000 + (year % 100), month - 1, day)]
      : [];
  return [...dayIn(first, second), ...dayIn(second, first)].sort((x, y) => x - y);
}

export function isDate(cell: string): boolean {
  return readingsOf(cell).length > 0;
}
