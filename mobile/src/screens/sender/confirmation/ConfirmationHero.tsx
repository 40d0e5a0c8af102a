import { isUnpaid, type OrderStatus } from '@jabita/core/order-status';
import type { ReactNode } from 'react';
import { BackButton } from '../../../components/ui/BackButton';
import { Hero } from '../../../components/ui/Hero';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';

const ICONS = {
  unpaid: 'time-outline',
  paid: 'checkmark-circle',
  cancelled: 'close-circle-outline',
} satisfies Record<string, IconName>;

function outcomeOf(status: OrderStatus): keyof typeof ICONS {
  if (status === 'cancelled') return status;
  return isUnpaid(status) ? 'unpaid' : 'paid';
}

export function ConfirmationHero({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useWording();
  const outcome = outcomeOf(status);
  return (
    <Hero>
      <Row>
        <BackButton color="onFill" />
        <Text variant="heading" color="onFill">
          {t('screens.Confirmation')}
        </Text>
      </Row>
      <Row>
        <Icon name={ICONS[outcome]} size="xl" color="onFill" />
        <Text variant="title" color="onFill" role="heading" aria-live="polite" style={layout.fill}>
          {t(`payment.confirmation.${outcome}`)}
        </Text>
      </Row>
    </Hero>
  );
}
