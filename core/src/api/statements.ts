import * as z from 'zod/mini';
import { cents, currency, id, orderStatus } from './fields';

export const statementQuery = z.object({ currency });

const statementLine = z.object({
  /**
   * The same whenever this line is uploaded. Send it as `transferKey` when confirming the line,
   * or as the Idempotency-Key when recording it as owed back.
   */
  key: z.string(),
  row: z.int(),
  /** As the bank wrote it, or empty. */
  date: z.string(),
  text: z.string(),
  amountCents: cents,
  currency,
  verdict: z.enum(['match', 'wrong_amount', 'not_awaiting', 'unknown']),
  /** Set when nothing is left to do: this money paid its order, or is recorded as owed back. */
  handled: z.nullable(z.enum(['paid_order', 'recorded_owed'])),
  /** The order's fields are null when the verdict is `unknown`. */
  orderId: z.nullable(id),
  orderNumber: z.nullable(z.string()),
  orderStatus: z.nullable(orderStatus),
  orderTotalCents: z.nullable(cents),
  orderCurrency: z.nullable(currency),
});
export type StatementLine = z.output<typeof statementLine>;

export const statement = z.object({ lines: z.array(statementLine) });
export type Statement = z.output<typeof statement>;
