import type { TableProblem } from '@jabita/core/table-problems';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../i18n/wording';
import { isRefusal } from '../../services/http';
import type { Failure } from '../../types/failure';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  failure: Failure;
  onRetry(): unknown;
}

/** Why a file was not taken: each problem's row, column and cause, or else the way to try again. */
export function TableFailure({ failure, onRetry }: Props): ReactNode {
  const { t, failureText } = useWording();
  const { rows, total = 0 } = (failure.details ?? {}) as { rows?: TableProblem[]; total?: number };
  const text = failure.details?.fields?.file ? t('tables.empty') : failureText(failure);
  const retry = { label: t('common.tryAgain'), onPress: () => onRetry() };
  const notice = (
    <Notice tone="danger" text={text} action={isRefusal(failure) ? undefined : retry} />
  );
  if (!rows) return notice;

  return (
    <Card>
      {notice}
      {rows.map(({ row, column, problem, value = '', limit = 0 }, index) => (
        <View key={index}>
          <Text variant="label">{t(column ? 'tables.cell' : 'tables.row', { row, column })}</Text>
          <Text color="textSoft">{t(`tables.problem.${problem}`, { value, limit })}</Text>
        </View>
      ))}
      {total > rows.length && (
        <Text variant="label">{t('tables.more', { count: total - rows.length })}</Text>
      )}
    </Card>
  );
}
