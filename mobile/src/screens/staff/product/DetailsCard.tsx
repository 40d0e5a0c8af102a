import type { ReactNode } from 'react';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { useWording } from '../../../i18n/wording';
import { ProductFlag } from './ProductFlag';
import { ProductText } from './ProductText';
import type { ProductForm } from './use-product-form';

export function DetailsCard({ control }: Pick<ProductForm, 'control'>): ReactNode {
  const { t } = useWording();
  return (
    <Card title={t('staffCatalog.editor.details')}>
      <Row wrap gap="md">
        <ProductText control={control} name="descriptionEs" multiline numberOfLines={6} />
        <ProductText control={control} name="descriptionEn" multiline numberOfLines={6} />
        <ProductText
          control={control}
          name="keywords"
          width="full"
          multiline
          autoCapitalize="none"
          hint={t('staffCatalog.editor.keywordsHint')}
        />
      </Row>
      <ProductFlag control={control} name="isCombo" />
      <ProductFlag control={control} name="keepCold" />
    </Card>
  );
}
