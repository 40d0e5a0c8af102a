import type { Order } from '@jabita/core/api/orders';
import type { StatusChange } from '@jabita/core/api/staff-orders';
import { useToast } from '../../../../hooks/use-toast';
import { useWording } from '../../../../i18n/wording';
import { showChangedOrder } from '../../../../store/staff-orders';
import { useChangeStatusMutation } from '../../../../store/staff-orders-api';
import { useAppDispatch } from '../../../../store/store';
import type { Query } from '../../../../types/query';

interface Moving {
  /** Gives whether the order moved. */
  move(change: StatusChange): Promise<boolean>;
  isMoving: boolean;
  failure: Query['error'];
}

/** A toast tells each outcome, since the ticket or the sheet may be gone by then. */
export function useMove({ id, number }: Order): Moving {
  const { t } = useWording();
  const { say, sayFailure } = useToast();
  const dispatch = useAppDispatch();
  const [changeStatus, { isLoading, error }] = useChangeStatusMutation();

  async function move(change: StatusChange): Promise<boolean> {
    const outcome = await changeStatus({ id, ...change });
    if (outcome.error) {
      sayFailure(outcome.error);
      return false;
    }
    dispatch(showChangedOrder(outcome.data));
    say(t('staffOrders.moved', { number, status: t(`order.status.${change.to}`) }));
    return true;
  }

  return { move, isMoving: isLoading, failure: error };
}
