import type { Order } from '@jabita/core/api/orders';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { DiscardGuard } from '../../../../components/forms/DiscardGuard';
import { useWording } from '../../../../i18n/wording';
import { selectKnownOrder } from '../../../../store/staff-orders';
import { useAppSelector } from '../../../../store/store';
import { MissingSheet } from './MissingSheet';
import { ProofSheet } from './ProofSheet';
import { ReasonSheet } from './ReasonSheet';
import { StraySheet } from './StraySheet';
import { TasksContext, type Draft, type TaskKind, type TaskProps } from './task';
import { TransferDialog } from './TransferDialog';

const SHEETS: Record<TaskKind, ComponentType<TaskProps>> = {
  transfer: TransferDialog,
  deliver: ProofSheet,
  note: ProofSheet,
  failedAttempt: ReasonSheet,
  cancel: ReasonSheet,
  missing: MissingSheet,
  stray: StraySheet,
};

const BLANK: Draft = { text: '' };

interface Task {
  kind: TaskKind;
  order: Order;
  /** Counts up, so that each opening starts its sheet afresh. */
  turn: number;
  isOpen: boolean;
}

interface Props {
  /** For a pushed screen, whose drafts go when it is left. */
  guardsExit?: boolean;
  children: ReactNode;
}

/** Holds the sheets and their drafts above the tickets, which come and go as colleagues work. */
export function OrderTasks({ guardsExit, children }: Props): ReactNode {
  const { t } = useWording();
  const [task, setTask] = useState<Task>();
  const [drafts, setDrafts] = useState<Record<string, Draft>>({});
  const [presses, setPresses] = useState(0);
  const latest = useAppSelector((state) => task && selectKnownOrder(state, task.order.id).order);

  const tasks = useMemo(
    () => ({
      presses,
      notePress: () => setPresses(presses + 1),
      begin(kind: TaskKind, order: Order) {
        Keyboard.dismiss();
        setTask((last) => ({ kind, order, turn: (last?.turn ?? 0) + 1, isOpen: true }));
      },
    }),
    [presses],
  );

  function renderSheet({ kind, order, turn, isOpen }: Task): ReactNode {
    const TaskSheet = SHEETS[kind];
    // A delivery's photo that did not upload is still there under "Add a note or photo".
    const key = `${order.id} ${kind === 'deliver' ? 'note' : kind}`;
    // A slow save can end after another sheet has opened.
    const close = (): void =>
      setTask((shown) => (shown?.turn === turn ? { ...shown, isOpen: false } : shown));
    return (
      <TaskSheet
        key={turn}
        kind={kind}
        order={latest ?? order}
        from={order.status}
        sheet={{ title: t(`staffOrders.${kind}.title`), visible: isOpen, onClose: close }}
        draft={drafts[key] ?? BLANK}
        onDraft={(changes) =>
          setDrafts((all) => ({ ...all, [key]: { ...BLANK, ...all[key], ...changes } }))
        }
        onDone={() => {
          setDrafts((all) => ({ ...all, [key]: BLANK }));
          close();
        }}
      />
    );
  }

  return (
    <TasksContext value={tasks}>
      {children}
      {task && renderSheet(task)}
      {guardsExit && (
        <DiscardGuard hasUnsaved={Object.values(drafts).some(({ text, photo }) => text || photo)} />
      )}
    </TasksContext>
  );
}
