import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

/** Undoes a page's padding, for a part that brings its own. */
export function Unpadded({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.unpadded}>{children}</View>;
}

const styles = StyleSheet.create({ unpadded: { margin: -space.lg } });
