import { bareCode } from '@jabita/core/codes';
import { REFERRAL_POINTS } from '@jabita/core/points';
import type { ProfileRow } from '../store/accounts';
import type { OrderRow } from '../store/orders';
import type { Tables, Transaction } from '../store/store';
import { recordOrderPoints, recordPoints } from './points';

export function findInviter(tables: Tables, typedCode: string): Promise<ProfileRow | undefined> {
  return tables.profiles.byReferralCode(bareCode(typedCode));
}

/** Rewards both friends if this is the invitee's first delivery. `lockOrder` has locked both. */
export async function rewardReferral(tx: Transaction, delivered: OrderRow): Promise<void> {
  const referral = delivered.profileId
    ? await tx.referrals.ofInvitee(delivered.profileId)
    : undefined;
  if (referral?.state !== 'signed_up') return;

  await tx.referrals.update(referral.id, { state: 'rewarded', rewardedAt: tx.now() });
  await recordOrderPoints(tx, delivered, 'referral', REFERRAL_POINTS);
  if (!referral.inviterId) return;
  await recordPoints(tx, {
    profileId: referral.inviterId,
    reason: 'referral',
    delta: REFERRAL_POINTS,
    orderId: null,
    friendId: referral.inviteeId,
  });
}
