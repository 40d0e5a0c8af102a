import type { Order } from '@jabita/core/api/orders';
import type { Settlement } from '@jabita/core/settlement';
import type { ReactNode } from 'react';
import { AmountRow } from '../../../../components/ui/AmountRow';
import { Column } from '../../../../components/ui/Column';
import { useWording } from '../../../../i18n/wording';
import { themedStyles } from '../../../../theme/theme';
import { radius, space } from '../../../../theme/tokens';

/** What the sender would get back, beyond what the order has given back already. */
export function GoingBack({
  order,
  settlement,
}: {
  order: Order;
  settlement: Settlement;
}): ReactNode {
  const styles = useStyles();
  const { t, money } = useWording();
  const points = settlement.pointsReturned - order.pointsReturned;
  return (
    <Column gap="xs" aria-live="polite" style={styles.box}>
      <AmountRow
        label={t('staffOrders.back.money')}
        amount={money(settlement.refundedCents - order.refundedCents, order.currency)}
      />
      {points > 0 && <AmountRow label={t('staffOrders.back.points')} amount={String(points)} />}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.tint },
}));
