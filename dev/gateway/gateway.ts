import { SECOND } from '@jabita/core/time';
import { addFailureSwitch, type FailureSwitch } from '../failures';
import { createPageServer } from '../page-server';
import { hostedPageRoutes } from './page-routes';
import { signWebhook, type GatewayPayment, type Report } from './payments';
import { protocolRoutes } from './protocol';

const WEBHOOK_TIMEOUT_MS = 5 * SECOND;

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
  const app = await createPageServer();
  const failureSwitch = addFailureSwitch(app);
  await app.register((scope) => Promise.resolve(protocolRoutes(scope, payments, options.apiKey)));
  hostedPageRoutes(app, payments, (report, times) => sendWebhook(options, report, times));

  const url = await app.listen({ host: options.host, port: options.port });
  return { url, payments, switch: failureSwitch, close: () => app.close() };
}

/** A webhook that does not arrive is lost for good, which leaves the shop to ask for itself. */
async function sendWebhook(options: GatewayOptions, report: Report, times: number): Promise<void> {
  const webhook = signWebhook(options.webhookSecret, report);
  for (let sent = 0; sent < times; sent++) {
    const signal = AbortSignal.timeout(WEBHOOK_TIMEOUT_MS);
    await fetch(options.webhookUrl, { method: 'POST', ...webhook, signal })
      .then((answer) => answer.text())
      .catch(() => undefined);
  }
}
