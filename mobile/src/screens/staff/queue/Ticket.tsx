import type { Order } from '@jabita/core/api/orders';
import { PROVINCE_NAMES } from '@jabita/core/provinces';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { STATUS_LOOK } from '../../../components/orders/status-look';
import { StatusPill } from '../../../components/orders/StatusPill';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { TONES } from '../../../theme/colors';
import { themedStyles, useColors } from '../../../theme/theme';
import { space } from '../../../theme/tokens';
import { countdownOf } from '../order/countdown';
import { CountdownPill } from '../order/CountdownPill';
import { ExpressPill } from '../order/ExpressPill';
import { stepFrom } from '../order/next-step';
import { NextStepButton } from '../order/NextStepButton';
import { TicketLines } from './TicketLines';

interface Props {
  order: Order;
  now: Date;
  /** It is the one that stands open beside the list. */
  isOpen: boolean;
  /** Given only while orders are being selected. */
  isChosen?: boolean;
  onPress(order: Order): void;
}

export const Ticket = memo(function Ticket({
  order,
  now,
  isOpen,
  isChosen,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useWording();
  const { addressSnapshot: address, status } = order;
  const countdown = countdownOf(order, now);
  const isLate = countdown?.kind === 'late';
  const isExpress = order.speed === 'express';
  const isSelecting = isChosen !== undefined;
  const hasButton = !isSelecting && stepFrom(status) !== undefined;
  const edge = { borderLeftColor: colors[TONES[isLate ? 'danger' : STATUS_LOOK[status].tone].ink] };

  return (
    <Card
      role="group"
      aria-label={order.number}
      style={[styles.ticket, edge, isLate && styles.late, (isChosen ?? isOpen) && styles.marked]}
    >
      <Tappable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isChosen}
        onPress={() => onPress(order)}
        style={styles.summary}
      >
        <Row spread wrap>
          <Row>
            {isSelecting && (
              <Icon name={isChosen ? 'checkbox' : 'square-outline'} size="lg" color="link" />
            )}
            <Text variant="section">{order.number}</Text>
          </Row>
          {countdown && <CountdownPill {...countdown} />}
        </Row>
        <Text variant="small" color="textMuted">
          {address?.fullName ?? t('staffOrders.anonymous')} ·{' '}
          {address?.municipality ?? PROVINCE_NAMES[order.provinceId]}
        </Text>
        {(isExpress || !hasButton) && (
          <Row wrap>
            {!hasButton && <StatusPill status={status} />}
            {isExpress && <ExpressPill />}
          </Row>
        )}
        {!isSelecting && <TicketLines order={order} />}
      </Tappable>
      {hasButton && (
        <View style={styles.step}>
          <NextStepButton order={order} />
        </View>
      )}
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  ticket: { gap: 0, padding: 0, borderLeftWidth: space.xs },
  late: { backgroundColor: colors.dangerWash },
  marked: { boxShadow: `0 0 0 2px ${colors.link}` },
  summary: { gap: space.sm, padding: space.lg },
  step: { marginTop: -space.xs, padding: space.lg, paddingTop: 0 },
}));
