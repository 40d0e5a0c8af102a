import { isUnpaid, type OrderStatus } from '@jabita/core/order-status';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BackButton } from '../../../components/ui/BackButton';
import { Column } from '../../../components/ui/Column';
import { Hero } from '../../../components/ui/Hero';
import { IconTile } from '../../../components/ui/IconTile';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';

function outcomeOf(status: OrderStatus): 'unpaid' | 'paid' | 'cancelled' {
  if (status === 'cancelled') return status;
  return isUnpaid(status) ? 'unpaid' : 'paid';
}

export function ConfirmationHero({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useWording();
  const outcome = outcomeOf(status);
  const isPaid = outcome === 'paid';
  return (
    <Hero>
      <Row>
        <BackButton color="onFill" />
        <Text variant="heading" color="onFill">
          {t('screens.Confirmation')}
        </Text>
      </Row>
      <Column gap="md" style={isPaid && styles.celebration}>
        {isPaid && <IconTile large icon="checkmark" tone="success" />}
        <Text variant="title" color="onFill" centered={isPaid} role="heading" aria-live="polite">
          {t(`payment.confirmation.${outcome}`)}
        </Text>
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({ celebration: { alignItems: 'center' } });
