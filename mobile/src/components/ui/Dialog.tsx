import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useWording } from '../../i18n/wording';
import { themedStyles } from '../../theme/theme';
import { radius, size, space } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import type { SheetProps } from './Sheet';
import { ShieldedButton } from './ShieldedButton';
import { Text } from './Text';

interface Props extends SheetProps {
  message?: string;
  confirm: ButtonProps;
  closeLabel?: string;
}

/** Asks before something that cannot be undone. */
export function Dialog({
  title,
  message,
  confirm,
  closeLabel,
  visible,
  onClose,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <Overlay label={title} visible={visible} onClose={onClose} placement="center">
      <ScrollView
        // It takes the first focus, so that a second Enter confirms nothing.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="textSoft">{message}</Text>}
        {children}
        <ShieldedButton {...confirm} />
        <Button kind="quiet" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: size.dialog,
    maxHeight: '88%',
    alignSelf: 'center',
    borderRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  content: { gap: space.md, padding: space.xxl, paddingBottom: space.md },
}));
