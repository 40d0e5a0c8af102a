import { fastify } from 'fastify';
import { addFailureSwitch, type FailureSwitch } from '../failures';
import type { GatewayPayment } from './payments';
import { protocolRoutes } from './protocol';

export interface GatewayOptions {
  host: string;
  port: number;
  apiKey: string;
  webhookSecret: string;
  webhookUrl: string;
}

export interface StandInGateway {
  url: string;
  /** By gatewayRef. */
  payments: Map<string, GatewayPayment>;
  switch: FailureSwitch;
  close(): Promise<void>;
}

export async function startGateway(options: GatewayOptions): Promise<StandInGateway> {
  const payments = new Map<string, GatewayPayment>();
  const app = fastify({ forceCloseConnections: true });
  const failureSwitch = addFailureSwitch(app);
  await app.register((scope) => Promise.resolve(protocolRoutes(scope, payments, options.apiKey)));

  const url = await app.listen({ host: options.host, port: options.port });
  return { url, payments, switch: failureSwitch, close: () => app.close() };
}
