import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { space } from '../../../theme/tokens';
import { DeletionDialog } from './DeletionDialog';

export function DeleteAccount(): ReactNode {
  const { t } = useWording();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Card title={t('settings.deletion.heading')} style={styles.apart}>
      <Text variant="small" color="textMuted">
        {t('settings.deletion.summary')}
      </Text>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('settings.deletion.label')}
        onPress={() => setIsAsking(true)}
      />
      <DeletionDialog visible={isAsking} onClose={() => setIsAsking(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: space.xxl * 2 } });
