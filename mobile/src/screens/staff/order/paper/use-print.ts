import type { Order } from '@jabita/core/api/orders';
import { useToast } from '../../../../hooks/use-toast';
import { useWording } from '../../../../i18n/wording';
import { print } from '../../../../services/print';
import { courierPaper } from './courier-paper';

export function usePrint(): (orders: Order[]) => void {
  const wording = useWording();
  const { say } = useToast();
  return (orders) => {
    print(courierPaper(orders, wording)).catch(() => say(wording.t('staffPaper.failed')));
  };
}
