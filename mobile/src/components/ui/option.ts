import type { IconName } from './Icon';
import type { TappableProps } from './Tappable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** What makes a `Tappable` one radio button of a group. */
export function asRadio<Value>(
  option: Option<Value>,
  isSelected: boolean,
  onChoose: (value: Value) => void,
): TappableProps {
  return {
    role: 'radio',
    'aria-checked': isSelected,
    disabled: option.disabled,
    onPress: () => onChoose(option.value),
  };
}
