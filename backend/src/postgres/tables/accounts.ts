import DataLoader from 'dataloader';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AccountTables, KeySet } from '../../store/accounts';
import {
  grants,
  knownMailboxes,
  profiles,
  sessions,
  signIns,
  staffInvitations,
} from '../schema/accounts';
import { orders } from '../schema/orders';
import { finderBy, rowsOf } from './rows';
import { arg, first, isAnyOf, prepared, rowArgs, run, wrote, type Db } from './statements';

export function accountTables(db: Db): AccountTables {
  return {
    profiles: profileTable(db),
    sessions: sessionTable(db),
    signIns: {
      ...rowsOf(db, signIns),
      async lock(id, touchedAt) {
        const empty = { id, code: null, codesSentAt: [], wrongTriesAt: [], touchedAt };
        const [row = empty] = await db
          .insert(signIns)
          .values(empty)
          .onConflictDoUpdate({ target: signIns.id, set: { touchedAt } })
          .returning();
        return row;
      },
      deleteUntouchedSince: (moment) =>
        run(db.delete(signIns).where(lt(signIns.touchedAt, moment))),
    },
    grants: {
      ...rowsOf(db, grants),
      deleteFor: (address) => run(db.delete(grants).where(eq(grants.address, address))),
      deleteExpired: (now) => run(db.delete(grants).where(lt(grants.expiresAt, now))),
    },
    knownMailboxes: keySet(db, knownMailboxes),
    staffInvitations: keySet(db, staffInvitations),
  };
}

function profileTable(db: Db): AccountTables['profiles'] {
  const insert = prepared(() =>
    db
      .insert(profiles)
      .values(rowArgs(profiles))
      .onConflictDoNothing({ target: profiles.referralCode }),
  );
  const getMany = prepared(() =>
    db
      .select()
      .from(profiles)
      .where(isAnyOf(profiles.id, arg('ids'))),
  );
  // "No key update" lets other transactions go on inserting rows that refer to the profile.
  const lock = prepared(() =>
    db
      .select()
      .from(profiles)
      .where(eq(profiles.id, arg('id')))
      .for('no key update'),
  );
  const lockAround = prepared(() => {
    const sender = alias(profiles, 'sender');
    const senderAndInviter = db
      .select({ id: sql`unnest(array[${sender.id}, ${sender.referredBy}])` })
      .from(orders)
      .innerJoin(sender, eq(sender.id, orders.profileId))
      .where(eq(orders.id, arg('orderId')));
    return db
      .select({ id: profiles.id })
      .from(profiles)
      .where(inArray(profiles.id, senderAndInviter))
      .orderBy(profiles.id)
      .for('no key update');
  });

  return {
    ...rowsOf(db, profiles),
    tryInsert: (row) => wrote(insert(row)),
    getMany: (ids) => getMany({ ids }),
    bySubject: finderBy(db, profiles, profiles.authSubject),
    byReferralCode: finderBy(db, profiles, profiles.referralCode),
    lock: (id) => first(lock({ id })),
    lockAround: (orderId) => run(lockAround({ orderId })),
  };
}

function sessionTable(db: Db): AccountTables['sessions'] {
  const withProfiles = prepared(() =>
    db
      .select({ id: sessions.id, lastUsedAt: sessions.lastUsedAt, profile: profiles })
      .from(sessions)
      .innerJoin(profiles, eq(profiles.id, sessions.profileId))
      .where(isAnyOf(sessions.id, arg('ids'))),
  );
  // Requests that arrive together share one query. Nothing is kept, so a sign-out holds at once.
  const lookUps = new DataLoader(
    async (ids: readonly string[]) => {
      const byId = new Map((await withProfiles({ ids })).map((row) => [row.id, row]));
      return ids.map((id) => byId.get(id));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  return {
    ...rowsOf(db, sessions),
    withProfile: (id) => lookUps.load(id),
    deleteUnusedSince(moment, profileId) {
      const whose = profileId ? eq(sessions.profileId, profileId) : undefined;
      return run(db.delete(sessions).where(and(lt(sessions.lastUsedAt, moment), whose)));
    },
  };
}

function keySet(db: Db, table: typeof knownMailboxes | typeof staffInvitations): KeySet {
  return {
    add: (key) => wrote(db.insert(table).values({ key }).onConflictDoNothing()),
    remove: (key) => wrote(db.delete(table).where(eq(table.key, key))),
  };
}
