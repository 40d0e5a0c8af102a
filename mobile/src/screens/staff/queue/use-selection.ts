import type { Order } from '@jabita/core/api/orders';
import { useCallback, useState } from 'react';
import { useAndroidBack } from '../../../hooks/use-android-back';

export interface Selection {
  isOn: boolean;
  setIsOn(isOn: boolean): void;
  /** As each was when it was chosen, so that the server can refuse one that has moved since. */
  chosen: Order[];
  isChosen(order: Order): boolean;
  choose(orders: Order[]): void;
  toggle(order: Order): void;
}

/** Empties when the list is changed for another, so that nothing out of sight is acted on. */
export function useSelection(viewKey: string): Selection {
  const [isOn, setIsOn] = useState(false);
  const [chosen, choose] = useState<Order[]>([]);
  useAndroidBack(isOn, () => setIsOn(false));

  const scope = `${isOn} ${viewKey}`;
  const [lastScope, setLastScope] = useState(scope);
  if (scope !== lastScope) {
    setLastScope(scope);
    choose([]);
  }

  const toggle = useCallback((order: Order) => {
    choose((orders) => {
      const others = orders.filter(({ id }) => id !== order.id);
      return others.length < orders.length ? others : [...orders, order];
    });
  }, []);

  const ids = new Set(chosen.map(({ id }) => id));
  return { isOn, setIsOn, chosen, isChosen: ({ id }) => ids.has(id), choose, toggle };
}
