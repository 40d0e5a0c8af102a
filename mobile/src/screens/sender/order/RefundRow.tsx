import type { Refund } from '@jabita/core/api/refunds';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/ui/IconTile';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';

export function RefundRow({ refund }: { refund: Refund }): ReactNode {
  const { t, money, day } = useWording();
  const { amountCents, currency, reason, state, sentAt } = refund;

  return (
    <Row gap="md" style={styles.row}>
      {sentAt ? (
        <IconTile icon="checkmark-circle" tone="success" />
      ) : (
        <IconTile icon="time" tone="warning" />
      )}
      <View style={layout.fill}>
        <Text variant="strong">
          {t(`tracking.givenBack.reason.${reason}`, { amount: money(amountCents, currency) })}
        </Text>
        <Text variant="small" color="textMuted">
          {t(`tracking.givenBack.state.${state}`, { day: sentAt ? day(sentAt) : '' })}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
