import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';

interface Props {
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root of every screen. It keeps what it holds clear of the keyboard and the home bar. */
export function Screen({ footer, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that is not needed twice.
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      <View style={layout.fill}>{children}</View>
      <View style={[Boolean(footer) && styles.footer, { paddingBottom }]}>
        {Boolean(footer) && <View style={[layout.column, styles.actions]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
