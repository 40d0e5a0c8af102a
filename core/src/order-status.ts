export const UNPAID_STATUSES = ['awaiting_payment', 'payment_failed', 'awaiting_transfer'] as const;
export const UNDER_WAY_STATUSES = ['paid', 'preparing', 'out_for_delivery'] as const;
export const CLOSED_STATUSES = ['delivered', 'cancelled'] as const;
export const OPEN_STATUSES = [...UNPAID_STATUSES, ...UNDER_WAY_STATUSES] as const;
export const ORDER_STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type OpenStatus = (typeof OPEN_STATUSES)[number];

function among(statuses: readonly OrderStatus[]): (status: OrderStatus) => boolean {
  return (status) => statuses.includes(status);
}

export const isUnpaid = among(UNPAID_STATUSES);
export const isUnderWay = among(UNDER_WAY_STATUSES);
export const isClosed = among(CLOSED_STATUSES);
export const canHaveMissingItems = among([...UNDER_WAY_STATUSES, 'delivered']);
