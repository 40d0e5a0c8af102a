import type { Product } from '@jabita/core/api/catalog';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDebounced } from '../../../hooks/use-debounced';

/** A result's own height, and its share of what stands above the results. */
const HEIGHT_PER_RESULT = 170;

/** Only the results that fit the screen, until the typing pauses. */
export function useResultsInView(sought: string, found: Product[]): Product[] {
  const isTyping = useDebounced(sought) !== sought;
  const inView = Math.ceil(useWindowDimensions().height / HEIGHT_PER_RESULT);
  return useMemo(() => (isTyping ? found.slice(0, inView) : found), [isTyping, inView, found]);
}
