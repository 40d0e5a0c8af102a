import type { QueueCounts } from '@jabita/core/api/staff-orders';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { space } from '../../../theme/tokens';
import type { Filter } from './use-queue';

const COUNTERS = ['paid', 'awaiting_transfer', 'overdue'] as const;

interface Props {
  counts: QueueCounts | undefined;
  onChoose(filter: Filter): void;
}

export function Counters({ counts, onChoose }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Card style={styles.card}>
      {COUNTERS.map((name) => (
        <Tappable key={name} onPress={() => onChoose(name)} style={styles.counter}>
          <Text variant="heading" color={name === 'overdue' && counts?.overdue ? 'danger' : 'text'}>
            {counts?.[name] ?? '–'}
          </Text>
          <Text variant="small" color="textMuted">
            {t(`staffQueue.counter.${name}`)}
          </Text>
        </Tappable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.xs },
  counter: { flexGrow: 1, alignItems: 'center', paddingVertical: space.sm },
});
