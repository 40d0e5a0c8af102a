import type { ReactNode } from 'react';
import { FormText } from '../../../components/forms/FormText';
import { Card } from '../../../components/ui/Card';
import { useWording } from '../../../i18n/wording';
import type { RecipientFields } from './use-recipient-form';

export function PersonFields({
  form: { control, setFocus },
}: {
  form: RecipientFields;
}): ReactNode {
  const { t } = useWording();
  // Autofill would offer the sender's own name and phone.
  return (
    <Card title={t('recipients.who')}>
      <FormText
        control={control}
        name="fullName"
        label={t('recipients.fullName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormText
        control={control}
        name="phone"
        label={t('recipients.phone')}
        hint={t('recipients.phoneHint')}
        inputMode="tel"
        autoComplete="off"
      />
    </Card>
  );
}
