import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { size } from '../theme/tokens';

/** Left in view before the chosen chip, to show that the strip goes on. */
const LEAD_IN = size.target * 2;

/** Scrolls a `ChipStrip` to its chosen chip. Each chip notes where it starts. */
export function useChipInView(
  chosenId: string | undefined,
): [strip: RefObject<ScrollView | null>, noteStart: (id: string, x: number) => void] {
  const strip = useRef<ScrollView>(null);
  const starts = useRef(new Map<string | undefined, number>());

  const showChosen = useCallback(() => {
    const start = starts.current.get(chosenId) ?? 0;
    strip.current?.scrollTo({ x: Math.max(0, start - LEAD_IN) });
  }, [chosenId]);

  useEffect(() => {
    if (starts.current.size > 0) showChosen();
  }, [showChosen]);

  function noteStart(id: string, x: number): void {
    starts.current.set(id, x);
    if (id === chosenId) showChosen();
  }

  return [strip, noteStart];
}
