import type { Category } from '@jabita/core/api/catalog';
import type { ReactNode } from 'react';
import { FormPicker } from '../../../components/forms/FormPicker';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Row } from '../../../components/ui/Row';
import { useWording } from '../../../i18n/wording';
import { ProductFlag } from './ProductFlag';
import { ProductText } from './ProductText';
import type { ProductForm } from './use-product-form';

interface Props extends Pick<ProductForm, 'control'> {
  categories: Category[];
}

export function BasicsCard({ control, categories }: Props): ReactNode {
  const { t, nameOf } = useWording();
  const price = { control, width: 'short', inputMode: 'decimal' } as const;
  const code = { control, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <Card>
      <ProductFlag control={control} name="active" detail={t('staffCatalog.editor.activeDetail')} />
      <Divider />
      <Row wrap gap="md">
        <ProductText control={control} name="nameEs" />
        <ProductText control={control} name="nameEn" />
        <ProductText {...price} name="priceEurCents" />
        <ProductText {...price} name="priceUsdCents" />
        <ProductText {...code} name="unit" placeholder="5 lb" />
        <ProductText {...code} name="sku" placeholder="arroz-blanco-5lb" />
      </Row>
      <FormPicker
        control={control}
        name="categoryId"
        label={t('staffCatalog.editor.categoryId')}
        options={categories.map((category) => ({ value: category.id, label: nameOf(category) }))}
      />
    </Card>
  );
}
