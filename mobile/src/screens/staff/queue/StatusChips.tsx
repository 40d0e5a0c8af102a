import { CLOSED_STATUSES, UNDER_WAY_STATUSES } from '@jabita/core/order-status';
import { Chip } from '../../../components/ui/Chip';
import { ChipStrip } from '../../../components/ui/ChipStrip';
import type { Filter } from './use-queue';
import { useEffect, type ReactNode } from 'react';
import { size } from '../../../theme/tokens';
import { useWording } from '../../../i18n/wording';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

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
  const strip = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Filter, number>());

  // Its neighbours come into view with it, which is how a mouse gets along the strip.
  useEffect(() => {
    if (!value) return;
    strip.current?.scrollTo({
      x: Math.max(0, (offsets.current.get(value) ?? 0) - 2 * size.target),
    });
  }, [value]);

  return (
    <ChipStrip ref={strip} role="radiogroup" aria-label={t('staffQueue.status')}>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={`${t(`staffQueue.filter.${filter}`)} ${counts?.[filter] ?? ''}`.trim()}
          selected={filter === value}
          onPress={() => onChange(filter)}
          onLayout={({ nativeEvent }) => offsets.current.set(filter, nativeEvent.layout.x)}
        />
      ))}
    </ChipStrip>
  );
}
