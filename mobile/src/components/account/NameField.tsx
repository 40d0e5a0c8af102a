import { LIMITS } from '@jabita/core/limits';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { Field, type FieldProps } from '../ui/Field';

export function NameField(field: Omit<FieldProps, 'label'>): ReactNode {
  const { t } = useWording();
  return (
    <Field
      label={t('account.name')}
      maxLength={LIMITS.nameChars}
      autoCapitalize="words"
      autoComplete="name"
      enterKeyHint="done"
      {...field}
    />
  );
}
