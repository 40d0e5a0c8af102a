import { randomUUID } from 'node:crypto';
import { PRACTICE_SETTINGS } from '@jabita/dev/environment';
import { onTestFinished } from 'vitest';
import { setRole } from '../accounts/set-role';
import { signIn } from '../accounts/sign-in';
import { createHttpGateway } from '../gateway/http-gateway';
import { jobHandlers } from '../jobs';
import { createLog } from '../log';
import { recordPoints } from '../rewards/points';
import { createServer } from '../server';
import { readSettings } from '../settings/read-settings';
import { createClient } from './client';
import { createClock } from './clock';
import { openTestGateway } from './gateway';
import { createOutbox } from './outbox';
import { asSender, asStaff } from './people';
import { addProduct } from './products';
import { openTestStore } from './stores';

export const PUBLIC_URL = 'https://shop.jabita.test';

export const WITH_SMS = { SMS_URL: 'http://127.0.0.1/send?to={to}&text={text}' };

const someAddress = () => `${randomUUID()}@example.com`;

/** A whole shop of the test's own, closed when the test ends. `variables` changes its settings. */
export async function openShop(variables) {
  const clock = createClock();
  const logLines = [];
  const log = createLog('info', { write: (line) => logLines.push(line) });
  const { store, databaseUrl, runDueJobs, close } = await openTestStore({ clock, log });
  const { outbox, mailer, sms } = createOutbox();
  const gateway = await openTestGateway(({ body, headers }) =>
    visitor.call('POST', '/webhooks/payments', body, headers),
  );
  const settings = readSettings({
    ...PRACTICE_SETTINGS,
    PUBLIC_URL,
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://127.0.0.1',
    GATEWAY_URL: gateway.url,
    ...variables,
  });
  const parts = {
    settings,
    clock,
    log,
    store,
    mailer,
    sms,
    gateway: settings.gateway && createHttpGateway(settings.gateway),
  };
  const app = await createServer(parts);
  const visitor = createClient(app);

  onTestFinished(async () => {
    await Promise.all([app.close(), gateway.close()]);
    await close();
  });

  async function signedIn(address, choices) {
    const { token, profile } = await signIn(parts, address, choices);
    return { ...createClient(app, token), address, profile };
  }

  const shop = {
    app,
    parts,
    clock,
    outbox,
    gateway,
    visitor,
    logLines,
    addProduct: (fields) => addProduct(store, fields),
    runJobs: () => runDueJobs(jobHandlers(parts)),

    /** Moves the clock, and runs the jobs that are then due. */
    wait(milliseconds) {
      clock.advance(milliseconds);
      return shop.runJobs();
    },

    async sender({ address = someAddress(), points, ...choices } = {}) {
      const person = await signedIn(address, choices);
      const gift = {
        profileId: person.profile.id,
        delta: points,
        reason: 'referral',
        orderId: null,
        friendId: null,
      };
      if (points) await store.transaction((tx) => recordPoints(tx, gift));
      return asSender(person, shop);
    },

    async staff(address = someAddress()) {
      await setRole(parts, address, 'staff');
      return asStaff(await signedIn(address, {}));
    },
  };
  return shop;
}

/** A shop with its usual cast: a sender who reads English, and a member of staff. */
export async function openShopWithPeople(senderChoices) {
  const shop = await openShop();
  const sender = await shop.sender({ language: 'en', ...senderChoices });
  return { shop, gateway: shop.gateway, sender, staff: await shop.staff() };
}
