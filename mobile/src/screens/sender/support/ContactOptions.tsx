import { useState, type ComponentProps, type ReactNode } from 'react';
import { FormPage } from '../../../components/forms/FormPage';
import { Skeleton } from '../../../components/states/Skeleton';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { useWording } from '../../../i18n/wording';
import { useCatalogQuery } from '../../../store/catalog-api';
import { ChatButton } from './ChatButton';
import { MailForm } from './MailForm';
import { SupportIntro } from './SupportIntro';

export function ContactOptions({
  orderNumber,
  onSent,
}: ComponentProps<typeof MailForm>): ReactNode {
  const { t } = useWording();
  const { data: catalog, error } = useCatalogQuery();
  const phone = catalog?.config.supportWhatsapp ?? null;
  const [hasChatFailed, setHasChatFailed] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);

  // Once open the form stays, with its text, even if the shop's number arrives late.
  if (!isFormOpen && (hasChatFailed || (!phone && (catalog ?? error)))) setIsFormOpen(true);
  if (!isFormOpen && !phone) return <Skeleton />;

  return (
    <FormPage>
      <Card>
        <SupportIntro orderNumber={orderNumber} />
        {phone !== null && (
          <ChatButton
            phone={phone}
            orderNumber={orderNumber}
            onTried={(hasOpened) => setHasChatFailed(!hasOpened)}
          />
        )}
        {hasChatFailed && <Notice text={t('support.chatFailed')} />}
        {!isFormOpen && (
          <Button
            kind="secondary"
            icon="mail-outline"
            label={t('support.preferMail')}
            onPress={() => setIsFormOpen(true)}
          />
        )}
      </Card>
      {isFormOpen && <MailForm orderNumber={orderNumber} onSent={onSent} />}
    </FormPage>
  );
}
