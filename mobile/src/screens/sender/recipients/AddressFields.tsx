import { MUNICIPALITIES } from '@jabita/core/municipalities';
import { PROVINCE_IDS, PROVINCE_NAMES } from '@jabita/core/provinces';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormPicker } from '../../../components/forms/FormPicker';
import { FormText } from '../../../components/forms/FormText';
import { Card } from '../../../components/ui/Card';
import { useWording } from '../../../i18n/wording';
import type { RecipientFields } from './use-recipient-form';

const PROVINCES = PROVINCE_IDS.map((id) => ({ value: id, label: PROVINCE_NAMES[id] }));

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
        options={PROVINCES}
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
