import { LOOPBACK } from '../addresses';
import { startPracticeShop } from '../practice-shop';
import { signInOverHttp } from '../sign-in';

/** Seeding resizes every picture of the catalog, which is slow beside other tests on two cores. */
export const SEEDING_MS = 120_000;

export function startShop(databaseUrl) {
  const ports = { api: 0, console: 0, gateway: 0, smtp: 0, app: 8081 };
  return startPracticeShop({ host: LOOPBACK, ports, databaseUrl });
}

/** Gives a function that GETs a path as that person, or POSTs a body to it. */
export async function signedIn(shop, address) {
  const { token } = await signInOverHttp(shop, address);
  return async (path, body) => {
    const headers = { authorization: `Bearer ${token}` };
    const answer = await fetch(shop.apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers,
      body,
    });
    return JSON.parse((await answer.text()) || 'null');
  };
}
