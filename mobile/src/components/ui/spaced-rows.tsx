import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pageContent } from '../../theme/layout';
import { space } from '../../theme/tokens';

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { paddingBottom: space.md },
  separator: { height: space.md },
  footer: { paddingTop: space.md },
});

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** Spaces a long list. If its window ended in a `gap`, a `FlatList` would render every row. */
export const SPACED_ROWS = {
  ItemSeparatorComponent: Separator,
  ListHeaderComponentStyle: styles.header,
  ListFooterComponentStyle: styles.footer,
};

/** The `contentContainerStyle` that goes with `SPACED_ROWS`. */
export const listContent = [pageContent, styles.content];
