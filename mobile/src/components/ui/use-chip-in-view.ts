import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { size } from '../../theme/tokens';

/** Left in view before the chosen chip, to show that the strip goes on. */
const LEAD_IN = size.target * 2;

/** Scrolls a `ChipStrip` to its chosen chip. Each chip notes where it starts. */
export function useChipInView(
  chosenId: string | undefined,
): [strip: RefObject<ScrollView | null>, noteStart: (id: string, x: number) => void] {
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const chosenStart = starts[chosenId ?? ''] ?? 0;

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, chosenStart - LEAD_IN) });
  }, [chosenStart]);

  return [strip, (id, x) => setStarts((known) => ({ ...known, [id]: x }))];
}
