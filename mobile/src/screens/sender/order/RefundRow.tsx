import type { Refund } from '@jabita/core/api/refunds';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../../components/ui/IconTile';
import { Row } from '../../../components/ui/Row';
import { TitleAndDetail } from '../../../components/ui/TitleAndDetail';
import { useWording } from '../../../i18n/wording';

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
      <TitleAndDetail
        title={t(`tracking.givenBack.reason.${reason}`, { amount: money(amountCents, currency) })}
        detail={t(`tracking.givenBack.state.${state}`, { day: sentAt ? day(sentAt) : '' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
