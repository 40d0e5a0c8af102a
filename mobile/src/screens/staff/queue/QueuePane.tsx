import type { Order } from '@jabita/core/api/orders';
import { ProvinceFilter } from './ProvinceFilter';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { SelectionBar } from './SelectionBar';
import { TicketList } from './TicketList';
import { TopBar } from '../../../components/ui/TopBar';
import { useQueue } from './use-queue';
import { useSelection } from './use-selection';
import { useWording } from '../../../i18n/wording';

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
