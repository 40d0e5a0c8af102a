import type { Order } from '@jabita/core/api/orders';
import { calendarDaysBetween, CUBA_ZONE, formatMoment } from '@jabita/core/dates';
import { isFailedAttempt } from '@jabita/core/order-moves';
import type { OrderStatus } from '@jabita/core/order-status';
import { firstName } from '@jabita/core/text';
import type { TextKey } from '../../i18n/translate';
import type { Wording } from '../../i18n/wording';

const NEAR_DAYS: Record<number, TextKey> = {
  [-1]: 'tracking.window.yesterday',
  0: 'tracking.window.today',
  1: 'tracking.window.tomorrow',
};

/** The parts of a moment as they stand in a sentence: "hoy" or "el lun 15 mar", and "18:00". */
function dayAndTime(
  { t, language }: Wording,
  moment: string,
  now: Date,
  zone?: string,
): { day: string; time: string } {
  const dayKey = NEAR_DAYS[calendarDaysBetween(now, moment, zone)] ?? 'tracking.window.onDay';
  return {
    day: t(dayKey, { day: formatMoment(moment, 'weekday', language, zone) }),
    time: formatMoment(moment, 'time', language, zone),
  };
}

export function recipientNameOf({ addressSnapshot }: Order): string {
  return firstName(addressSnapshot?.fullName ?? '');
}

/** "En camino a casa de Caridad" */
export function headlineOf(
  { t }: Wording,
  order: Order,
  previousStatus: OrderStatus | null = null,
): string {
  const { status } = order;
  const news = isFailedAttempt({ status, previousStatus }) ? 'failedAttempt' : status;
  return t(`tracking.headline.${news}`, { name: recipientNameOf(order) });
}

/** When the order arrives or arrived, by Cuba's clock. An unpaid or cancelled one has no such time. */
export function arrivalOf(wording: Wording, order: Order, now: Date): string | undefined {
  const { status, expectedBy, closedAt } = order;
  if (!expectedBy || status === 'cancelled') return undefined;

  const moment = dayAndTime(wording, closedAt ?? expectedBy, now, CUBA_ZONE);
  if (closedAt) return wording.t('tracking.window.arrived', moment);
  if (now > new Date(expectedBy)) return wording.t('tracking.window.late', moment);
  // Spanish says "la 1:30" but "las 2:30".
  return wording.t('tracking.window.arrives', { ...moment, count: parseInt(moment.time, 10) });
}

export function payDeadlineOf(wording: Wording, { payBy }: Order, now: Date): string {
  return wording.t('tracking.window.payBy', dayAndTime(wording, payBy, now));
}
