import {
  profile,
  profileChanges,
  session,
  sessionRequest,
  type Profile,
} from '@jabita/core/api/accounts';
import { appPaths } from '@jabita/core/links';
import { redeemGrant } from '../auth/authorization';
import { bearerToken } from '../auth/guard';
import { endSession } from '../auth/sessions';
import { OPEN, type Api } from '../http/api';
import { RATE_LIMITS } from '../http/rate-limits';
import type { Parts } from '../parts';
import type { ProfileRow } from '../store/accounts';
import { lockProfile } from '../store/locks';
import { deleteAccount } from './delete-account';
import { signIn } from './sign-in';

export function accountRoutes(app: Api, parts: Parts): void {
  const present = (row: ProfileRow): Profile => ({
    ...row,
    referralUrl: `${parts.settings.appUrl}/${appPaths.invitation(row.referralCode)}`,
    createdAt: row.createdAt.toISOString(),
  });

  app.post(
    '/auth/session',
    {
      config: { ...OPEN, rateLimit: RATE_LIMITS.signIn },
      schema: { body: sessionRequest, response: { 200: session } },
    },
    async ({ body }) => {
      const opened = await signIn(parts, await redeemGrant(parts, body), body);
      return { token: opened.token, profile: present(opened.profile) };
    },
  );

  app.delete('/auth/session', async (request, reply) => {
    // The next person to use that phone must get none of this one's pushes.
    await parts.store.profiles.update(request.profile.id, { pushToken: null });
    await endSession(parts, bearerToken(request));
    return reply.code(204).send();
  });

  app.get('/me', { schema: { response: { 200: profile } } }, (request) => present(request.profile));

  app.patch('/me', { schema: { body: profileChanges, response: { 200: profile } } }, (request) =>
    parts.store.transaction(async (tx) => {
      const current = await lockProfile(tx, request.profile.id);
      await tx.profiles.update(current.id, request.body);
      return present({ ...current, ...request.body });
    }),
  );

  app.delete('/me', async (request, reply) => {
    await deleteAccount(parts, request.profile);
    return reply.code(204).send();
  });
}
