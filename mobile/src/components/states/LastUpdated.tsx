import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../i18n/wording';
import { selectProfile } from '../../store/profile';
import { useAppSelector } from '../../store/store';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  at: Date;
  isOffline: boolean;
  onRetry(): void;
}

/** Says that what is shown comes from the phone, and how old it is. */
export function LastUpdated({ at, isOffline, onRetry }: Props): ReactNode {
  const styles = useStyles();
  const { t, when, whenInCuba } = useWording();
  const isStaff = useAppSelector((state) => selectProfile(state)?.role === 'staff');
  const moment = isStaff ? t('common.cubaTime', { when: whenInCuba(at) }) : when(at);
  return (
    <View style={styles.strip} role="status">
      <Row style={[layout.column, styles.content]}>
        <Icon name="cloud-offline-outline" color="warning" />
        <View style={layout.fill}>
          {isOffline && <Text variant="label">{t('common.offline')}</Text>}
          <Text variant="small">{t('common.lastUpdated', { when: moment })}</Text>
        </View>
        <Button kind="quiet" label={t('common.tryAgain')} onPress={onRetry} style={styles.retry} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.warningWash },
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  retry: { maxWidth: '42%' },
}));
