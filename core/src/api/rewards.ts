import * as z from 'zod/mini';
import { POINTS_REASONS } from '../points';
import { id, instant } from './fields';

export const REFERRAL_STATES = ['signed_up', 'rewarded'] as const;
export type ReferralState = (typeof REFERRAL_STATES)[number];

export const pointsEntry = z.object({
  id,
  delta: z.int(),
  reason: z.enum(POINTS_REASONS),
  orderId: z.nullable(id),
  orderNumber: z.nullable(z.string()),
  /** For an inviter's reward: the friend's first name, if they gave one. */
  friendName: z.nullable(z.string()),
  at: instant,
});
export type PointsEntry = z.output<typeof pointsEntry>;

export const invitedFriend = z.object({ id, name: z.string(), state: z.enum(REFERRAL_STATES) });
export type InvitedFriend = z.output<typeof invitedFriend>;
