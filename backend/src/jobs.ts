import { forgetExpiredSignIns } from './auth/forget-expired';
import { announceEvent, announceRefund } from './orders/announce';
import type { Parts } from './parts';
import { checkPayment } from './payments/check-payment';
import { expireOrder } from './payments/expire-order';
import { sendRefund } from './refunds/send-refund';
import type { JobHandlers } from './store/jobs';
import { forwardSupportRequest } from './support/forward-request';

export function jobHandlers(parts: Parts): JobHandlers {
  return {
    announce_event: (id) => announceEvent(parts, id),
    announce_refund: (id) => announceRefund(parts, id),
    check_payment: (id) => checkPayment(parts, id),
    expire_order: (id) => expireOrder(parts, id),
    forward_support_request: (id) => forwardSupportRequest(parts, id),
    send_refund: (id) => sendRefund(parts, id),
    hourly: () => forgetExpiredSignIns(parts),
  };
}
