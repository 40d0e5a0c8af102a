import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Hides what it holds but, unlike `display: none`, keeps its layout, which is slow to redo. */
export function Folded({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden={when} style={when && styles.folded}>
      <View style={when && styles.outOfFlow}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On the web, the Tab key would still reach what is merely clipped.
  folded: { overflow: 'hidden', ...Platform.select({ web: { visibility: 'hidden' } }) },
  outOfFlow: { position: 'absolute', width: '100%' },
});
