import type { OrderStatus } from '@jabita/core/order-status';
import type { AccountTables } from './accounts';
import type { CatalogTables } from './catalog';
import type { Job, JobHandlers } from './jobs';
import type { OrderTables } from './orders';
import type { PaymentTables } from './payments';
import type { RewardTables } from './rewards';
import type { ShoppingTables } from './shopping';

export interface Clock {
  now(): Date;
}

/** Methods only read and write. Rules belong to the use cases. */
export type Tables = AccountTables &
  CatalogTables &
  ShoppingTables &
  OrderTables &
  PaymentTables &
  RewardTables;

export type Change =
  | { type: 'order'; orderId: string; profileId: string | null; status: OrderStatus }
  | { type: 'catalog' }
  /** A session of this profile ended, or its role changed. */
  | { type: 'access'; profileId: string }
  /** The store lost touch for a while, so anything may have changed. */
  | { type: 'reconnected' };

/** Jobs are queued and changes are published only if the transaction commits. */
export interface Transaction extends Tables, Clock {
  queue(job: Job, runAt?: Date): void;
  publish(change: Change): void;
}

export interface Store extends Tables {
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Hears the changes of every server. Returns the way to stop hearing them. */
  onChange(listener: (change: Change) => void): () => void;
  /** Runs jobs as they fall due, and retries those that throw, until the store closes. */
  startJobs(handlers: JobHandlers): Promise<void>;
  ping(): Promise<void>;
  /** Whether an error means that the store cannot be reached just now. */
  isOutage(error: unknown): boolean;
  /** Waits for the jobs under way. */
  close(): Promise<void>;
}
