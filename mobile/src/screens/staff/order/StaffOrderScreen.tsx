import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../types/routes';
import { OrderPane } from './OrderPane';
import { OrderTasks } from './tasks/OrderTasks';

export function StaffOrderScreen({ route }: ScreenProps<'StaffOrder'>): ReactNode {
  const { orderId } = route.params;
  return (
    <OrderTasks guardsExit>
      <OrderPane key={orderId} orderId={orderId} />
    </OrderTasks>
  );
}
