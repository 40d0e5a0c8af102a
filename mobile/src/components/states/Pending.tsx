import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { asFailure } from '../../store/api';
import type { Query } from '../../types/query';
import { Signpost } from './Signpost';
import { Skeleton } from './Skeleton';

/** Stands in for data that has never arrived: a skeleton, or why not and "Try again". */
export function Pending({ query: { error, isFetching, refetch } }: { query: Query }): ReactNode {
  const { t, failureText } = useWording();
  if (isFetching || !error) return <Skeleton />;

  const failure = asFailure(error);
  return (
    <Signpost
      icon={failure.status ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="warning"
      title={t('common.loadFailed')}
      message={failureText(failure)}
      action={{ label: t('common.tryAgain'), onPress: () => refetch() }}
    />
  );
}
