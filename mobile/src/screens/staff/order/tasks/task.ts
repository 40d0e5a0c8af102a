import type { Order } from '@jabita/core/api/orders';
import type { Currency } from '@jabita/core/money';
import type { OrderStatus } from '@jabita/core/order-status';
import { createContext, use } from 'react';
import type { SheetProps } from '../../../../components/ui/Sheet';
import type { PickedFile } from '../../../../types/picked-file';

export type TaskKind =
  'transfer' | 'deliver' | 'note' | 'failedAttempt' | 'cancel' | 'missing' | 'stray';

/** What was typed or picked for one task of one order, and not yet saved. */
export interface Draft {
  text: string;
  photo?: PickedFile;
  currency?: Currency;
  idempotencyKey?: string;
}

export interface TaskProps {
  kind: TaskKind;
  order: Order;
  /** The status that was on screen when the task began: the server refuses it once it is stale. */
  from: OrderStatus;
  draft: Draft;
  onDraft(changes: Partial<Draft>): void;
  sheet: SheetProps;
  /** Closes the sheet and forgets the draft. */
  onDone(): void;
}

interface Tasks {
  begin(kind: TaskKind, order: Order): void;
  /** Counts the steps pressed. Each can bring another ticket under the finger. */
  presses: number;
  notePress(): void;
}

export const TasksContext = createContext<Tasks | null>(null);

export function useTasks(): Tasks {
  const tasks = use(TasksContext);
  if (!tasks) throw new Error('useTasks works only inside OrderTasks');
  return tasks;
}
