import type { StatementLine } from '@jabita/core/api/statements';
import { useState, type ReactNode } from 'react';
import { AskFirstButton } from '../../../components/staff/AskFirstButton';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { Notice } from '../../../components/ui/Notice';
import { useWording } from '../../../i18n/wording';
import { doubtAbout } from './findings';
import { FindOrderSheet } from './FindOrderSheet';
import { useLineActions } from './use-line-actions';

export interface LineProps {
  line: StatementLine;
  /** Settling one line can change what another means, so the server reads the whole file anew. */
  readAgain(): unknown;
}

/** Why a line is in doubt, and the ways to settle it. */
export function DoubtActions({ line, readAgain }: LineProps): ReactNode {
  const { t, money } = useWording();
  const { oweBack } = useLineActions();
  const [isFinding, setIsFinding] = useState(false);
  const { orderId, amountCents, currency } = line;
  const totalCents = line.orderTotalCents ?? 0;
  const facts = {
    number: line.orderNumber ?? '',
    amount: money(amountCents, currency),
    total: money(totalCents, line.orderCurrency ?? currency),
    gap: money(Math.abs(totalCents - amountCents), currency),
  };

  return (
    <Column>
      <Notice text={t(`staffPayments.statement.finding.${doubtAbout(line)}`, facts)} />
      {orderId !== null && (
        <AskFirstButton
          kind="secondary"
          label={t('staffPayments.statement.owe')}
          question={t('staffPayments.statement.oweQuestion', facts)}
          caution={t('staffPayments.statement.oweCaution', facts)}
          yes={t('staffPayments.statement.oweYes')}
          act={() => oweBack(line, orderId).finally(readAgain)}
          done={t('staffPayments.statement.owed')}
        />
      )}
      {/* People repeat last month's transfer, with last month's reference. */}
      <Button
        kind={orderId ? 'quiet' : 'secondary'}
        label={t(`staffPayments.statement.${orderId ? 'otherOrder' : 'findOrder'}`)}
        onPress={() => setIsFinding(true)}
      />
      {isFinding && (
        <FindOrderSheet line={line} readAgain={readAgain} onClose={() => setIsFinding(false)} />
      )}
    </Column>
  );
}
