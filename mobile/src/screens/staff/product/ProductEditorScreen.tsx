import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../types/routes';
import { ProductEditor } from './ProductEditor';

export function ProductEditorScreen({
  route,
  navigation,
}: ScreenProps<'ProductEditor'>): ReactNode {
  const productId = route.params?.productId;
  return (
    <ProductEditor
      key={productId}
      productId={productId}
      onSaved={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
    />
  );
}
