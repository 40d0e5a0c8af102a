import { auditOf } from './audit';

export const pointsLedgerFaults = auditOf(
  `select format('profile %s has %s points, and its ledger adds up to %s', id, points_balance, total)
  from profiles, lateral (
    select coalesce(sum(delta), 0) as total from points_entries where profile_id = profiles.id
  ) ledger
  where points_balance <> total`,

  // A deleted account's entries went with it.
  `select format('order %s should have moved %s points, and moved %s', number, due, moved)
  from (
    select number, coalesce(sum(delta), 0) as moved,
      points_returned - points_redeemed
        + case status when 'delivered' then points_earned else 0 end as due
    from orders left join points_entries on order_id = orders.id and reason <> 'referral'
    where orders.profile_id is not null
    group by orders.id
  ) tally
  where due <> moved`,
);

export const moneyLedgerFaults = auditOf(
  `select format('order %s has lines that do not add up to its subtotal', number)
  from orders left join order_items on order_id = orders.id
  group by orders.id
  having subtotal_cents is distinct from sum(unit_price_cents * qty)`,

  // Only an order that was paid has a delivery window.
  `select format('order %s does not agree with the payment that paid it', number)
  from orders left join payments on order_id = orders.id and pays_order
  where case when expected_by is null
    then payments.id is not null or orders.refunded_cents > 0
    else (total_cents, orders.currency::text, orders.refunded_cents, true) is distinct from
      (amount_cents, payments.currency, payments.refunded_cents, state in ('succeeded', 'refunded'))
  end`,

  `select format('order %s has a payment whose refunds do not add up', number)
  from payments
    join orders on orders.id = payments.order_id
    left join refunds on payment_id = payments.id
  group by payments.id, number
  having payments.refunded_cents <> coalesce(sum(refunds.amount_cents), 0)`,

  `select format('order %s received money that neither paid it nor was refunded', number)
  from payments join orders on orders.id = order_id
  where state in ('succeeded', 'refunded')
    and not pays_order and payments.refunded_cents <> amount_cents`,
);
