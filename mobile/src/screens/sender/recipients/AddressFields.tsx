import { MUNICIPALITIES } from '@jabita/core/municipalities';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormPicker } from '../../../components/forms/FormPicker';
import { FormText } from '../../../components/forms/FormText';
import { PROVINCE_OPTIONS } from '../../../components/forms/options';
import { Card } from '../../../components/ui/Card';
import { useWording } from '../../../i18n/wording';
import type { RecipientFields } from './use-recipient-form';

export function AddressFields({
  form: { control, setValue },
}: {
  form: RecipientFields;
}): ReactNode {
  const { t } = useWording();
  const provinceId = useWatch({ control, name: 'provinceId' });
  return (
    <Card title={t('recipients.where')}>
      <FormPicker
        control={control}
        name="provinceId"
        label={t('common.province')}
        options={PROVINCE_OPTIONS}
        onChanged={() => setValue('municipality', '', { shouldDirty: true })}
      />
      <FormPicker
        control={control}
        name="municipality"
        label={t('recipients.municipality')}
        options={MUNICIPALITIES[provinceId].map((name) => ({ value: name, label: name }))}
      />
      <FormText
        control={control}
        name="street"
        label={t('recipients.street')}
        hint={t('recipients.streetHint')}
        autoComplete="off"
        autoCorrect={false}
        multiline
      />
      <FormText
        control={control}
        name="references"
        label={t('common.optional', { label: t('recipients.references') })}
        hint={t('recipients.referencesHint')}
        multiline
      />
    </Card>
  );
}
