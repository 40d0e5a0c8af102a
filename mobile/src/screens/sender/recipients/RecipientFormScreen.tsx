import type { ReactNode } from 'react';
import { Pending } from '../../../components/states/Pending';
import { Signpost } from '../../../components/states/Signpost';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { useRecipientsQuery } from '../../../store/recipients-api';
import type { ScreenProps } from '../../../types/routes';
import { RecipientForm } from './RecipientForm';

export function RecipientFormScreen({
  route,
  navigation,
}: ScreenProps<'RecipientForm'>): ReactNode {
  const { t } = useWording();
  const query = useRecipientsQuery();
  const recipientId = route.params?.recipientId;
  const recipient = query.data?.find(({ id }) => id === recipientId);

  if (!recipientId) return <RecipientForm isFirst={query.data?.length === 0} />;
  if (recipient) return <RecipientForm key={recipientId} recipient={recipient} />;
  return (
    <Screen>
      <TopBar title={t('recipients.editTitle')} />
      {query.isSuccess && !query.isFetching ? (
        <Signpost
          icon="home-outline"
          title={t('recipients.gone')}
          action={{ label: t('screens.Recipients'), onPress: () => navigation.popTo('Recipients') }}
        />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
