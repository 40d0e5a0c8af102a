import type { Language } from './preferences';

export const CURRENCIES = ['EUR', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

const SYMBOLS: Record<string, string> = { EUR: '€', USD: '$' } satisfies Record<Currency, string>;
const NO_BREAK_SPACE = '\u00a0';
const MINUS = '−';
const THOUSANDS = /\B(?=(\d{3})+$)/g;

/** floor(amount × part / whole), without passing through a fraction. */
export function shareOf(amount: number, part: number, whole: number): number {
  return Number((BigInt(amount) * BigInt(part)) / BigInt(whole));
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

function digitsOf(cents: number): [units: string, decimals: string] {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return [digits.slice(0, -2), digits.slice(-2)];
}

/** "1234.50": for fields, files and the clipboard. */
export function formatAmount(cents: number, language: Language = 'en'): string {
  return (cents < 0 ? '-' : '') + digitsOf(cents).join(language === 'es' ? ',' : '.');
}

/** "1.234,50 €" or "€1,234.50". A gateway can report a currency that the shop does not use. */
export function formatMoney(cents: number, currency: string, language: Language): string {
  const [units, decimals] = digitsOf(cents);
  const sign = cents < 0 ? MINUS : '';
  const symbol = SYMBOLS[currency] ?? currency;
  return language === 'es'
    ? `${sign}${units.replace(THOUSANDS, '.')},${decimals}${NO_BREAK_SPACE}${symbol}`
    : `${sign}${symbol}${units.replace(THOUSANDS, ',')}.${decimals}`;
}
