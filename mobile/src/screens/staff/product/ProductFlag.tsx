import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ToggleRow } from '../../../components/ui/ToggleRow';
import { useWording } from '../../../i18n/wording';
import type { ProductForm } from './use-product-form';

export type Flag = 'active' | 'isCombo' | 'keepCold';

interface Props extends Pick<ProductForm, 'control'> {
  name: Flag;
  detail?: string;
}

export function ProductFlag({ control, name, detail }: Props): ReactNode {
  const { t } = useWording();
  const { value, onChange } = useController({ control, name }).field;
  const label = t(`staffCatalog.editor.${name}`);
  return <ToggleRow label={label} detail={detail} value={value} onChange={onChange} />;
}
