import type { OrderStatus } from '@jabita/core/order-status';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { Pill } from '../ui/Pill';
import { STATUS_LOOK } from './status-look';

export function StatusPill({ status }: { status: OrderStatus }): ReactNode {
  return <Pill {...STATUS_LOOK[status]} label={useWording().t(`order.status.${status}`)} />;
}
