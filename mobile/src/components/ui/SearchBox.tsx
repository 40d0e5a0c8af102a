import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { Field } from './Field';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox(props: Props): ReactNode {
  const { t } = useWording();
  const clear = (
    <IconButton
      icon="close-circle"
      color="textMuted"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Field
      {...props}
      hideLabel
      icon="search"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      trailing={props.value !== '' && clear}
    />
  );
}
