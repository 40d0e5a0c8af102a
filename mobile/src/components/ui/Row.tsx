import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps } from '../../theme/layout';
import type { Space } from '../../theme/tokens';

interface Props extends ViewProps {
  gap?: Space;
  /** Pushes the children to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', spread, wrap, style, ...rest }: Props): ReactNode {
  return (
    <View
      style={[styles.row, gaps[gap], spread && styles.spread, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
