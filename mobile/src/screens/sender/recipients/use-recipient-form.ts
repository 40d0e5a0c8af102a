import { newRecipient, type NewRecipient, type Recipient } from '@jabita/core/api/recipients';
import { formatCubanPhone } from '@jabita/core/phone';
import type { ProvinceId } from '@jabita/core/provinces';
import { useEffect } from 'react';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useSchemaForm, type SchemaForm } from '../../../hooks/use-schema-form';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { asFailure } from '../../../store/api';
import { selectProvinceId } from '../../../store/catalog';
import { recipientSaved } from '../../../store/recipient-changes';
import { useSaveRecipientMutation } from '../../../store/recipients-api';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import type { Query } from '../../../types/query';

export type RecipientFields = SchemaForm<NewRecipient, NewRecipient>;

interface RecipientDraft {
  form: RecipientFields;
  hasUnsaved: boolean;
  isSaving: boolean;
  error: Query['error'];
  save(): void;
}

function startingValues(provinceId: ProvinceId, recipient?: Recipient): NewRecipient {
  return {
    fullName: '',
    provinceId,
    municipality: '',
    street: '',
    isDefault: false,
    ...recipient,
    phone: formatCubanPhone(recipient?.phone ?? ''),
    references: recipient?.references ?? '',
    altName: recipient?.altName ?? '',
    altPhone: recipient?.altPhone ?? '',
  };
}

/** Edits the given recipient or adds one, and goes back once that is saved. */
export function useRecipientForm(recipient?: Recipient): RecipientDraft {
  const { t } = useWording();
  const { say } = useToast();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const shoppedProvince = useAppSelector(selectProvinceId);
  const form = useSchemaForm(newRecipient, startingValues(shoppedProvince, recipient));
  const [saveRecipient, { error, isSuccess }] = useSaveRecipientMutation();
  const { isDirty, isSubmitting } = form.formState;
  const isSaved = isSuccess && !isSubmitting;

  // Only after a render, which lifts the guard on unsaved text.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function send(values: NewRecipient): Promise<void> {
    const answer = await saveRecipient({ values, id: recipient?.id, isRetry: error !== undefined });
    if (answer.error) return form.showFieldErrors(asFailure(answer.error).details?.fields);
    dispatch(recipientSaved(answer.data, recipient));
    say(t('recipients.saved'));
  }

  return {
    form,
    hasUnsaved: isDirty && !isSuccess,
    isSaving: isSubmitting || isSuccess,
    error,
    save: () => void form.handleSubmit(send)(),
  };
}
