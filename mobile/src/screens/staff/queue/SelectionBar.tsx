import type { Order } from '@jabita/core/api/orders';
import { isUnderWay } from '@jabita/core/order-status';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { isRefusal } from '../../../services/http';
import { useChangeStatusesMutation } from '../../../store/staff-orders-api';
import { stepFrom, type Step } from '../order/next-step';
import { usePrint } from '../order/paper/use-print';
import { batchSummary } from './batch-summary';
import { BatchStepButton } from './BatchStepButton';
import type { Selection } from './use-selection';

function sharedStep([first, ...others]: Order[]): Step | undefined {
  return first && others.every(({ status }) => status === first.status)
    ? stepFrom(first.status)
    : undefined;
}

export function SelectionBar({
  listed,
  selection,
}: {
  listed: Order[];
  selection: Selection;
}): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { say } = useToast();
  const printOrders = usePrint();
  const [changeStatuses, { isLoading }] = useChangeStatusesMutation();
  const [shortfall, setShortfall] = useState<string>();
  const { chosen } = selection;
  const step = sharedStep(chosen);
  // As they are now: no courier should leave with an order that is unpaid, or cancelled since.
  const printable = listed.filter((order) => isUnderWay(order.status) && selection.isChosen(order));

  async function moveAll({ to }: Step): Promise<void> {
    const changes = chosen.map(({ id, status }) => ({ id, from: status, to }));
    const failures = await changeStatuses(changes).unwrap();
    const summary = batchSummary(chosen, failures, to, wording);
    // This bar may have been closed meanwhile.
    say(summary);
    if (chosen.every(({ id }) => !failures[id])) return selection.setIsOn(false);
    setShortfall(summary);
    // Those that got no answer stay chosen, for another try.
    selection.choose(chosen.filter(({ id }) => failures[id] && !isRefusal(failures[id])));
  }

  return (
    <>
      {shortfall !== undefined && <Notice tone="danger" text={shortfall} />}
      <Row spread wrap>
        <Text variant="strong" aria-live="polite">
          {t('staffQueue.selected', { count: chosen.length })}
        </Text>
        <Button
          kind="quiet"
          icon="print-outline"
          label={`${t('staffPaper.print')} (${printable.length})`}
          disabled={printable.length === 0}
          onPress={() => printOrders(printable)}
        />
      </Row>
      {step ? (
        <BatchStepButton
          orders={chosen}
          step={step}
          busy={isLoading}
          onConfirm={() => void moveAll(step)}
        />
      ) : (
        <Text variant="small" color="textMuted">
          {t(chosen.length > 0 ? 'staffQueue.mixed' : 'staffQueue.selectHint')}
        </Text>
      )}
    </>
  );
}
