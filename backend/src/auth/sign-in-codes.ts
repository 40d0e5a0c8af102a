import { DAY, HOUR, MINUTE } from '@jabita/core/time';
import type { Parts } from '../parts';
import type { SignInRow } from '../store/accounts';
import { lockAddress } from './addresses';
import { keyedHash, randomCode, randomToken } from './secrets';

export const CODE_LIFE_MS = 10 * MINUTE;
const TRIES_PER_CODE = 5;
const CODES = { most: 5, withinMs: HOUR };
const WRONG_TRIES = { most: 20, withinMs: DAY };
export const COUNTS_KEPT_MS = WRONG_TRIES.withinMs;

export type CodeProblem = 'code_wrong' | 'code_spent' | 'too_many_codes' | 'too_many_tries';

export interface CodeOutcome {
  /** Names the live code without giving it away, so that "Send again" replaces it only once. */
  serial?: string;
  problem?: CodeProblem;
  waitMs?: number;
}

interface IssuedCode extends CodeOutcome {
  digits?: string;
  replaced?: SignInRow['code'];
}

type Quota = typeof CODES;

function counted(times: number[], quota: Quota, now: number): number[] {
  return times.filter((time) => time > now - quota.withinMs);
}

/** How long until the quota has room; 0 when it has. */
function waitFor(times: number[], quota: Quota, now: number): number {
  const blocking = counted(times, quota, now).at(-quota.most);
  return blocking === undefined ? 0 : blocking + quota.withinMs - now;
}

function liveCode({ code }: SignInRow, now: number): SignInRow['code'] {
  return code && now < code.sentAt + CODE_LIFE_MS && code.wrongTries < TRIES_PER_CODE ? code : null;
}

function hashOf({ settings }: Parts, address: string, digits: string): string {
  return keyedHash(settings, `code for ${address}`, digits);
}

/** Gives `digits` to send, unless the address has a live code other than the one to replace. */
export function issueCode(parts: Parts, address: string, replacing?: string): Promise<IssuedCode> {
  return parts.store.transaction(async (tx) => {
    const signIn = await lockAddress(tx, parts.settings, address);
    const now = tx.now().getTime();
    const replaced = liveCode(signIn, now);
    const serial = replaced?.serial;
    if (serial && serial !== replacing) return { serial };

    const waitMs = waitFor(signIn.codesSentAt, CODES, now);
    if (waitMs) return { serial, problem: 'too_many_codes', waitMs };

    const digits = randomCode('0123456789');
    const code = {
      serial: randomToken(64),
      hash: hashOf(parts, address, digits),
      sentAt: now,
      wrongTries: 0,
    };
    await tx.signIns.update(signIn.id, {
      code,
      codesSentAt: [...counted(signIn.codesSentAt, CODES, now), now],
    });
    return { serial: code.serial, digits, replaced };
  });
}

/** Undoes `issueCode` for a code that could not be sent. */
export function withdrawCode(
  parts: Parts,
  address: string,
  { serial, replaced = null }: IssuedCode,
): Promise<void> {
  return parts.store.transaction(async (tx) => {
    const { id, code, codesSentAt } = await lockAddress(tx, parts.settings, address);
    if (code?.serial !== serial) return;
    await tx.signIns.update(id, { code: replaced, codesSentAt: codesSentAt.slice(0, -1) });
  });
}

/** With no `problem`, the code was right and is now used up. */
export function tryCode(parts: Parts, address: string, digits: string): Promise<CodeOutcome> {
  return parts.store.transaction(async (tx) => {
    const signIn = await lockAddress(tx, parts.settings, address);
    const now = tx.now().getTime();
    const code = liveCode(signIn, now);

    const waitMs = waitFor(signIn.wrongTriesAt, WRONG_TRIES, now);
    if (waitMs) return { serial: code?.serial, problem: 'too_many_tries', waitMs };
    if (!code) return { problem: 'code_spent' };

    if (code.hash === hashOf(parts, address, digits)) {
      await tx.signIns.delete(signIn.id);
      return {};
    }

    const wrongTries = code.wrongTries + 1;
    await tx.signIns.update(signIn.id, {
      code: { ...code, wrongTries },
      wrongTriesAt: [...counted(signIn.wrongTriesAt, WRONG_TRIES, now), now],
    });
    return {
      serial: code.serial,
      problem: wrongTries < TRIES_PER_CODE ? 'code_wrong' : 'code_spent',
    };
  });
}
