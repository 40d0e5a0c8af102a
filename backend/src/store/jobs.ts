/**
 * Each job is about one row, and holds only its id. So the queue keeps nothing personal, and a
 * job that runs late or twice acts on the row as it then is.
 */
export type JobName =
  | 'announce_event'
  | 'announce_refund'
  | 'check_payment'
  | 'expire_order'
  | 'forward_support_request'
  | 'send_refund';

export interface Job {
  name: JobName;
  id: string;
}

export type JobHandlers = Record<JobName, (id: string) => Promise<void>> & {
  hourly: () => Promise<void>;
};
