import { LIMITS } from './limits';

/** Every refusal of the API. The app translates by code; the message is for programmers. */
export const ERRORS = {
  bad_request: [400, 'The request could not be read.'],
  unauthorized: [401, 'Sign in first.'],
  invalid_grant: [401, 'The authorization code is wrong, used or expired.'],
  bad_signature: [401, 'The signature is wrong or too old.'],
  forbidden: [403, 'Only staff can do this.'],
  not_found: [404, 'Nothing is here.'],

  cart_empty: [409, 'The cart is empty.'],
  cart_full: [409, `A cart holds at most ${LIMITS.cartLines} lines.`],
  cart_changed: [409, 'The cart is not the one that was shown.'],
  line_unavailable: [409, 'A product is not available in this province.'],
  over_limit: [409, "A quantity is over this province's limit."],
  express_unavailable: [409, 'This province has no express delivery.'],
  province_paused: [409, 'This province takes no new orders for now.'],
  method_unavailable: [409, 'This payment method is not offered in this currency.'],
  total_changed: [409, 'The total or the currency is not the one that was shown.'],
  too_many_unpaid: [409, `A sender has at most ${LIMITS.unpaidOrders} unpaid orders.`],
  too_many_recipients: [409, `A sender has at most ${LIMITS.recipients} recipients.`],
  too_many_attempts: [409, `An order takes at most ${LIMITS.paymentAttempts} payment attempts.`],
  not_payable: [409, 'This order no longer awaits payment.'],

  stale_status: [409, 'The order has moved since it was shown.'],
  move_not_allowed: [409, 'The order cannot make this move.'],
  order_not_paid: [409, 'Only a paid order can have missing items.'],
  order_anonymized: [409, "The sender's account is deleted, so the order takes no notes."],
  missing_only_rises: [409, 'A count of missing units cannot be lowered.'],
  cancel_instead: [409, 'Every unit is missing: cancel the order instead.'],
  refund_not_owed: [409, 'The gateway sends this refund.'],
  sku_taken: [409, 'Another product has this SKU.'],
  too_many_images: [409, `A product has at most ${LIMITS.productImages} pictures.`],

  transfer_awaited: [409, 'An order awaits a transfer.'],
  order_under_way: [409, 'A paid order is not delivered yet.'],
  refund_owed: [409, 'A refund is still owed.'],

  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'This kind of content is not accepted.'],
  invalid_input: [422, 'Some fields are wrong.'],
  invalid_table: [422, 'The file has problems.'],
  idempotency_mismatch: [422, 'This Idempotency-Key was used with another body.'],
  rate_limited: [429, 'Too many requests. Try again later.'],

  internal: [500, 'Something went wrong on our side.'],
  unavailable: [503, 'The shop is not available right now.'],
  gateway_unavailable: [503, 'The payment gateway does not answer.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

/** What `details.fields` says of each wrong field. */
export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_big',
  'unknown_field',
  'email_invalid',
  'phone_invalid',
  'municipality_invalid',
  'amount_invalid',
  'amount_ambiguous',
  'wrong_currency',
] as const;

export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

export interface FieldError {
  code: FieldProblem;
  limit?: number;
}

export type FieldErrors = Record<string, FieldError>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: { fields?: FieldErrors } & Record<string, unknown>;
}
