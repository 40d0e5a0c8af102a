import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { pageContent } from '../../theme/layout';
import { size } from '../../theme/tokens';
import { ScrollToFieldContext, type FieldView } from './use-field-ref';

const ROOM_ABOVE_FIELD = size.control * 2;

/** A `Page` that scrolls to the first wrong field of the form on it. */
export function FormPage({ children }: { children: ReactNode }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const scrollTo = useCallback((field: FieldView) => {
    if (!content.current) return;
    field.measureLayout(content.current, (_left, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE_FIELD) }),
    );
  }, []);

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={pageContent}>
        <ScrollToFieldContext value={scrollTo}>{children}</ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}
