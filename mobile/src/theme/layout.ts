import { StyleSheet } from 'react-native';
import { stylesFor } from './styles-for';
import { size, space } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  /** Keeps content to a readable width on a wide screen. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  padded: { padding: space.lg, gap: space.md },
});

export const gaps = StyleSheet.create(stylesFor(space, (gap) => ({ gap })));

/** For the `contentContainerStyle` of a screen's list or scroll view. */
export const pageContent = [layout.column, layout.padded];
