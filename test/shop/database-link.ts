import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { HOST } from './processes';

/** A TCP proxy in front of one database, so that a test can break it and disturb no other. */
export async function startDatabaseLink(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set();
  const upstreams = new Set();
  let state = 'up';

  function track(socket, among) {
    among.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => among.delete(socket));
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    track(client, clients);
    if (state === 'cut') client.destroy();
    if (state !== 'up') return;
    const upstream = track(
      connect({ host: hostname, port: port || 5432, noDelay: true }),
      upstreams,
    );
    client.on('close', () => upstream.destroy());
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, HOST), 'listening');

  function cut() {
    state = 'cut';
    for (const client of clients) client.destroy();
  }

  return {
    url: Object.assign(new URL(databaseUrl), { hostname: HOST, port: proxy.address().port }).href,
    cut,
    /** As when a machine vanishes: no connection is closed, and none ever answers again. */
    silence() {
      state = 'silent';
      for (const upstream of upstreams) upstream.unpipe().destroy();
    },
    /** New connections get through again. */
    restore: () => void (state = 'up'),
    close() {
      cut();
      proxy.close();
    },
  };
}
