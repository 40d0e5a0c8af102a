import { auditOf } from './audit';

export const stuckJobs = auditOf(
  `select format('%s × %s failing, after up to %s tries: %s',
    count(*), task_identifier, max(attempts), last_error)
  from graphile_worker.jobs
  where last_error is not null
  group by task_identifier, last_error`,

  `select format('%s × %s overdue by more than 5 minutes: is a server running?',
    count(*), task_identifier)
  from graphile_worker.jobs
  where run_at < now() - interval '5 minutes'
  group by task_identifier`,
);

export const stuckRefunds = auditOf(
  `select format('order %s: %s %s has waited for %s since %s UTC',
    number, round(amount_cents::numeric / 100, 2), refunds.currency,
    case state when 'owed' then 'staff' else 'the gateway' end,
    to_char(refunds.created_at at time zone 'UTC', 'YYYY-MM-DD HH24:MI'))
  from refunds join orders on orders.id = order_id
  where (state = 'pending' and refunds.created_at < now() - interval '15 minutes')
    or (state = 'owed' and refunds.created_at < now() - interval '3 days')
  order by refunds.seq`,
);
