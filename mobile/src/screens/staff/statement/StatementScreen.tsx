import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';
import { RETRIED_BY_HAND, TableReading } from '../../../components/tables/TableReading';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useOnReturn } from '../../../hooks/use-on-return';
import { useWording } from '../../../i18n/wording';
import { useStatementQuery } from '../../../store/staff-payments-api';
import { groupOf } from './findings';
import { LineList } from './LineList';
import { SourceCard, type Source } from './SourceCard';
import { TallyNotice } from './TallyNotice';
import { useConfirmMatches } from './use-confirm-matches';

export function StatementScreen(): ReactNode {
  const { t } = useWording();
  const [source, setSource] = useState<Source>({});
  const { file, currency } = source;
  const query = useStatementQuery(
    file && currency ? { file, currency } : skipToken,
    RETRIED_BY_HAND,
  );
  const { confirm, busy, tally, forget } = useConfirmMatches(query.refetch);
  const lines = query.currentData?.lines;
  const matches = lines?.filter((line) => groupOf(line) === 'matches') ?? [];
  useOnReturn(() => lines && query.refetch());

  function choose(chosen: Source): void {
    forget();
    setSource({ ...source, ...chosen });
  }

  const footer = (tally !== undefined || matches.length > 0) && (
    <>
      {tally && <TallyNotice tally={tally} />}
      {query.isError && (
        <Button label={t('common.tryAgain')} onPress={() => void query.refetch()} />
      )}
      {!query.isError && matches.length > 0 && (
        <Button
          label={t('staffPayments.statement.confirm', { count: matches.length })}
          busy={busy || query.isFetching}
          onPress={() => void confirm(matches)}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <TopBar title={t('screens.Statement')} />
      <LineList lines={lines} readAgain={query.refetch}>
        <SourceCard source={source} disabled={busy} onChange={choose} />
        <TableReading query={query} />
      </LineList>
    </Screen>
  );
}
