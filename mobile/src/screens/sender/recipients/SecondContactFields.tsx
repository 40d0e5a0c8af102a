import { useState, type ReactNode } from 'react';
import { FormText } from '../../../components/forms/FormText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useWording } from '../../../i18n/wording';
import type { RecipientFields } from './use-recipient-form';

export function SecondContactFields({ form }: { form: RecipientFields }): ReactNode {
  const { t } = useWording();
  const [isAdding, setIsAdding] = useState(false);
  const { altName, altPhone } = form.formState.defaultValues ?? {};

  if (!isAdding && !altName && !altPhone) {
    return (
      <Button
        kind="secondary"
        icon="person-add-outline"
        label={t('recipients.addSecond')}
        onPress={() => setIsAdding(true)}
      />
    );
  }
  return (
    <Card title={t('recipients.second')}>
      <FormText
        control={form.control}
        name="altName"
        label={t('common.optional', { label: t('recipients.altName') })}
        autoFocus={isAdding}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('altPhone')}
      />
      <FormText
        control={form.control}
        name="altPhone"
        label={t('common.optional', { label: t('recipients.altPhone') })}
        inputMode="tel"
        autoComplete="off"
      />
    </Card>
  );
}
