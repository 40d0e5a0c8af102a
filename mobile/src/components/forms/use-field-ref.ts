import { createContext, use, useCallback, type RefCallback } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';

export type FieldView = Pick<View, 'focus' | 'measureLayout'>;

export const ScrollToFieldContext = createContext<((field: FieldView) => void) | null>(null);

/** The form focuses its first wrong field. On a phone that alone does not bring it into view. */
export function useFieldRef(register: RefCallBack): RefCallback<FieldView> {
  const scrollTo = use(ScrollToFieldContext);
  return useCallback(
    (field) => {
      if (!field) return;
      register({
        focus() {
          field.focus();
          scrollTo?.(field);
        },
      });
    },
    [register, scrollTo],
  );
}
