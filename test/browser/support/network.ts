const isApi = ({ pathname }) => !pathname.startsWith('/app/');

/** The API stops answering, while the app's files still load as they do on a phone. */
export async function cutApi(page) {
  await page.route(isApi, (route) => route.abort());
  return () => page.unroute(isApi);
}

export const cutOnce = (page, address) =>
  page.route(address, (route) => route.abort(), { times: 1 });

/** For `page.route`: the server acts on the request, and the app never hears of it. */
export async function loseAnswer(route) {
  await route.fetch();
  await route.abort();
}

/** Leaves these requests unanswered, and gives the way to let them through or to answer them. */
export async function hold(page, address) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(address, async (route) => {
    const answer = await released;
    await (answer ? route.fulfill(answer) : route.continue());
  });
  return release;
}

/** For `prepare`: the live socket opens, and nothing ever comes down it. */
export const silenceSocket = (page) => page.routeWebSocket('**/live', () => {});
