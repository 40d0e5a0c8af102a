import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../i18n/wording';
import { selectIsOnline } from '../../store/connection';
import { selectProfile } from '../../store/profile';
import { useAppSelector } from '../../store/store';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import type { Query } from '../../types/query';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** While what is shown cannot be refreshed, says so, and how old it is. */
export function LastUpdated({ query }: { query: Query }): ReactNode {
  const styles = useStyles();
  const { t, when, whenInCuba } = useWording();
  const isStaff = useAppSelector((state) => selectProfile(state)?.role === 'staff');
  const isOnline = useAppSelector(selectIsOnline);
  if (query.fulfilledTimeStamp === undefined || (isOnline && !query.error)) return null;

  const at = new Date(query.fulfilledTimeStamp);
  const moment = isStaff ? t('common.cubaTime', { when: whenInCuba(at) }) : when(at);
  return (
    <View style={styles.strip} role="status">
      <Row style={[layout.column, styles.content]}>
        <Icon name="cloud-offline-outline" color="warning" />
        <View style={layout.fill}>
          {!isOnline && <Text variant="label">{t('common.offline')}</Text>}
          <Text variant="small">{t('common.lastUpdated', { when: moment })}</Text>
        </View>
        <Button
          kind="quiet"
          label={t('common.tryAgain')}
          onPress={() => query.refetch()}
          style={styles.retry}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.warningWash },
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  retry: { maxWidth: '42%' },
}));
