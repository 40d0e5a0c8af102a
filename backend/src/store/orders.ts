import type { EventKind, GivenBack, OrderItem } from '@jabita/core/api/orders';
import type { Address } from '@jabita/core/api/recipients';
import type { Speed } from '@jabita/core/delivery';
import type { Currency } from '@jabita/core/money';
import type { Mover } from '@jabita/core/order-moves';
import type { OrderStatus } from '@jabita/core/order-status';
import type { PaymentMethod } from '@jabita/core/payment-methods';
import type { Totals } from '@jabita/core/pricing';
import type { ProvinceId } from '@jabita/core/provinces';
import type { Settlement } from '@jabita/core/settlement';
import type { Listed, Rows, Slice } from './rows';

export interface OrderItemRow extends Omit<OrderItem, 'imageUrl'> {
  imageId: string | null;
}

/** What an order forgets when its sender's account is deleted. */
export interface OrderPersonals {
  profileId: string | null;
  recipientId: string | null;
  addressSnapshot: Address | null;
  courierNote: string | null;
  trackingToken: string | null;
  idempotencyKey: string | null;
  requestHash: string | null;
  /** The folded words by which staff find the order. */
  searchText: string;
}

export interface OrderRow extends OrderPersonals, Totals, Settlement {
  id: string;
  number: string;
  provinceId: ProvinceId;
  speed: Speed;
  status: OrderStatus;
  currency: Currency;
  paymentMethod: PaymentMethod;
  items: OrderItemRow[];
  /** Lower is more urgent. */
  queueRank: number;
  payBy: Date;
  expectedBy: Date | null;
  createdAt: Date;
  closedAt: Date | null;
}

export type OrderSummary = Pick<
  OrderRow,
  'id' | 'number' | 'status' | 'totalCents' | 'currency' | 'createdAt'
>;

export interface EventRow {
  id: string;
  orderId: string;
  kind: EventKind;
  status: OrderStatus;
  previousStatus: OrderStatus | null;
  by: Mover;
  actorId: string | null;
  note: string | null;
  photoId: string | null;
  givenBack: GivenBack | null;
  at: Date;
}

export interface PhotoRow {
  id: string;
  orderId: string;
  jpeg: Buffer;
}

export interface QueueScope {
  provinceId?: ProvinceId;
  rankBelow?: number;
}

export interface QueueSearch extends QueueScope {
  status?: OrderStatus;
  profileId?: string;
  /** Each must stand in the order's `searchText`. */
  words: string[];
  after?: Pick<OrderRow, 'queueRank' | 'number'>;
  limit: number;
}

export interface OrderTables {
  orders: {
    get(id: string): Promise<OrderRow | undefined>;
    getMany(ids: string[]): Promise<OrderRow[]>;
    lock(id: string): Promise<OrderRow | undefined>;
    byIdempotencyKey(profileId: string, key: string): Promise<OrderRow | undefined>;
    byTrackingToken(token: string): Promise<OrderRow | undefined>;
    byNumbers(numbers: string[]): Promise<OrderSummary[]>;
    history(profileId: string, slice: Slice): Promise<Listed<OrderRow>[]>;
    countUnpaid(profileId: string): Promise<number>;
    lockAllOf(profileId: string): Promise<OrderRow[]>;
    /** By `queueRank`, then number. */
    queue(search: QueueSearch): Promise<OrderRow[]>;
    countByStatus(scope: QueueScope): Promise<{ status: OrderStatus; count: number }[]>;
    /** False when the number is taken. */
    tryInsert(row: OrderRow): Promise<boolean>;
    update(id: string, changes: Partial<Omit<OrderRow, 'id' | 'items'>>): Promise<void>;
    setMissingQty(orderId: string, productId: string, missingQty: number): Promise<void>;
  };
  events: Pick<Rows<EventRow>, 'get' | 'insert'> & {
    /** Oldest first. */
    of(orderId: string): Promise<EventRow[]>;
    /** Clears their notes and photos, and their actor where that is the sender. */
    anonymize(orderIds: string[], senderId: string): Promise<void>;
  };
  photos: Pick<Rows<PhotoRow>, 'get' | 'insert'> & { deleteOf(orderIds: string[]): Promise<void> };
}
