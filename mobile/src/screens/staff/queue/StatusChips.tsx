import { CLOSED_STATUSES, UNDER_WAY_STATUSES } from '@jabita/core/order-status';
import type { ReactNode } from 'react';
import { Chip } from '../../../components/ui/Chip';
import { ChipStrip } from '../../../components/ui/ChipStrip';
import { useChipInView } from '../../../hooks/use-chip-in-view';
import { useWording } from '../../../i18n/wording';
import type { Filter } from './use-queue';

const FILTERS: Filter[] = [
  'open',
  ...UNDER_WAY_STATUSES,
  'overdue',
  'awaiting_transfer',
  'awaiting_payment',
  'payment_failed',
  ...CLOSED_STATUSES,
  'all',
];

interface Props {
  counts: Partial<Record<Filter, number>> | undefined;
  value: Filter | undefined;
  onChange(filter: Filter): void;
}

export function StatusChips({ counts, value, onChange }: Props): ReactNode {
  const { t } = useWording();
  const [strip, noteStart] = useChipInView(value);

  return (
    <ChipStrip ref={strip} role="radiogroup" aria-label={t('staffQueue.status')}>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={`${t(`staffQueue.filter.${filter}`)} ${counts?.[filter] ?? ''}`.trim()}
          selected={filter === value}
          onPress={() => onChange(filter)}
          onLayout={({ nativeEvent }) => noteStart(filter, nativeEvent.layout.x)}
        />
      ))}
    </ChipStrip>
  );
}
