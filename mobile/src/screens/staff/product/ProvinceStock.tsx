import { PROVINCE_NAMES, type ProvinceId } from '@jabita/core/provinces';
import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormText } from '../../../components/forms/FormText';
import { StockRow } from './StockRow';
import type { ProductForm } from './use-product-form';

interface Props extends Pick<ProductForm, 'control'> {
  id: ProvinceId;
}

export const ProvinceStock = memo(function ProvinceStock({ control, id }: Props): ReactNode {
  const { value, onChange } = useController({ control, name: `stock.${id}.inStock` }).field;
  return (
    <StockRow place={PROVINCE_NAMES[id]} inStock={value} hasLimit={value} onToggle={onChange}>
      {(field) => <FormText {...field} control={control} name={`stock.${id}.maxPerOrder`} />}
    </StockRow>
  );
});
