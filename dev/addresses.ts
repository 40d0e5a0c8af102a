import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { Refusal } from './refusal';

export const LOOPBACK = '127.0.0.1';
const HIGHEST_PORT = 65_530;

export interface Addresses {
  host: string;
  ports: { api: number; console: number; gateway: number; smtp: number; app: number };
}

/** The stand-ins follow `PORT`, so that two shops can run side by side. */
export function readAddresses(variables: NodeJS.Dict<string>): Addresses {
  function port(name: string, usual: number): number {
    const value = Number(variables[name] || usual);
    if (Number.isInteger(value) && value > 0 && value <= HIGHEST_PORT) return value;
    throw new Refusal(`${name} must be a number from 1 to ${HIGHEST_PORT}.`);
  }
  const api = port('PORT', 4000);
  return {
    host: variables.HOST || LOOPBACK,
    ports: { api, console: api + 1, gateway: api + 2, smtp: api + 3, app: port('APP_PORT', 8081) },
  };
}

export function urlOf(host: string, port: number): string {
  return `http://${host === '0.0.0.0' ? LOOPBACK : host}:${port}`;
}

/** Rejects when the port is taken. Given 0, it finds one that is not. */
export async function freePort(host: string, wanted = 0): Promise<number> {
  const probe = createServer().listen(wanted, host);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
