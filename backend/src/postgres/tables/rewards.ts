import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { RewardTables } from '../../store/rewards';
import { profiles } from '../schema/accounts';
import { orders } from '../schema/orders';
import { pointsEntries, referrals } from '../schema/rewards';
import { finderBy, rowsOf } from './rows';
import type { Db } from './statements';

export function rewardTables(db: Db): RewardTables {
  const entries = rowsOf(db, pointsEntries);
  return {
    points: {
      async record(entry) {
        await entries.insert(entry);
        await db
          .update(profiles)
          .set({ pointsBalance: sql`${profiles.pointsBalance} + ${entry.delta}` })
          .where(eq(profiles.id, entry.profileId));
      },
      ledger: (profileId, { beforeSeq, limit }) =>
        db
          .select({
            ...getTableColumns(pointsEntries),
            orderNumber: orders.number,
            friendName: profiles.displayName,
          })
          .from(pointsEntries)
          .leftJoin(orders, eq(orders.id, pointsEntries.orderId))
          .leftJoin(profiles, eq(profiles.id, pointsEntries.friendId))
          .where(and(eq(pointsEntries.profileId, profileId), lt(pointsEntries.seq, beforeSeq)))
          .orderBy(desc(pointsEntries.seq))
          .limit(limit),
    },
    referrals: {
      ...rowsOf(db, referrals),
      ofInvitee: finderBy(db, referrals, referrals.inviteeId),
      byInviter: (inviterId, { beforeSeq, limit }) =>
        db
          .select({ ...getTableColumns(referrals), name: profiles.displayName })
          .from(referrals)
          .innerJoin(profiles, eq(profiles.id, referrals.inviteeId))
          .where(and(eq(referrals.inviterId, inviterId), lt(referrals.seq, beforeSeq)))
          .orderBy(desc(referrals.seq))
          .limit(limit),
    },
  };
}
