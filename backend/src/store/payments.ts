import type { PaymentState } from '@jabita/core/api/payments';
import type { RefundReason, RefundState } from '@jabita/core/api/refunds';
import type { Listed, Rows, Slice } from './rows';

/** Begins the key of a bank statement's line, which can stand for one payment in the whole shop. */
export const LINE_KEY_PREFIX = 'statement-';

/** One attempt at the gateway, or one transfer that staff saw arrive. */
export interface PaymentRow {
  id: string;
  orderId: string;
  /** Null for a transfer. */
  gatewayRef: string | null;
  /** Once the payment succeeds these are what really came, which may not be what was asked. */
  amountCents: number;
  currency: string;
  state: PaymentState;
  /** True for at most one payment of an order. Any other money is refunded. */
  paysOrder: boolean;
  /** The sum of its refunds, sent or not. */
  refundedCents: number;
  idempotencyKey: string | null;
  raw: string | null;
  createdAt: Date;
  updatedAt: Date;
}

export interface RefundRow {
  id: string;
  paymentId: string;
  orderId: string;
  amountCents: number;
  currency: string;
  state: RefundState;
  reason: RefundReason;
  recordedBy: string | null;
  sentBy: string | null;
  createdAt: Date;
  sentAt: Date | null;
}

export interface PaymentTables {
  payments: Pick<Rows<PaymentRow>, 'get' | 'update'> & {
    /** False when its key is taken: on this order or, for a statement's line, on any. */
    tryInsert(row: PaymentRow): Promise<boolean>;
    byGatewayRef(gatewayRef: string): Promise<PaymentRow | undefined>;
    byLineKeys(keys: string[]): Promise<PaymentRow[]>;
    /** Oldest first. */
    ofOrders(orderIds: string[]): Promise<PaymentRow[]>;
    /** Oldest first. */
    of(orderId: string): Promise<PaymentRow[]>;
    forgetRawOf(orderIds: string[]): Promise<void>;
  };
  refunds: Omit<Rows<RefundRow>, 'delete'> & {
    /** Oldest first. */
    of(orderId: string): Promise<RefundRow[]>;
    ofOrders(orderIds: string[]): Promise<RefundRow[]>;
    list(state: RefundState | undefined, slice: Slice): Promise<Listed<RefundRow>[]>;
  };
}
