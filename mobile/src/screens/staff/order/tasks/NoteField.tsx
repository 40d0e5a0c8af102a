import { LIMITS } from '@jabita/core/limits';
import type { ReactNode } from 'react';
import { Field } from '../../../../components/ui/Field';
import { useWording } from '../../../../i18n/wording';
import type { TaskProps } from './task';

interface Props extends Pick<TaskProps, 'draft' | 'onDraft'> {
  label?: string;
  error?: string;
}

export function NoteField({ label, error, draft, onDraft }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Field
      multiline
      label={label ?? t('common.optional', { label: t('staffOrders.note.label') })}
      hint={t('staffOrders.note.hint')}
      error={error}
      maxLength={LIMITS.noteChars}
      value={draft.text}
      onChangeText={(text) => onDraft({ text })}
    />
  );
}
