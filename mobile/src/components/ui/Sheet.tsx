import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/use-is-wide';
import { useWording } from '../../i18n/wording';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { radius, size, space } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  visible: boolean;
  onClose(): void;
  children?: ReactNode;
}

/** Rises from the bottom of a phone, and stands in the middle of a wide screen. */
export function Sheet({ title, visible, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();

  return (
    <Overlay
      label={title}
      visible={visible}
      onClose={onClose}
      placement={isWide ? 'center' : 'flex-end'}
    >
      <View style={[styles.sheet, isWide ? styles.floating : { paddingBottom: bottom }]}>
        <Row style={styles.header}>
          <Text variant="heading" role="heading" style={layout.fill}>
            {title}
          </Text>
          <IconButton icon="close" color="textSoft" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  floating: { width: size.dialog, alignSelf: 'center', borderRadius: radius.hero },
  header: { paddingTop: space.md, paddingLeft: space.xl, paddingRight: space.md },
  content: { gap: space.md, padding: space.xl, paddingTop: space.sm },
}));
