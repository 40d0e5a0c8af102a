import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { useWording } from '../../../i18n/wording';
import { SORTS, type Sort } from './sort-products';

interface Props {
  sort: Sort;
  onChange(sort: Sort): void;
}

export function SortButton({ sort, onChange }: Props): ReactNode {
  const { t } = useWording();
  const [isChoosing, setIsChoosing] = useState(false);
  const title = t('shop.sort.title');
  return (
    <>
      <Button
        kind="quiet"
        icon="swap-vertical"
        label={t(`shop.sort.short.${sort}`)}
        aria-label={`${title}: ${t(`shop.sort.long.${sort}`)}`}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        title={title}
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        options={SORTS.map((value) => ({ value, label: t(`shop.sort.long.${value}`) }))}
        value={sort}
        onChange={onChange}
      />
    </>
  );
}
