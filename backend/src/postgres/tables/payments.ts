import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import type { PaymentTables } from '../../store/payments';
import { payments, refunds } from '../schema/payments';
import { finderBy, listerBy, rowsOf } from './rows';
import type { Db } from './statements';

export function paymentTables(db: Db): PaymentTables {
  return {
    payments: {
      ...rowsOf(db, payments),
      byGatewayRef: finderBy(db, payments, payments.gatewayRef),
      byIdempotencyKeys: (keys) =>
        db.select().from(payments).where(inArray(payments.idempotencyKey, keys)),
      ofOrders: (ids) =>
        db.select().from(payments).where(inArray(payments.orderId, ids)).orderBy(payments.seq),
      of: listerBy(db, payments, payments.orderId),
    },
    refunds: {
      ...rowsOf(db, refunds),
      of: listerBy(db, refunds, refunds.orderId),
      list: (state, { beforeSeq, limit }) =>
        db
          .select()
          .from(refunds)
          .where(and(state && eq(refunds.state, state), lt(refunds.seq, beforeSeq)))
          .orderBy(desc(refunds.seq))
          .limit(limit),
    },
  };
}
