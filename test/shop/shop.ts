import assert from 'node:assert';
import { createDatabase, query } from '@jabita/backend/test/databases';
import { freePort } from '@jabita/dev/addresses';
import { LOGINS } from '@jabita/dev/logins';
import { openTogether } from '@jabita/dev/open-together';
import { startServices } from '@jabita/dev/services';
import { signInOverHttp } from '@jabita/dev/sign-in';
import { openCounter } from './counter';
import { startDatabaseLink } from './database-link';
import { ADMIN, HOST, runToEnd } from './processes';
import { spawnServer } from './spawn-server';

export const SMALL_CATALOG = 'test/shop/small-catalog';

/** An empty database and the stand-ins, with no server yet. `changes` overrides settings. */
export function prepareShop(changes, template) {
  return openTogether(async (keep) => {
    const database = await createDatabase(template);
    keep({ close: database.drop });
    const port = await freePort(HOST);
    const url = `http://${HOST}:${port}`;
    const ports = { smtp: 0, gateway: 0, console: 0 };
    const services = keep(await startServices({ host: HOST, ports, publicUrl: url }));
    const variables = { ...services.variables, DATABASE_URL: database.url, PORT: port, ...changes };

    return {
      url,
      variables,
      services,
      mailbox: services.mailbox,
      sql: (text, values) => query(database.url, text, values),
      admin: (...args) => runToEnd([...ADMIN, ...args], variables),
      /** At the shop's address, unless `own` names another PORT. */
      startServer: async (own, command) =>
        keep(await spawnServer({ ...variables, ...own }, command)),
    };
  });
}

/**
 * A shop opened as an operator would, from the build in backend/dist, with `LOGINS.staff` signed
 * in. With `linked`, its server reaches the database through `link`, which a test can break.
 * With `template`, its database starts as a copy of that one.
 */
export function startShop({ catalog = SMALL_CATALOG, variables, linked, command, template } = {}) {
  return openTogether(async (keep) => {
    const shop = keep(await prepareShop(variables, template));
    const link = linked && keep(await startDatabaseLink(shop.variables.DATABASE_URL));
    const steps = [shop.admin('import-catalog', catalog), shop.admin('grant-staff', LOGINS.staff)];
    for (const { code, stderr } of await Promise.all(steps)) assert.equal(code, 0, stderr);

    const server = await shop.startServer(link && { DATABASE_URL: link.url }, command);
    const { token } = await signInOverHttp(
      { apiUrl: shop.url, mailbox: shop.mailbox },
      LOGINS.staff,
    );
    const at = (url, transport) => openCounter({ ...shop, staffToken: token }, url, transport);
    return { ...shop, ...at(shop.url), at, server, link };
  });
}
