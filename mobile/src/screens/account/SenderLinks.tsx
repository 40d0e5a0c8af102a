import type { ReactNode } from 'react';
import { LinkCard } from '../../components/ui/LinkCard';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useWording } from '../../i18n/wording';
import { useRecipientsQuery } from '../../store/recipients-api';

export function SenderLinks({ points }: { points: number }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { data: recipients = [] } = useRecipientsQuery();
  return (
    <>
      <LinkCard
        icon="home"
        title={t('screens.Recipients')}
        detail={t('account.recipients', { count: recipients.length })}
        onPress={() => navigation.navigate('Recipients')}
      />
      <LinkCard
        icon="star"
        tone="warning"
        title={t('screens.Rewards')}
        detail={t('account.rewards', { count: points })}
        onPress={() => navigation.navigate('Rewards')}
      />
    </>
  );
}
