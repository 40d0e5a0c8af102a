import { memo, type ReactNode } from 'react';
import { OrderAmount } from '../../../components/staff/OrderAmount';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { DoubtActions, type LineProps } from './DoubtActions';
import { groupOf } from './findings';

export const LineCard = memo(function LineCard({ line, readAgain }: LineProps): ReactNode {
  const { t, money } = useWording();
  const row = t('tables.row', { row: line.row });
  return (
    <Card role="group" aria-label={row}>
      <Column gap="xs">
        <OrderAmount
          amount={money(line.amountCents, line.currency)}
          orderId={line.orderId}
          number={line.orderNumber}
        />
        <Text variant="small" selectable>
          {line.text}
        </Text>
        <Text variant="small" color="textMuted">
          {line.date ? `${line.date} · ${row}` : row}
        </Text>
      </Column>
      {line.handled && (
        <Row>
          <Pill
            tone={line.handled === 'paid_order' ? 'success' : 'info'}
            icon="checkmark-circle"
            label={t(`staffPayments.statement.finding.${line.handled}`)}
          />
        </Row>
      )}
      {groupOf(line) === 'doubts' && <DoubtActions line={line} readAgain={readAgain} />}
    </Card>
  );
});
