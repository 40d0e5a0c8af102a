import type { NewProduct, StaffProduct } from '@jabita/core/api/staff-catalog';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useSchemaForm, type SchemaForm } from '../../../hooks/use-schema-form';
import { useWording } from '../../../i18n/wording';
import { useSaveProductMutation } from '../../../store/staff-catalog-api';
import { keepEdits, onlyEdited } from './edits';
import { productSchema } from './product-schema';
import { BLANK_PRODUCT, typedProduct, type TypedProduct } from './typed-product';

export type ProductForm = SchemaForm<TypedProduct, NewProduct>;

interface Editing {
  form: ProductForm;
  /** Throws a failure. */
  saveFields(parsed: NewProduct): Promise<StaffProduct>;
}

const QUIETLY = { keepErrors: true, keepIsSubmitted: true, keepFieldsRef: true };

/** The form follows the server's product, except in the fields that are being edited. */
export function useProductForm(product?: StaffProduct): Editing {
  const { language } = useWording();
  const form = useSchemaForm(productSchema, BLANK_PRODUCT);
  const [saveProduct] = useSaveProductMutation();
  const shown = useRef(BLANK_PRODUCT);

  function follow(newer: StaffProduct, older: TypedProduct): void {
    shown.current = typedProduct(newer, language);
    const typed = keepEdits(form.getValues(), older, shown.current);
    form.reset(shown.current, QUIETLY);
    form.reset(typed, { ...QUIETLY, keepDefaultValues: true });
  }

  const onFetched = useEffectEvent((fetched: StaffProduct) => follow(fetched, shown.current));
  useLayoutEffect(() => product && onFetched(product), [product]);

  async function saveFields(parsed: NewProduct): Promise<StaffProduct> {
    const sent = structuredClone(form.getValues());
    const body = product ? { id: product.id, ...onlyEdited(parsed, sent, shown.current) } : parsed;
    const saved = await saveProduct(body).unwrap();
    follow(saved, sent);
    return saved;
  }

  return { form, saveFields };
}
