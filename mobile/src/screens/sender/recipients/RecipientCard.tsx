import type { Recipient } from '@jabita/core/api/recipients';
import { formatCubanPhone } from '@jabita/core/phone';
import { localityOf } from '@jabita/core/provinces';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { IconTile } from '../../../components/ui/IconTile';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { space } from '../../../theme/tokens';

interface Props {
  recipient: Recipient;
  onEdit(): void;
  onDelete(): void;
}

export function RecipientCard({ recipient, onEdit, onDelete }: Props): ReactNode {
  const { t } = useWording();
  const { fullName: name, street, phone, isDefault } = recipient;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap="md" style={styles.address}>
        <IconTile icon="home" />
        <View style={layout.fill}>
          <Row wrap spread gap="xs">
            <Text variant="strong" style={layout.shrink}>
              {name}
            </Text>
            {isDefault && <Pill icon="star" label={t('recipients.default')} />}
          </Row>
          <Text variant="small" color="textSoft" numberOfLines={3}>
            {street}
          </Text>
          <Text variant="small" color="textSoft">
            {localityOf(recipient)}
          </Text>
          <Text variant="small" color="textSoft">
            {formatCubanPhone(phone)}
          </Text>
        </View>
      </Row>
      <Divider />
      <Row wrap>
        <Button
          kind="quiet"
          icon="create-outline"
          label={t('recipients.edit')}
          aria-label={t('recipients.editNamed', { name })}
          onPress={onEdit}
          style={styles.action}
        />
        <Button
          kind="quiet"
          icon="trash-outline"
          label={t('common.delete')}
          aria-label={t('recipients.deleteNamed', { name })}
          onPress={onDelete}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
  address: { alignItems: 'flex-start', paddingBottom: space.sm },
  action: { flexGrow: 1 },
});
