import { isUnderWay, isUnpaid } from '@jabita/core/order-status';
import type { ReactNode } from 'react';
import { selectOrders } from '../../store/orders';
import { useAppSelector } from '../../store/store';
import { Column } from '../ui/Column';
import { LastOrderCard } from './LastOrderCard';
import { OpenOrderCard } from './OpenOrderCard';

// More would push the shop itself off the screen. The rest are in Orders.
const MOST_OPEN_CARDS = 2;

/** The orders that need paying or are under way, and the last delivered one to place again. */
export function HomeOrderCards(): ReactNode {
  const orders = useAppSelector(selectOrders);
  const open = [
    ...orders.filter(({ status }) => isUnpaid(status)).slice(0, 1),
    ...orders.filter(({ status }) => isUnderWay(status)).reverse(),
  ].slice(0, MOST_OPEN_CARDS);
  const last = orders.find(({ status }) => status === 'delivered');

  if (open.length === 0 && !last) return null;
  return (
    <Column gap="md">
      {open.map((order) => (
        <OpenOrderCard key={order.id} order={order} />
      ))}
      {last && <LastOrderCard order={last} />}
    </Column>
  );
}
