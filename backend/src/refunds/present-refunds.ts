import type { Refund } from '@jabita/core/api/refunds';
import type { StaffRefund } from '@jabita/core/api/staff-orders';
import { peopleFinder } from '../auth/people';
import { found } from '../http/api-error';
import type { RefundRow } from '../store/payments';
import type { Tables } from '../store/store';

export function presentRefund(row: RefundRow): Refund {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    sentAt: row.sentAt?.toISOString() ?? null,
  };
}

export async function presentRefundsToStaff(
  tables: Tables,
  rows: RefundRow[],
): Promise<StaffRefund[]> {
  if (rows.length === 0) return [];
  const orders = await tables.orders.getMany(rows.map((row) => row.orderId));
  const personWith = await peopleFinder(tables, [
    ...orders.map((order) => order.profileId),
    ...rows.flatMap((row) => [row.recordedBy, row.sentBy]),
  ]);

  return rows.map((row) => {
    const order = found(orders.find(({ id }) => id === row.orderId));
    return {
      ...presentRefund(row),
      orderNumber: order.number,
      paymentMethod: order.paymentMethod,
      sender: personWith(order.profileId),
      recordedBy: personWith(row.recordedBy),
      sentBy: personWith(row.sentBy),
    };
  });
}
