import type { Order } from '@jabita/core/api/orders';
import { isFailedAttempt, movesFrom } from '@jabita/core/order-moves';
import { canHaveMissingItems } from '@jabita/core/order-status';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import type { IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { useWording } from '../../../i18n/wording';
import { size } from '../../../theme/tokens';
import { useTasks, type TaskKind } from './tasks/task';

interface Action {
  kind: TaskKind;
  icon: IconName;
  suits(order: Order): boolean;
}

const ACTIONS: Action[] = [
  { kind: 'note', icon: 'camera-outline', suits: (order) => order.addressSnapshot !== null },
  {
    kind: 'missing',
    icon: 'bag-remove-outline',
    suits: ({ status }) => canHaveMissingItems(status),
  },
  {
    kind: 'failedAttempt',
    icon: 'arrow-undo-outline',
    suits: ({ status }) =>
      movesFrom(status, 'staff').some(({ to }) =>
        isFailedAttempt({ previousStatus: status, status: to }),
      ),
  },
  { kind: 'stray', icon: 'cash-outline', suits: () => true },
  {
    kind: 'cancel',
    icon: 'close-circle-outline',
    suits: ({ status }) => movesFrom(status, 'staff').some(({ to }) => to === 'cancelled'),
  },
];

/** Whatever can be done to the order now, besides its next step. */
export function OrderActions({ order }: { order: Order }): ReactNode {
  const { t } = useWording();
  const { begin } = useTasks();
  return (
    <Row wrap>
      {ACTIONS.filter((action) => action.suits(order)).map(({ kind, icon }) => (
        <Button
          key={kind}
          kind={kind === 'cancel' ? 'danger' : 'secondary'}
          icon={icon}
          label={t(`staffOrders.${kind}.title`)}
          onPress={() => begin(kind, order)}
          style={styles.action}
        />
      ))}
    </Row>
  );
}

// One to a line on a phone, and two beside the list.
const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: size.column / 3 } });
