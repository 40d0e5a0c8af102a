import { and, desc, eq, lt } from 'drizzle-orm';
import type { PaymentTables } from '../../store/payments';
import { hasLineKey, payments, refunds } from '../schema/payments';
import { finderBy, listerBy, rowsOf } from './rows';
import { isAnyOf, prepared, rowArgs, run, wrote, type Db } from './statements';

export function paymentTables(db: Db): PaymentTables {
  const insert = prepared(() =>
    db.insert(payments).values(rowArgs(payments)).onConflictDoNothing(),
  );
  return {
    payments: {
      ...rowsOf(db, payments),
      tryInsert: (row) => wrote(insert(row)),
      byGatewayRef: finderBy(db, payments, payments.gatewayRef),
      byLineKeys: (keys) =>
        db
          .select()
          .from(payments)
          .where(and(hasLineKey, isAnyOf(payments.idempotencyKey, keys))),
      ofOrders: (ids) =>
        db.select().from(payments).where(isAnyOf(payments.orderId, ids)).orderBy(payments.seq),
      of: listerBy(db, payments, payments.orderId),
      forgetRawOf: (ids) =>
        run(db.update(payments).set({ raw: null }).where(isAnyOf(payments.orderId, ids))),
    },
    refunds: {
      ...rowsOf(db, refunds),
      of: listerBy(db, refunds, refunds.orderId),
      ofOrders: (ids) => db.select().from(refunds).where(isAnyOf(refunds.orderId, ids)),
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
