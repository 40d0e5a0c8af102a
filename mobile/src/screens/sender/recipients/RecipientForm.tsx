import type { Recipient } from '@jabita/core/api/recipients';
import type { ReactNode } from 'react';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FailureNotice } from '../../../components/forms/FailureNotice';
import { FormPage } from '../../../components/forms/FormPage';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { AddressFields } from './AddressFields';
import { DefaultToggle } from './DefaultToggle';
import { PersonFields } from './PersonFields';
import { SecondContactFields } from './SecondContactFields';
import { useRecipientForm } from './use-recipient-form';

interface Props {
  recipient?: Recipient;
  isFirst?: boolean;
}

export function RecipientForm({ recipient, isFirst }: Props): ReactNode {
  const { t } = useWording();
  const { form, hasUnsaved, isSaving, error, save } = useRecipientForm(recipient);
  const footer = (
    <>
      <FailureNotice error={error} />
      <Button label={t('common.save')} busy={isSaving} onPress={save} />
    </>
  );

  return (
    <Screen footer={footer}>
      <TopBar title={t(recipient ? 'recipients.editTitle' : 'recipients.newTitle')} />
      <FormPage>
        <PersonFields form={form} />
        <AddressFields form={form} />
        <SecondContactFields form={form} />
        {isFirst || recipient?.isDefault ? (
          <Notice
            tone="info"
            icon="star"
            text={t(isFirst ? 'recipients.firstIsDefault' : 'recipients.staysDefault')}
          />
        ) : (
          <DefaultToggle form={form} />
        )}
      </FormPage>
      <DiscardGuard hasUnsaved={hasUnsaved} />
    </Screen>
  );
}
