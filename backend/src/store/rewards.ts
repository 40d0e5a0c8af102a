import type { ReferralState } from '@jabita/core/api/rewards';
import type { PointsReason } from '@jabita/core/points';
import type { Listed, Rows, Slice } from './rows';

export interface PointsEntryRow {
  id: string;
  profileId: string;
  delta: number;
  reason: PointsReason;
  orderId: string | null;
  /** The invitee who earned an inviter this entry. */
  friendId: string | null;
  at: Date;
}

export interface LedgerLine extends Listed<PointsEntryRow> {
  orderNumber: string | null;
  friendName: string | null;
}

export interface ReferralRow {
  id: string;
  /** Null once the inviter's account is deleted. */
  inviterId: string | null;
  inviteeId: string;
  state: ReferralState;
  rewardedAt: Date | null;
}

export interface RewardTables {
  points: {
    /** Writes the entry, and moves the profile's balance by as much. */
    record(entry: PointsEntryRow): Promise<void>;
    ledger(profileId: string, slice: Slice): Promise<LedgerLine[]>;
  };
  referrals: Pick<Rows<ReferralRow>, 'insert' | 'update'> & {
    ofInvitee(inviteeId: string): Promise<ReferralRow | undefined>;
    byInviter(inviterId: string, slice: Slice): Promise<Listed<ReferralRow & { name: string }>[]>;
  };
}
