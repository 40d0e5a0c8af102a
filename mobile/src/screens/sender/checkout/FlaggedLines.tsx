import type { ReactNode } from 'react';
import { LineProblemNotice } from '../../../components/catalog/LineProblemNotice';
import { selectFlaggedLines } from '../../../store/cart';
import { useAppSelector } from '../../../store/store';

export function FlaggedLines(): ReactNode {
  return useAppSelector(selectFlaggedLines).map((line) => (
    <LineProblemNotice key={line.product.id} line={line} />
  ));
}
