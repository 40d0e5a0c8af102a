import { withoutInvisibles } from './text';

const DECORATION = /[\s().\-/\u2010-\u2015\u2212]/g;
const INTERNATIONAL_PREFIX = /^(\+|00|011)/;

function dialled(typed: string): string {
  return withoutInvisibles(typed)
    .normalize('NFKC')
    .replace(DECORATION, '')
    .replace(INTERNATIONAL_PREFIX, '+');
}

/** "+53" and 8 digits, or null. A bare leading 53 is the country only when 8 digits follow. */
export function parseCubanPhone(typed: string): string | null {
  const national = /^(?:\+53|53|0)?([1-9]\d{7})$/.exec(dialled(typed))?.[1];
  return national ? `+53${national}` : null;
}

/** A number of any country in E.164, or null when it was typed without its calling code. */
export function parseInternationalPhone(typed: string): string | null {
  const number = dialled(typed);
  return /^\+[1-9]\d{7,14}$/.test(number) ? number : null;
}

/** "+53 5234 5678" */
export function formatCubanPhone(stored: string): string {
  return stored.replace(/^(\+53)(\d{4})(\d{4})$/, '$1 $2 $3');
}
