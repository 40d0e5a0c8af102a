import { PRACTICE_SETTINGS } from '@jabita/dev/environment';
import { startGateway } from '@jabita/dev/gateway/gateway';
import { signWebhook } from '@jabita/dev/gateway/payments';

const { GATEWAY_API_KEY: apiKey, GATEWAY_WEBHOOK_SECRET: webhookSecret } = PRACTICE_SETTINGS;

export async function openTestGateway(deliver) {
  const gateway = await startGateway({
    host: '127.0.0.1',
    port: 0,
    apiKey,
    webhookSecret,
    webhookUrl: '',
  });
  return steerGateway(gateway, deliver);
}

/** The stand-in gateway, with the test deciding each outcome and when its webhook arrives. */
export function steerGateway(gateway, deliver) {
  const settle = (gatewayRef, state, changes) =>
    Object.assign(gateway.payments.get(gatewayRef).report, { state }, changes);
  const sendWebhook = (report, { secret = webhookSecret, at } = {}) =>
    deliver(signWebhook(secret, report, at));

  return {
    ...gateway,
    /** Changes the payment at the gateway, and sends no webhook. */
    settle,
    sendWebhook,
    report: (gatewayRef, state, changes) => sendWebhook(settle(gatewayRef, state, changes)),
    refundsOf: (gatewayRef) => [...gateway.payments.get(gatewayRef).refunds.values()],
    fail: (failure) => (gateway.switch.failure = failure),
  };
}
