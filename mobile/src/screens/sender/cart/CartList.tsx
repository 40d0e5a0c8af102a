import type { CartLine } from '@jabita/core/api/cart';
import type { ReactNode } from 'react';
import { CartTotals } from '../../../components/cart/CartTotals';
import { Column } from '../../../components/ui/Column';
import { SecondTapShield } from '../../../components/ui/SecondTapShield';
import { SwipeList } from '../../../components/ui/SwipeList';
import { qtySet } from '../../../store/edits';
import { useAppDispatch } from '../../../store/store';
import { CartLineCard } from './CartLineCard';
import { PointsToggle } from './PointsToggle';

export function CartList({ lines }: { lines: CartLine[] }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <>
      <SwipeList
        items={lines}
        keyOf={(line) => line.product.id}
        renderItem={(line) => <CartLineCard {...line} />}
        onDelete={({ product }) => dispatch(qtySet({ product, qty: 0 }))}
        footer={
          <Column gap="md">
            <PointsToggle />
            <CartTotals />
          </Column>
        }
      />
      <SecondTapShield key={lines.length} />
    </>
  );
}
