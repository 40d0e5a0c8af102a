import type { ReactNode } from 'react';
import { Pending } from '../../../components/states/Pending';
import { Signpost } from '../../../components/states/Signpost';
import type { ButtonProps } from '../../../components/ui/Button';
import { Unpadded } from '../../../components/ui/Unpadded';
import { useWording } from '../../../i18n/wording';
import type { Queue } from './use-queue';

export function EmptyQueue({ queue }: { queue: Queue }): ReactNode {
  const { t } = useWording();
  const seeAll: ButtonProps = {
    kind: 'secondary',
    label: t('staffQueue.seeAll'),
    onPress() {
      queue.setFilter('all');
      queue.setProvince(undefined);
    },
  };

  if (!queue.orders) {
    return (
      <Unpadded>
        <Pending query={queue.query} />
      </Unpadded>
    );
  }
  if (queue.isSearching) {
    return (
      <Signpost
        icon="search"
        title={t('staffQueue.noMatch')}
        message={t('staffQueue.noMatchHint')}
        action={seeAll}
      />
    );
  }
  const isFiltered = queue.filter !== 'all' || queue.province !== undefined;
  return (
    <Signpost
      icon="file-tray-outline"
      title={t('staffQueue.empty')}
      message={t('staffQueue.emptyHint')}
      action={isFiltered ? seeAll : undefined}
    />
  );
}
