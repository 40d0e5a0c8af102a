import { pageOf, pageQuery } from '@jabita/core/api/paging';
import { invitedFriend, pointsEntry } from '@jabita/core/api/rewards';
import { firstName } from '@jabita/core/text';
import * as z from 'zod/mini';
import { OPEN, type Api } from '../http/api';
import { found } from '../http/api-error';
import { mapPage, newestFirst } from '../http/paging';
import { RATE_LIMITS } from '../http/rate-limits';
import type { Parts } from '../parts';
import { findInviter } from './referrals';

const referralCode = z.object({ code: z.string() });

export function rewardRoutes(app: Api, { store }: Parts): void {
  app.get(
    '/me/points',
    { schema: { querystring: pageQuery, response: { 200: pageOf(pointsEntry) } } },
    async ({ profile, query }) => {
      const page = await newestFirst(query, (slice) => store.points.ledger(profile.id, slice));
      return mapPage(page, (line) => ({
        ...line,
        friendName: firstName(line.friendName ?? '') || null,
        at: line.at.toISOString(),
      }));
    },
  );

  app.get(
    '/me/referrals',
    { schema: { querystring: pageQuery, response: { 200: pageOf(invitedFriend) } } },
    async ({ profile, query }) => {
      const page = await newestFirst(query, (slice) =>
        store.referrals.byInviter(profile.id, slice),
      );
      return mapPage(page, (referral) => ({ ...referral, name: firstName(referral.name) }));
    },
  );

  app.get(
    '/referrals/:code',
    {
      config: { ...OPEN, rateLimit: RATE_LIMITS.referralLookUp },
      schema: { params: referralCode, response: { 200: referralCode } },
    },
    async ({ params }) => ({ code: found(await findInviter(store, params.code)).referralCode }),
  );
}
