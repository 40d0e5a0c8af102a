import type { StatementLine } from '@jabita/core/api/statements';
import type { Attempt } from '../../../hooks/use-attempt';
import {
  useChangeStatusMutation,
  useRecordStrayTransferMutation,
} from '../../../store/staff-orders-api';

type LineAction = (line: StatementLine, orderId: string) => ReturnType<Attempt['act']>;

/** Both send the line's key, by which the server knows that this money is already counted. */
export function useLineActions(): { pay: LineAction; oweBack: LineAction } {
  const [changeStatus] = useChangeStatusMutation();
  const [recordStray] = useRecordStrayTransferMutation();
  return {
    pay: ({ key }, id) =>
      changeStatus({ id, from: 'awaiting_transfer', to: 'paid', transferKey: key }),
    oweBack: ({ key, amountCents, currency }, id) =>
      recordStray({ id, key, amountCents, currency }),
  };
}
