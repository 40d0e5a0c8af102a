import type { Role } from '@jabita/core/api/accounts';
import type { Currency } from '@jabita/core/money';
import type { Appearance, Language } from '@jabita/core/preferences';
import type { Rows } from './rows';

export interface ProfileRow {
  id: string;
  /** The e-mail address or phone number that signs in. */
  authSubject: string;
  displayName: string;
  email: string | null;
  phone: string | null;
  currency: Currency;
  role: Role;
  referralCode: string;
  referredBy: string | null;
  pointsBalance: number;
  appearance: Appearance;
  language: Language;
  notifications: boolean;
  pushToken: string | null;
  createdAt: Date;
}

/** One address's live code and counts. Its id is a keyed hash of the address; times are epoch ms. */
export interface SignInRow {
  id: string;
  code: { serial: string; hash: string; sentAt: number; wrongTries: number } | null;
  codesSentAt: number[];
  wrongTriesAt: number[];
  touchedAt: Date;
}

/** Its id is the hash of the authorization code. */
export interface GrantRow {
  id: string;
  address: string;
  codeChallenge: string;
  redirectUri: string;
  expiresAt: Date;
}

/** Its id is the hash of the token. */
export interface SessionRow {
  id: string;
  profileId: string;
  lastUsedAt: Date;
}

export interface KeySet {
  /** False when the key was there already. */
  add(key: string): Promise<boolean>;
  /** False when the key was not there. */
  remove(key: string): Promise<boolean>;
}

export interface AccountTables {
  /** Deleting a profile deletes what it owns, apart from orders. */
  profiles: Omit<Rows<ProfileRow>, 'insert'> & {
    /** False when the referral code is taken. */
    tryInsert(row: ProfileRow): Promise<boolean>;
    getMany(ids: string[]): Promise<ProfileRow[]>;
    bySubject(authSubject: string): Promise<ProfileRow | undefined>;
    byReferralCode(code: string): Promise<ProfileRow | undefined>;
    lock(id: string): Promise<ProfileRow | undefined>;
    /** Locks an order's sender and the sender's inviter, by id. */
    lockAround(orderId: string): Promise<void>;
  };
  signIns: Pick<Rows<SignInRow>, 'update' | 'delete'> & {
    /** Makes an empty row when the address has none. */
    lock(id: string, now: Date): Promise<SignInRow>;
    deleteUntouchedSince(moment: Date): Promise<void>;
  };
  grants: Pick<Rows<GrantRow>, 'insert' | 'delete'> & {
    deleteFor(address: string): Promise<void>;
    deleteExpired(now: Date): Promise<void>;
  };
  sessions: Omit<Rows<SessionRow>, 'get'> & {
    withProfile(id: string): Promise<{ lastUsedAt: Date; profile: ProfileRow } | undefined>;
    /** Everyone's, unless a profile is named. */
    deleteUnusedSince(moment: Date, profileId?: string): Promise<void>;
  };
  /** Keyed hashes of every mailbox that has had an account. */
  knownMailboxes: KeySet;
  /** Keyed hashes of the addresses that become staff at their first sign-in. */
  staffInvitations: KeySet;
}
