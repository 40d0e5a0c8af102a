import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { Option } from '../ui/option';
import { PickerField } from '../ui/PickerField';
import { useFieldRef } from './use-field-ref';

interface Props<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
  label: string;
  options: Option<string>[];
  /** Not called when the same option is chosen again. */
  onChanged?(): void;
}

/** A `PickerField` that belongs to a form from `useSchemaForm`. */
export function FormPicker<Typed extends FieldValues, Parsed>({
  control,
  name,
  onChanged,
  ...props
}: Props<Typed, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function choose(chosen: string): void {
    if (chosen === value) return;
    onChange(chosen);
    onChanged?.();
  }

  return (
    <PickerField
      {...props}
      ref={useFieldRef(ref)}
      value={value}
      onChange={choose}
      error={fieldState.error?.message}
    />
  );
}
