import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounced } from '../../../../hooks/use-debounced';

export const DOUBLE_TAP_MS = 600;

export function useJustPressed(): [isJustPressed: boolean, notePress: () => void] {
  const [presses, setPresses] = useState(0);
  const notePress = useCallback(() => setPresses((count) => count + 1), []);
  return [useDebounced(presses, DOUBLE_TAP_MS) !== presses, notePress];
}

/** Unlike `disabled` it does not dim, which would make every button of a list blink. */
export const { untouchable } = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
