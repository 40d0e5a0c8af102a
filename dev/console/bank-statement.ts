import type { Tables } from '@jabita/backend/store/store';
import { formatMoment } from '@jabita/core/dates';
import { formatAmount, type Currency } from '@jabita/core/money';

const MOST_LINES = 1000;

const BANKS = {
  EUR: {
    language: 'es',
    separator: ';',
    header: ['Fecha', 'Concepto', 'Importe'],
    lead: 'TRANSFERENCIA RECIBIDA, CONCEPTO',
  },
  USD: {
    language: 'en',
    separator: ',',
    header: ['Date', 'Description', 'Amount'],
    lead: 'Transfer received for',
  },
} as const;

/** What the bank would export if every transfer now awaited had just arrived. */
export async function bankStatement(store: Tables, currency: Currency): Promise<string> {
  const { language, separator, header, lead } = BANKS[currency];
  const today = formatMoment(new Date(), 'digits', language);
  const awaited = await store.orders.queue({
    status: 'awaiting_transfer',
    words: [],
    limit: MOST_LINES,
  });
  const lines = awaited
    .filter((order) => order.currency === currency)
    .map((order) => [today, `${lead} ${order.number}`, formatAmount(order.totalCents, language)]);
  return [header, ...lines].map((cells) => `${cells.join(separator)}\r\n`).join('');
}
