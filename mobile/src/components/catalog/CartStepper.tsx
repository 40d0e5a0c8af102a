import type { CartLine } from '@jabita/core/api/cart';
import { LIMITS } from '@jabita/core/limits';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { qtySet } from '../../store/edits';
import { useAppDispatch } from '../../store/store';
import { Stepper } from '../ui/Stepper';

interface Props {
  line: CartLine;
  min?: number;
}

/** It runs past the province's limit, which `LineProblemNotice` then explains. */
export function CartStepper({ line: { product, qty }, min }: Props): ReactNode {
  const { nameOf } = useWording();
  const dispatch = useAppDispatch();
  return (
    <Stepper
      name={nameOf(product)}
      value={qty}
      min={min}
      max={LIMITS.lineQty}
      onChange={(value) => dispatch(qtySet({ product, qty: value }))}
    />
  );
}
