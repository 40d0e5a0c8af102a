import type { AccountTables } from '@jabita/backend/store/accounts';
import type { Database, Immediate } from './database';

type Tables = Immediate<AccountTables>;

export function accountTables(db: Database): Tables {
  const { profiles, signIns, grants, sessions } = db;
  return {
    profiles: {
      ...profiles.byId,
      tryInsert: (row) => profiles.insertUnless({ referralCode: row.referralCode }, row),
      getMany: profiles.getMany,
      bySubject: (authSubject) => profiles.find({ authSubject }),
      byReferralCode: (referralCode) => profiles.find({ referralCode }),
      // Transactions run one at a time, so a lock has nothing to wait for.
      lock: profiles.get,
      lockAround: () => undefined,
      delete(profileId) {
        for (const owned of [sessions, db.cart, db.favorites, db.recipients, db.points]) {
          owned.deleteWhere({ profileId });
        }
        db.referrals.deleteWhere({ inviteeId: profileId });
        for (const { id } of db.referrals.where({ inviterId: profileId })) {
          db.referrals.update(id, { inviterId: null });
        }
        return profiles.delete(profileId);
      },
    },
    signIns: {
      ...signIns.byId,
      lock(id, touchedAt) {
        const row = {
          id,
          code: null,
          codesSentAt: [],
          wrongTriesAt: [],
          ...signIns.get(id),
          touchedAt,
        };
        signIns.insert(row);
        return row;
      },
      deleteUntouchedSince: (moment) => signIns.deleteWhere((row) => row.touchedAt < moment),
    },
    grants: {
      ...grants.byId,
      deleteFor: (address) => grants.deleteWhere({ address }),
      deleteExpired: (now) => grants.deleteWhere((row) => row.expiresAt < now),
    },
    sessions: {
      ...sessions.byId,
      withProfile(id) {
        const session = sessions.get(id);
        const profile = session && profiles.get(session.profileId);
        return profile && { lastUsedAt: session.lastUsedAt, profile };
      },
      deleteUnusedSince: (moment, profileId) =>
        sessions.deleteWhere(
          (row) => row.lastUsedAt < moment && (!profileId || row.profileId === profileId),
        ),
    },
    knownMailboxes: keySet(db.knownMailboxes),
    staffInvitations: keySet(db.staffInvitations),
  };
}

function keySet(keys: Database['knownMailboxes']): Tables['knownMailboxes'] {
  return {
    add: (id) => keys.insertUnless({ id }, { id }),
    remove: (id) => keys.delete(id) !== undefined,
  };
}
