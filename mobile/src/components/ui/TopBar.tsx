import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { BackButton } from './BackButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title?: string;
  /** A tab has a larger title, straight on the page, and no way back. */
  isTab?: boolean;
  /** Actions, at the far end. */
  children?: ReactNode;
}

export function TopBar({ title, isTab, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[isTab ? styles.onPage : styles.raised, { paddingTop: top }]}>
      <Row style={[layout.column, styles.bar]}>
        {!isTab && <BackButton />}
        <View style={layout.fill}>
          {title !== undefined && (
            <Text variant={isTab ? 'title' : 'heading'} role="heading" numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
        {children}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  raised: { backgroundColor: colors.surface },
  onPage: { marginTop: space.sm, marginBottom: -space.sm },
  bar: { minHeight: size.bar, paddingHorizontal: space.lg },
}));
