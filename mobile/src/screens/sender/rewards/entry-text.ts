import type { PointsEntry } from '@jabita/core/api/rewards';
import type { Translate } from '../../../i18n/translate';

export function entryText(
  { reason, delta, orderNumber, friendName }: PointsEntry,
  t: Translate,
): string {
  const number = orderNumber ?? '';
  if (friendName) return t('rewards.entries.friend', { name: friendName });
  if (reason !== 'reversal') return t(`rewards.entries.${reason}`, { number });
  // A reversal gives back points that were spent, or takes back those that missing goods earned.
  return t(delta > 0 ? 'rewards.entries.returned' : 'rewards.entries.takenBack', { number });
}
