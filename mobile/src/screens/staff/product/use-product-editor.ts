import type { NewProduct, StaffProduct } from '@jabita/core/api/staff-catalog';
import { useState } from 'react';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { asFailure } from '../../../store/api';
import type { Failure } from '../../../types/failure';
import type { Query } from '../../../types/query';
import { useFreshProduct } from './use-fresh-product';
import { usePictures, type Pictures } from './use-pictures';
import { useProductForm, type ProductForm } from './use-product-form';

interface Saving {
  busy?: boolean;
  problem?: string;
  /** Set once the fields and the pictures are all saved. */
  savedId?: string;
}

interface Editor extends Saving {
  /** None until a new product is created. */
  query?: Query<StaffProduct>;
  form: ProductForm;
  pictures: Pictures;
  hasUnsaved: boolean;
  submit(): void;
}

export function useProductEditor(productId?: string): Editor {
  const { t, failureText } = useWording();
  const { say } = useToast();
  // A new product gets its id before its pictures go up, so a second try does not create another.
  const [id, setId] = useState(productId);
  const [saving, setSaving] = useState<Saving>({});
  const query = useFreshProduct(id);
  const { form, saveFields } = useProductForm(query.currentData);
  const pictures = usePictures(query.currentData);

  function explain(failure: Failure): string {
    const message = failureText(failure);
    form.showFieldErrors(failure.details?.fields);
    if (failure.code === 'sku_taken') form.setError('sku', { message }, { shouldFocus: true });
    return message;
  }

  async function save(parsed: NewProduct): Promise<void> {
    setSaving({ busy: true });
    let saved: StaffProduct | undefined;
    try {
      saved = await saveFields(parsed);
      setId(saved.id);
      await pictures.saveTo(saved);
      say(t('staffCatalog.editor.saved'));
      setSaving({ savedId: saved.id });
    } catch (error) {
      const cause = explain(asFailure(error as Failure));
      setSaving({ problem: saved ? `${t('staffCatalog.editor.picturesLeft')} ${cause}` : cause });
    }
  }

  return {
    ...saving,
    query: id ? query : undefined,
    form,
    pictures,
    hasUnsaved: form.formState.isDirty || pictures.hasUnsaved,
    submit: () => void form.handleSubmit(save)(),
  };
}
