import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { asFailure } from '../../store/api';
import type { Query } from '../../types/query';
import { Notice } from '../ui/Notice';

interface Props {
  error: Query['error'];
  /** Left out where the button that failed stands beside it. */
  onRetry?: () => unknown;
}

export function FailureNotice({ error, onRetry }: Props): ReactNode {
  const { t, failureText } = useWording();
  const retry = onRetry && { label: t('common.tryAgain'), onPress: () => onRetry() };
  return error && <Notice tone="danger" text={failureText(asFailure(error))} action={retry} />;
}
