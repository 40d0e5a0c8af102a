import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { selectIsLive } from '../../../store/connection';
import { useAppSelector } from '../../../store/store';
import { layout } from '../../../theme/layout';
import { space } from '../../../theme/tokens';
import type { Queue } from './use-queue';
import type { Selection } from './use-selection';

export function ListTools({ queue, selection }: { queue: Queue; selection: Selection }): ReactNode {
  const { t } = useWording();
  const isLive = useAppSelector(selectIsLive);
  const { orders = [], isSearching } = queue;

  if (selection.isOn) {
    const hasAll = orders.every((order) => selection.isChosen(order));
    return (
      <Row spread wrap style={styles.tools}>
        <Button
          kind="quiet"
          label={
            hasAll
              ? t('staffQueue.selectNone')
              : t('staffQueue.selectAll', { count: orders.length })
          }
          disabled={orders.length === 0 && selection.chosen.length === 0}
          onPress={() => selection.choose(hasAll ? [] : orders)}
        />
        <Button kind="quiet" label={t('common.done')} onPress={() => selection.setIsOn(false)} />
      </Row>
    );
  }
  const liveness = t(isLive ? 'common.live' : 'staffQueue.reconnecting');
  return (
    <Row style={styles.tools}>
      <Icon name="radio-outline" color={isLive ? 'success' : 'textMuted'} />
      <Text variant="small" color="textMuted" style={layout.fill}>
        {isSearching ? t('staffQueue.searchScope') : liveness}
      </Text>
      <Button
        kind="quiet"
        icon="checkbox-outline"
        label={t('staffQueue.select')}
        disabled={orders.length === 0}
        onPress={() => selection.setIsOn(true)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ tools: { marginVertical: -space.sm } });
