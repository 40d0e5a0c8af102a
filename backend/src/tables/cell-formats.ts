import type { FieldError } from '@jabita/core/errors';
import { formatAmount, type Currency } from '@jabita/core/money';
import { fold } from '@jabita/core/text';
import { parseAmountIn } from '@jabita/core/typed-amount';
import type { Fault } from './problems';

const YES = /^(yes|y|si|s|true|verdadero|1|x)$/;
const NO = /^(no|n|false|falso|0)$/;

/** How a value stands in a cell. Reading `undefined` means that the cell says nothing. */
export interface CellFormat<Value> {
  read(cell: string): { read: Value | undefined } | Fault;
  write(value: Value): string;
  /** Puts a schema's refusal in the cell's own terms. */
  restate?(fault: Fault): Fault;
}

export function faultOf({ code, limit }: FieldError): Fault {
  const isShared =
    code === 'required' || code === 'too_long' || code === 'too_small' || code === 'too_big';
  return { problem: isShared ? code : 'invalid', limit };
}

export const plainText: CellFormat<string> = {
  read: (cell) => ({ read: cell }),
  write: (text) => text.replace(/\r\n?/g, '\n'),
};

export const yesOrNo: CellFormat<boolean> = {
  read(cell) {
    const word = fold(cell);
    if (!word) return { read: undefined };
    return YES.test(word) || NO.test(word)
      ? { read: YES.test(word) }
      : { problem: 'not_yes_or_no' };
  },
  write: (flag) => (flag ? 'yes' : 'no'),
};

export function readWholeNumber(cell: string): { read: number } | Fault {
  return /^\d+([.,]00?)?$/.test(cell) ? { read: parseInt(cell) } : { problem: 'not_whole_number' };
}

export function entriesOf(cell: string): string[] {
  return cell
    .split('|')
    .map((entry) => entry.trim())
    .filter(Boolean);
}

export const list: CellFormat<string[]> = {
  read: (cell) => ({ read: entriesOf(cell) }),
  write: (entries) => entries.join('|'),
  restate: (fault) => (fault.problem === 'too_big' ? { ...fault, problem: 'too_many' } : fault),
};

export function amountIn(currency: Currency): CellFormat<number> {
  return {
    read(cell) {
      const amount = parseAmountIn(currency, cell);
      return 'problem' in amount ? amount : { read: amount.cents };
    },
    write: (cents) => formatAmount(cents),
    restate: (fault) => ({ ...fault, limit: fault.limit && fault.limit / 100 }),
  };
}
