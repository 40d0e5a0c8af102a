import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { ProvinceFilter } from './ProvinceFilter';
import { SelectionBar } from './SelectionBar';
import { TicketList } from './TicketList';
import { useQueue } from './use-queue';
import { useSelection } from './use-selection';

interface Props {
  openId: string | undefined;
  onOpen(order: Order): void;
}

export function QueuePane(opening: Props): ReactNode {
  const { t } = useWording();
  const queue = useQueue();
  const selection = useSelection(queue.viewKey);
  return (
    <Screen
      footer={selection.isOn && <SelectionBar listed={queue.orders ?? []} selection={selection} />}
    >
      <TopBar isTab title={t('screens.Queue')}>
        <ProvinceFilter queue={queue} />
      </TopBar>
      <TicketList queue={queue} selection={selection} {...opening} />
    </Screen>
  );
}
