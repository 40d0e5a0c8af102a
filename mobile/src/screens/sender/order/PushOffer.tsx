import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui/Notice';
import { usePushPermission } from '../../../hooks/use-push-permission';
import { useWording } from '../../../i18n/wording';
import { selectWantsNotifications } from '../../../store/push-api';
import { useAppSelector } from '../../../store/store';

/** The system asks only once, so it is asked for when there is a delivery to hear about. */
export function PushOffer({ order }: { order: Order }): ReactNode {
  const { t } = useWording();
  const { state, ask } = usePushPermission();
  const isWanted = useAppSelector(selectWantsNotifications);

  if (state !== 'undetermined' || !isWanted || order.closedAt) return null;
  return (
    <Notice
      tone="info"
      icon="notifications"
      text={t('tracking.push.offer')}
      action={{ label: t('tracking.push.accept'), onPress: () => void ask() }}
    />
  );
}
