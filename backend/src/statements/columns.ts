import { invalidTable } from '../tables/problems';
import { wordsOf } from '../tables/read-table';
import type { Row } from '../tables/rows';

const FILLER =
  /\b(eur|euros|usd|in(?= eur| usd)|en|de|del|la|of|transaction|transaccion|operacion|movimiento)\b/g;
const AMOUNT = '(amount|amt|importe|monto|cantidad)';
const IN =
  '(credits?|creditos?|cr|c|abonos?|haber|h|ingresos?|deposits?|depositos?|entradas?|(money |paid )?in|inflow|incoming|received|recibid[oa])';
const OUT =
  '(debits?|debitos?|dr|db|d|cargos?|debe|adeudos?|gastos?|withdrawals?|retiros?|salidas?|(money |paid )?out|outflow|outgoing|sent|enviad[oa]|emitid[oa])';

function whole(pattern: string): RegExp {
  return new RegExp(`^(${pattern})$`);
}

export const MONEY_IN = whole(`${IN}|crdt|\\+`);
export const MONEY_OUT = whole(`${OUT}|dbit|-`);

/** The first pattern that fits a heading gives its role. */
const HEADINGS = [
  ['amount', whole(AMOUNT)],
  [
    'direction',
    whole(`(${IN} (or |o )?${OUT}|${OUT} (or |o )?${IN})( indicator)?|direction|signo?|sentido`),
  ],
  ['credit', whole(`(${AMOUNT} )?${IN}( ${IN})?( ${AMOUNT})?`)],
  ['debit', whole(`(${AMOUNT} )?${OUT}( ${OUT})?( ${AMOUNT})?`)],
  ['date', /\b(fecha|date)\b|^f |^valor$/],
  ['balance', /\b(saldo|balance|bal|disponible)\b/],
  ['currency', whole('currency( code)?|ccy|divisa|moneda')],
  ['status', whole('status|state|estado')],
  ['type', whole('type|tipo')],
  [
    'text',
    /concept|descrip|memo|detail|detalle|referen|observ|narrat|payee|payer|ordenante|not[ae]/,
  ],
] as const;

export type Role = (typeof HEADINGS)[number][0];

export interface Column {
  heading: string;
  role: Role;
}

function roleOf(heading: string): Role | undefined {
  const words = wordsOf(heading).replace(FILLER, '').replace(/ +/g, ' ').trim();
  return HEADINGS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** In order of trust. Alone, a "Cargo/Abono" column holds signed amounts. */
function incomingRole(roles: (Role | undefined)[]): Role | undefined {
  return (['credit', 'amount', 'direction'] as const).find((role) => roles.includes(role));
}

export function isStatementHeader(cells: string[]): boolean {
  const roles = cells.map(roleOf);
  const hasFigures = cells.some((cell) => /\d\d/.test(cell));
  return !hasFigures && !!incomingRole(roles) && (roles.includes('date') || roles.includes('text'));
}

/** Exactly one column gets the role `amount`: the one where incoming money stands. */
export function headedColumns({ number, cells }: Row): Column[] {
  const roles = cells.map(roleOf);
  const incoming = incomingRole(roles);
  const [, second] = cells.filter((_, index) => roles[index] === incoming);
  if (second) {
    throw invalidTable([
      { row: number, column: second, problem: 'duplicate_column', value: second },
    ]);
  }
  return cells.map((heading, index) => {
    const role = roles[index] ?? 'text';
    if (role === incoming) return { heading, role: 'amount' };
    return { heading, role: role === 'amount' ? 'debit' : role };
  });
}
