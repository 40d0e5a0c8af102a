import type { Profile } from '@jabita/core/api/accounts';
import type { ReactNode } from 'react';
import { BackButton } from '../../../components/ui/BackButton';
import { Hero } from '../../../components/ui/Hero';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';

export function BalanceHero({
  profile: { pointsBalance, currency },
}: {
  profile: Profile;
}): ReactNode {
  const { t, money } = useWording();
  // Taking back points that were already spent leaves a balance below zero.
  const spendable = Math.max(0, pointsBalance);
  return (
    <Hero>
      <Row>
        <BackButton color="onFill" />
        <Text variant="heading" color="onFill" role="heading" style={layout.fill}>
          {t('screens.Rewards')}
        </Text>
      </Row>
      <Row>
        <Icon name="star" size="xl" color="accent" />
        <Text variant="figure" color="onFill" style={layout.fill}>
          {pointsBalance}
        </Text>
      </Row>
      <Text color="onFill">
        {t('rewards.worth', { count: spendable, amount: money(spendable, currency) })}
      </Text>
    </Hero>
  );
}
