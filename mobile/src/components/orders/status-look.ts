import type { OrderStatus } from '@jabita/core/order-status';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

export const STATUS_LOOK: Record<OrderStatus, { icon: IconName; tone: Tone }> = {
  awaiting_payment: { icon: 'time', tone: 'warning' },
  payment_failed: { icon: 'alert-circle', tone: 'danger' },
  awaiting_transfer: { icon: 'time', tone: 'warning' },
  paid: { icon: 'card', tone: 'info' },
  preparing: { icon: 'cube', tone: 'progress' },
  out_for_delivery: { icon: 'bicycle', tone: 'info' },
  delivered: { icon: 'home', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
};
