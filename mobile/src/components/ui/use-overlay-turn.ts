import { useEffect, useId, useSyncExternalStore } from 'react';

interface Turn {
  isWaiting: boolean;
  begin(): void;
  end(): void;
}

let shownId: string | undefined;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function passTo(id: string | undefined): void {
  shownId = id;
  for (const listener of listeners) listener();
}

function endTurnOf(id: string): void {
  if (shownId === id) passTo(undefined);
}

/** iOS drops a modal that opens while another is on screen, even one that is sliding away. */
export function useOverlayTurn(isWanted: boolean): Turn {
  const id = useId();
  const isWaiting = useSyncExternalStore(subscribe, () => isWanted && (shownId ?? id) !== id);
  useEffect(() => () => endTurnOf(id), [id]);
  return { isWaiting, begin: () => passTo(shownId ?? id), end: () => endTurnOf(id) };
}
