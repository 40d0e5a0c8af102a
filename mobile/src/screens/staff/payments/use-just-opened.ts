import { useDebounced } from '../../../hooks/use-debounced';
import { DOUBLE_TAP_MS } from '../order/tasks/use-just-pressed';

/** A question's "yes" can appear right under a finger that is tapping twice. */
export function useJustOpened(isOpen: boolean): boolean {
  return !useDebounced(isOpen, isOpen ? DOUBLE_TAP_MS : 0);
}
