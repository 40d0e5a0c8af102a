import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from '../ui/Field';
import { useFieldRef } from './use-field-ref';

interface Props<Typed extends FieldValues, Parsed> extends FieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
}

/** A `Field` that belongs to a form from `useSchemaForm`. */
export function FormText<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Props<Typed, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={useFieldRef(ref)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
