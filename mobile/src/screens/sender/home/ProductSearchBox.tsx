import { memo, startTransition, useState, type ReactNode } from 'react';
import { SearchBox } from '../../../components/ui/SearchBox';
import { useWording } from '../../../i18n/wording';

interface Props {
  onSearch(typed: string): void;
}

/** Keeps its own text, so that a letter shows without waiting for the results. */
export const ProductSearchBox = memo(function ProductSearchBox({ onSearch }: Props): ReactNode {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  return (
    <SearchBox
      label={t('shop.search.label')}
      placeholder={t('shop.search.placeholder')}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        startTransition(() => onSearch(text.trim()));
      }}
    />
  );
});
