import type { StaffProduct } from '@jabita/core/api/staff-catalog';
import type { ReactNode } from 'react';
import { PickerField } from '../../../components/ui/PickerField';
import { useWording } from '../../../i18n/wording';
import { useCategoriesQuery } from '../../../store/staff-catalog-api';
import { inView, VIEWS } from './use-found-products';

interface Props {
  products: StaffProduct[];
  view: string;
  onChange(view: string): void;
}

export function ViewPicker({ products, view, onChange }: Props): ReactNode {
  const { t, nameOf } = useWording();
  const { data: categories = [] } = useCategoriesQuery();
  const options = [
    ...VIEWS.map((value) => ({ value, name: t(`staffCatalog.views.${value}`) })),
    ...categories.map((category) => ({ value: category.id, name: nameOf(category) })),
  ].map(({ value, name }) => ({ value, label: `${name} (${inView(products, value).length})` }));

  return (
    <PickerField
      hideLabel
      label={t('staffCatalog.show')}
      options={options}
      value={view}
      onChange={onChange}
    />
  );
}
