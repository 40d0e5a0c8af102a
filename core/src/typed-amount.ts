import type { Currency } from './money';

type AmountProblem = 'amount_invalid' | 'amount_ambiguous';
type TypedAmount = { cents: number; currency: Currency | null } | { problem: AmountProblem };

const EURO_MARK = /€|euros?|eur/i;
const DOLLAR_MARK = /us\$|usd|\$|dollars?|d[oó]lar(?:es)?/i;
const NEGATIVE = /^[-−–](.*)$|^(.*)-$|^\((.*)\)$/;
// One mark before three digits is a thousand in one country and a fraction in the next.
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NOTATIONS = [
  /^(\d*|\d{1,3}(?:[,\s'’]\d{3})+)(?:\.(\d{0,2})0*)?$/,
  /^(\d*|\d{1,3}(?:[.\s'’]\d{3})+)(?:,(\d{0,2})0*)?$/,
];

export function currencyNamedIn(text: string): Currency | null {
  if (EURO_MARK.test(text)) return 'EUR';
  return DOLLAR_MARK.test(text) ? 'USD' : null;
}

/** Reads an amount as people and banks write it: "19,50 €", "19.5", "$1,024.00", "(15.00)". */
export function parseAmount(text: string): TypedAmount {
  const currency = currencyNamedIn(text);
  const signed = text.replace(currency === 'EUR' ? EURO_MARK : DOLLAR_MARK, '').trim();
  const figure = signed.replace(NEGATIVE, '$1$2$3').replace(/^\+/, '').trim();
  if (AMBIGUOUS.test(figure)) return { problem: 'amount_ambiguous' };

  const match = NOTATIONS.map((notation) => notation.exec(figure)).find(Boolean);
  if (!match || !/\d/.test(figure)) return { problem: 'amount_invalid' };

  const [, units = '', decimals = ''] = match;
  const cents = Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (!Number.isSafeInteger(cents)) return { problem: 'amount_invalid' };
  return { cents: NEGATIVE.test(signed) ? 0 - cents : cents, currency };
}

/** For a price, whose currency is already known: a mark of the other one is refused. */
export function parseAmountIn(
  currency: Currency,
  text: string,
): { cents: number } | { problem: AmountProblem | 'required' | 'wrong_currency' } {
  if (!text.trim()) return { problem: 'required' };
  const amount = parseAmount(text);
  if ('problem' in amount) return amount;
  return (amount.currency ?? currency) === currency ? amount : { problem: 'wrong_currency' };
}
