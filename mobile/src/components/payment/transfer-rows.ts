import type { TransferAccount, TransferInstructions } from '@jabita/core/api/payments';
import { formatAmount, formatMoney, type Currency } from '@jabita/core/money';
import type { Language } from '@jabita/core/preferences';

interface TransferRow {
  name: keyof TransferAccount | 'amount' | 'reference';
  value: string;
  copied?: string;
}

const PLAIN_FIELDS = ['zelleRecipient', 'routingNumber', 'accountNumber', 'holder'] as const;
// The bank decides the decimal mark, whatever the app's language: "45,00" is 4500 in Miami.
const BANK_LANGUAGE: Record<Currency, Language> = { EUR: 'es', USD: 'en' };

/** In the order that a bank's form asks for them. */
export function transferRows(transfer: TransferInstructions, language: Language): TransferRow[] {
  const { amountCents, currency, reference } = transfer;
  const iban = transfer.iban?.replace(/ /g, '');
  const rows: TransferRow[] = [
    { name: 'iban', value: iban?.match(/\w{1,4}/g)?.join(' ') ?? '', copied: iban },
    ...PLAIN_FIELDS.map((name) => ({ name, value: transfer[name] ?? '' })),
    {
      name: 'amount',
      value: formatMoney(amountCents, currency, language),
      copied: formatAmount(amountCents, BANK_LANGUAGE[currency]),
    },
    { name: 'reference', value: reference },
  ];
  return rows.filter(({ value }) => value !== '');
}
