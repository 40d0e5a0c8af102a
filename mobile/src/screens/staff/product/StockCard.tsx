import { PROVINCE_IDS } from '@jabita/core/provinces';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Field } from '../../../components/ui/Field';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { space } from '../../../theme/tokens';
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
      <View style={styles.provinces}>
        {PROVINCE_IDS.map((id) => (
          <View key={id} style={styles.province}>
            <ProvinceStock control={form.control} id={id} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  provinces: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, columnGap: space.xxl },
  province: { flexGrow: 1, flexShrink: 1, flexBasis: 264 },
});
