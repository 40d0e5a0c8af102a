import { shareOf } from './money';

export const REFERRAL_POINTS = 500;
export const CENTS_PER_POINT_EARNED = 100;

export const POINTS_REASONS = ['order', 'redeem', 'referral', 'reversal'] as const;
export type PointsReason = (typeof POINTS_REASONS)[number];

/** One point is one cent, and points pay for at most half of the goods. */
export function redeemablePoints(balance: number, subtotalCents: number): number {
  return Math.max(0, Math.min(balance, shareOf(subtotalCents, 1, 2)));
}

export function pointsEarnedBy(paidCents: number): number {
  return shareOf(paidCents, 1, CENTS_PER_POINT_EARNED);
}
