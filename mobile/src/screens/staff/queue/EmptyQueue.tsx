import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pending } from '../../../components/states/Pending';
import { Signpost } from '../../../components/states/Signpost';
import { useWording } from '../../../i18n/wording';
import { space } from '../../../theme/tokens';
import type { Queue } from './use-queue';

export function EmptyQueue({ queue }: { queue: Queue }): ReactNode {
  const { t } = useWording();

  function seeAll(): void {
    queue.setFilter('all');
    queue.setProvince(undefined);
  }

  if (!queue.orders) {
    return (
      <View style={styles.unpadded}>
        <Pending query={queue.query} />
      </View>
    );
  }
  if (queue.isSearching) {
    return (
      <Signpost
        icon="search"
        title={t('staffQueue.noMatch')}
        message={t('staffQueue.noMatchHint')}
        action={{ kind: 'secondary', label: t('staffQueue.seeAll'), onPress: seeAll }}
      />
    );
  }
  const isFiltered = queue.filter !== 'all' || queue.province !== undefined;
  return (
    <Signpost
      icon="file-tray-outline"
      title={t('staffQueue.empty')}
      message={t('staffQueue.emptyHint')}
      action={
        isFiltered
          ? { kind: 'secondary', label: t('staffQueue.seeAll'), onPress: seeAll }
          : undefined
      }
    />
  );
}

// The skeleton brings a page's padding of its own.
const styles = StyleSheet.create({ unpadded: { margin: -space.lg } });
