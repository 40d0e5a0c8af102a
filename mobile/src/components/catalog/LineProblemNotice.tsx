import type { CartLine } from '@jabita/core/api/cart';
import { lineProblem } from '@jabita/core/cart';
import { PROVINCE_NAMES } from '@jabita/core/provinces';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { selectProvinceId } from '../../store/catalog';
import { qtySet } from '../../store/edits';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { Notice } from '../ui/Notice';

/** Says why a line cannot go to the province being shopped, and mends it in one tap. */
export function LineProblemNotice({ line }: { line: CartLine }): ReactNode {
  const { t, nameOf } = useWording();
  const dispatch = useAppDispatch();
  const provinceId = useAppSelector(selectProvinceId);
  const problem = lineProblem(provinceId, line);
  if (!problem) return null;

  const { product } = line;
  const limit = problem.code === 'over_limit' ? problem.limit : 0;
  return (
    <Notice
      tone="danger"
      text={t(`shop.problems.${product.active ? problem.code : 'withdrawn'}`, {
        name: nameOf(product),
        province: PROVINCE_NAMES[provinceId],
        limit,
      })}
      action={{
        label: limit > 0 ? t('shop.lowerTo', { limit }) : t('shop.removeFromCart'),
        onPress: () => dispatch(qtySet({ product, qty: limit })),
      }}
    />
  );
}
