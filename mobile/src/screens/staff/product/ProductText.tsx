import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormText } from '../../../components/forms/FormText';
import type { FieldProps } from '../../../components/ui/Field';
import { useWording } from '../../../i18n/wording';
import type { Flag } from './ProductFlag';
import type { TypedProduct } from './typed-product';
import type { ProductForm } from './use-product-form';

interface Props extends Omit<FieldProps, 'label'>, Pick<ProductForm, 'control'> {
  name: Exclude<keyof TypedProduct, Flag | 'stock'>;
  /** The least room that it takes in a wrapping row. */
  width?: 'short' | 'long' | 'full';
}

export function ProductText({ width = 'long', ...field }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View style={[styles.cell, styles[width]]}>
      <FormText {...field} label={t(`staffCatalog.editor.${field.name}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start' },
  short: { flexBasis: '40%' },
  long: { flexBasis: '40%', minWidth: 240 },
  full: { flexBasis: '100%' },
});
