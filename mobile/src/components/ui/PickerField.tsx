import { useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, type View } from 'react-native';
import { useWording } from '../../i18n/wording';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { Icon } from './Icon';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> extends FieldWords {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  ref?: Ref<View>;
}

export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ref,
  ...words
}: Props<Value>): ReactNode {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? t('common.choose');

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame {...words}>
      <Tappable
        ref={ref}
        aria-label={`${words.label}: ${shown}`}
        onPress={open}
        style={styles.picker}
      >
        <Text color={chosen ? 'text' : 'textMuted'} style={layout.fill}>
          {shown}
        </Text>
        <Icon name="chevron-down" />
      </Tappable>
      <OptionSheet
        title={words.label}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
  },
});
