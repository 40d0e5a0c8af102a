import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/ui/Notice';
import { useWording } from '../../../i18n/wording';
import type { Tally } from './use-confirm-matches';

export function TallyNotice({ tally: { confirmed, refused, cut } }: { tally: Tally }): ReactNode {
  const { t, failureText } = useWording();
  const numbers = refused.map(({ orderNumber }) => orderNumber).join(', ');
  const sentences = [
    confirmed && t('staffPayments.statement.confirmed', { count: confirmed }),
    numbers && t('staffPayments.statement.refused', { count: refused.length, numbers }),
    cut && t('staffPayments.statement.unanswered', { count: cut.left }),
    cut && failureText(cut.failure),
  ];
  const text = sentences.filter(Boolean).join(' ');

  return (
    <View role="status" aria-live="polite">
      {numbers || cut ? (
        <Notice text={text} />
      ) : (
        <Notice text={text} tone="success" icon="checkmark-circle" />
      )}
    </View>
  );
}
