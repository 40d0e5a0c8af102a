import type { Product } from '@jabita/core/api/catalog';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDebounced } from '../../../hooks/use-debounced';
import type { StockedCategory } from './shelves';

/** A result's own height, and its share of what stands above the results. */
const HEIGHT_PER_RESULT = 170;

/** These stand in the list's header and outlast a search, so that clearing it mounts nothing. */
export const TOP_SHELVES = 2;

export type Entry = StockedCategory | Product;

/** What Home lists under its header. After a keystroke or a new province, what is out of view waits. */
export function useEntries(sought: string, found: Product[], shelves: StockedCategory[]): Entry[] {
  const isTyping = useDebounced(sought) !== sought;
  const settledShelves = useDebounced(shelves);
  const inView = Math.ceil(useWindowDimensions().height / HEIGHT_PER_RESULT);
  return useMemo(() => {
    if (isTyping) return found.slice(0, inView);
    return sought ? found : settledShelves.slice(TOP_SHELVES);
  }, [isTyping, inView, sought, found, settledShelves]);
}
