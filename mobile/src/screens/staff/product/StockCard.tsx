import { PROVINCE_IDS } from '@jabita/core/provinces';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Divider } from '../../../components/ui/Divider';
import { Field } from '../../../components/ui/Field';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { ProvinceStock } from './ProvinceStock';
import { StockRow } from './StockRow';
import { byProvince, type TypedLevel } from './typed-product';
import type { ProductForm } from './use-product-form';

export function StockCard({ form }: { form: ProductForm }): ReactNode {
  const { t } = useWording();
  const stock = useWatch({ control: form.control, name: 'stock' });
  const stocked = Object.values(stock).filter(({ inStock }) => inStock);
  const [limit = '', ...otherLimits] = new Set(stocked.map(({ maxPerOrder }) => maxPerOrder));

  function setAll(level: Partial<TypedLevel>): void {
    const levels = byProvince((id) => ({ ...stock[id], ...level }));
    form.setValue('stock', levels, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  return (
    <Card title={t('staffCatalog.editor.stock')}>
      <Text variant="small" color="textMuted">
        {t('staffCatalog.editor.stockDetail')}
      </Text>
      <StockRow
        place={t('common.allProvinces')}
        inStock={stocked.length === PROVINCE_IDS.length}
        hasLimit={stocked.length > 0}
        onToggle={(inStock) => setAll({ inStock })}
      >
        {(field) => (
          <Field
            {...field}
            value={otherLimits.length > 0 ? '' : limit}
            onChangeText={(maxPerOrder) => setAll({ maxPerOrder })}
          />
        )}
      </StockRow>
      <Divider />
      <Column gap="xs">
        {PROVINCE_IDS.map((id) => (
          <ProvinceStock key={id} control={form.control} id={id} />
        ))}
      </Column>
    </Card>
  );
}
