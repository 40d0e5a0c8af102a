import type { Order } from '@jabita/core/api/orders';
import { useCallback, type ReactNode } from 'react';
import { ListBesideDetail } from '../../../components/staff/ListBesideDetail';
import { Signpost } from '../../../components/states/Signpost';
import { useHasRoomBeside } from '../../../hooks/use-has-room-beside';
import { useWording } from '../../../i18n/wording';
import type { ScreenProps } from '../../../types/routes';
import { OrderPane } from '../order/OrderPane';
import { OrderTasks } from '../order/tasks/OrderTasks';
import { QueuePane } from './QueuePane';

export function QueueScreen({ route, navigation }: ScreenProps<'Queue'>): ReactNode {
  const { t } = useWording();
  const hasRoom = useHasRoomBeside();
  const openId = hasRoom ? route.params?.orderId : undefined;

  const open = useCallback(
    ({ id: orderId }: Order) =>
      hasRoom ? navigation.setParams({ orderId }) : navigation.navigate('StaffOrder', { orderId }),
    [hasRoom, navigation],
  );

  return (
    <OrderTasks>
      <ListBesideDetail
        list={<QueuePane openId={openId} onOpen={open} />}
        detail={
          openId ? (
            <OrderPane key={openId} orderId={openId} isBesideList />
          ) : (
            <Signpost
              icon="receipt-outline"
              title={t('staffQueue.noneOpen')}
              message={t('staffQueue.noneOpenHint')}
            />
          )
        }
      />
    </OrderTasks>
  );
}
