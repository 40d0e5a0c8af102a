import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createClient } from '@jabita/backend/test/client';
import { steerGateway } from '@jabita/backend/test/gateway';
import { asSender, asStaff } from '@jabita/backend/test/people';
import { signInOverHttp } from '@jabita/dev/sign-in';
import { WebSocket } from 'undici';
import { overHttp } from './over-http';

/** The people of a shop, as they reach the server at `url`. */
export function openCounter({ services, staffToken }, url, transport = overHttp(url)) {
  const visitor = createClient(transport);
  const staff = asStaff(createClient(transport, staffToken));
  const counter = {
    visitor,
    staff,
    gateway: steerGateway(services.gateway, ({ body, headers }) =>
      visitor.call('POST', '/webhooks/payments', body, headers),
    ),

    async sender({ address = `${randomUUID()}@example.com`, ...choices } = {}) {
      const entrance = { apiUrl: url, mailbox: services.mailbox };
      const { token, profile } = await signInOverHttp(entrance, address, choices);
      return asSender({ ...createClient(transport, token), address, profile }, counter);
    },

    /** In stock in La Habana. */
    addProduct: (fields) =>
      staff.post('/staff/products', {
        sku: randomUUID(),
        categoryId: 'pantry',
        nameEs: 'Frijoles negros',
        nameEn: 'Black beans',
        unit: '2 lb',
        priceEurCents: 400,
        priceUsdCents: 450,
        stock: { 'la-habana': { inStock: true, maxPerOrder: 20 } },
        ...fields,
      }),

    /** Opens a person's live socket, and gives the growing list of what it hears. */
    async watch({ token }) {
      const heard = [];
      const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
      socket.onmessage = ({ data }) => heard.push(JSON.parse(data));
      await once(socket, 'open');
      socket.send(JSON.stringify({ token }));
      await once(socket, 'message');
      return heard;
    },
  };
  return counter;
}
