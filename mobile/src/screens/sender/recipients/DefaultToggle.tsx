import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../../components/ui/Card';
import { ToggleRow } from '../../../components/ui/ToggleRow';
import { useWording } from '../../../i18n/wording';
import type { RecipientFields } from './use-recipient-form';

export function DefaultToggle({ form: { control } }: { form: RecipientFields }): ReactNode {
  const { t } = useWording();
  const { value = false, onChange } = useController({ control, name: 'isDefault' }).field;
  return (
    <Card>
      <ToggleRow
        label={t('recipients.makeDefault')}
        detail={t('recipients.makeDefaultDetail')}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
