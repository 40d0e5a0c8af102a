import type { FieldErrors } from '@jabita/core/errors';
import { fieldErrorsOf, type Issue } from '@jabita/core/field-errors';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
  set,
} from 'react-hook-form';
import { useWording } from '../i18n/wording';

export interface Schema<Parsed> {
  safeParse(
    input: unknown,
  ): { success: true; data: Parsed } | { success: false; error: { issues: Issue[] } };
}

export type SchemaForm<Typed extends FieldValues, Parsed> = UseFormReturn<
  Typed,
  unknown,
  Parsed
> & {
  /** Puts the server's word on each field under that field. */
  showFieldErrors(errors?: FieldErrors): void;
};

/** A form that is checked by the API's own schema, with its errors in the reader's language. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: Schema<Parsed>,
  defaultValues: Typed,
): SchemaForm<Typed, Parsed> {
  const { fieldText } = useWording();

  const resolver: Resolver<Typed, unknown, Parsed> = (typed) => {
    const parsed = schema.safeParse(typed);
    if (parsed.success) return { values: parsed.data, errors: {} };
    const errors = {};
    for (const [path, error] of Object.entries(fieldErrorsOf(parsed.error.issues))) {
      set(errors, path, { type: error.code, message: fieldText(error) });
    }
    return { values: {}, errors };
  };

  const form = useForm({ defaultValues: defaultValues as DefaultValues<Typed>, resolver });
  // A second tap can come before the render that disables the button.
  const isSubmitting = useRef(false);
  return {
    ...form,
    handleSubmit: (onValid, onInvalid) => () => {
      if (isSubmitting.current) return Promise.resolve(undefined);
      isSubmitting.current = true;
      const submit = form.handleSubmit(onValid, onInvalid);
      return submit().finally(() => (isSubmitting.current = false));
    },
    showFieldErrors(errors = {}) {
      for (const [path, error] of Object.entries(errors)) {
        form.setError(path as Path<Typed>, { message: fieldText(error) }, { shouldFocus: true });
      }
    },
  };
}
