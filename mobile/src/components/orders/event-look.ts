import type { OrderEvent } from '@jabita/core/api/orders';
import { isFailedAttempt } from '@jabita/core/order-moves';
import type { TextKey } from '../../i18n/translate';
import type { IconName } from '../ui/Icon';
import { STATUS_LOOK } from './status-look';

export function lookOfEvent(event: OrderEvent): { icon: IconName; title: TextKey } {
  if (event.kind === 'placed') return { icon: 'receipt', title: 'order.event.placed' };
  if (event.kind === 'missing_items')
    return { icon: 'bag-remove', title: 'order.event.missing_items' };
  if (event.photoUrl) return { icon: 'camera', title: 'order.event.photo' };
  if (event.kind === 'note') return { icon: 'chatbubble', title: 'order.event.note' };
  if (event.by === 'expiry') return { icon: 'time', title: 'order.event.expired' };
  if (isFailedAttempt(event)) return { icon: 'arrow-undo', title: 'order.event.failedAttempt' };
  return { icon: STATUS_LOOK[event.status].icon, title: `order.status.${event.status}` };
}
