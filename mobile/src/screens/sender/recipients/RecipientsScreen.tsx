import type { Recipient } from '@jabita/core/api/recipients';
import { useState, type ReactNode } from 'react';
import { Loaded } from '../../../components/states/Loaded';
import { Signpost } from '../../../components/states/Signpost';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { SwipeList } from '../../../components/ui/SwipeList';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { useRecipientsQuery } from '../../../store/recipients-api';
import type { ScreenProps } from '../../../types/routes';
import { RecipientCard } from './RecipientCard';
import { RemovalDialog } from './RemovalDialog';

export function RecipientsScreen({ navigation }: ScreenProps<'Recipients'>): ReactNode {
  const { t } = useWording();
  const query = useRecipientsQuery();
  // The recipient outlasts the question, so that the dialog keeps its title while it fades.
  const [removal, setRemoval] = useState<{ recipient: Recipient; visible: boolean }>();
  const askToRemove = (recipient: Recipient): void => setRemoval({ recipient, visible: true });
  const add: ButtonProps = {
    icon: 'add',
    label: t('recipients.add'),
    onPress: () => navigation.navigate('RecipientForm'),
  };

  const renderCard = (recipient: Recipient): ReactNode => (
    <RecipientCard
      recipient={recipient}
      onEdit={() => navigation.navigate('RecipientForm', { recipientId: recipient.id })}
      onDelete={() => askToRemove(recipient)}
    />
  );

  return (
    <Screen footer={Boolean(query.data?.length) && <Button {...add} />}>
      <TopBar title={t('screens.Recipients')} />
      <Loaded query={query}>
        {(recipients) =>
          recipients.length === 0 ? (
            <Signpost
              icon="home-outline"
              title={t('recipients.emptyTitle')}
              message={t('recipients.emptyMessage')}
              action={add}
            />
          ) : (
            <SwipeList
              items={recipients}
              keyOf={({ id }) => id}
              renderItem={renderCard}
              onDelete={askToRemove}
            />
          )
        }
      </Loaded>
      {removal && (
        <RemovalDialog {...removal} onClose={() => setRemoval({ ...removal, visible: false })} />
      )}
    </Screen>
  );
}
