import { APP_SCHEME, appPaths } from '@jabita/core/links';
import { COMPANIONS, environment, type Environment } from './environment';
import type { GatewaySettings, Settings, TransferSettings } from './settings';

type Variables = Record<string, string | undefined>;

export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(['These settings need attention:', ...problems].join('\n  '));
  }
}

/** Throws a `SettingsError` that names every missing or wrong setting at once. */
export function readSettings(variables: Variables): Settings {
  const set = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = environment.safeParse(set);
  const problems = [
    ...(parsed.error?.issues.map((issue) => `${issue.path.join()} ${issue.message}`) ?? []),
    ...missingCompanions(set),
  ];
  if (!parsed.success || problems.length > 0) throw new SettingsError(problems);
  return settingsFrom(parsed.data);
}

function missingCompanions(set: Variables): string[] {
  const neededBy = new Map(
    Object.entries(COMPANIONS)
      .filter(([name]) => set[name])
      .flatMap(([name, companions]) => companions.map((companion) => [companion, name] as const)),
  );
  return [...neededBy]
    .filter(([companion]) => !set[companion])
    .map(([companion, name]) => `${companion} is missing, and ${name} needs it`);
}

function settingsFrom(env: Environment): Settings {
  const appUrl = `${env.PUBLIC_URL}/app`;
  return {
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    appUrl,
    redirectUris: [`${APP_SCHEME}://${appPaths.auth}`, `${appUrl}/${appPaths.auth}`],
    secretKey: env.SECRET_KEY,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    supportEmail: env.SUPPORT_EMAIL,
    supportWhatsapp: env.SUPPORT_WHATSAPP ?? null,
    operatorName: env.OPERATOR_NAME,
    host: env.HOST,
    port: Number(env.PORT),
    trustProxy: env.TRUST_PROXY,
    gateway: gatewayFrom(env),
    transfers: transfersFrom(env),
    sms: env.SMS_URL
      ? { urlTemplate: env.SMS_URL, callingCodes: env.SMS_COUNTRIES.match(/\d+/g) ?? [] }
      : null,
  };
}

function gatewayFrom(env: Environment): GatewaySettings | null {
  const { GATEWAY_URL: url, GATEWAY_API_KEY: apiKey, GATEWAY_WEBHOOK_SECRET: webhookSecret } = env;
  return url && apiKey && webhookSecret ? { url, apiKey, webhookSecret } : null;
}

function transfersFrom(env: Environment): TransferSettings | null {
  if (!env.TRANSFER_HOLDER) return null;
  const { TRANSFER_US_ROUTING: routingNumber, TRANSFER_US_ACCOUNT: accountNumber } = env;
  return {
    holder: env.TRANSFER_HOLDER,
    iban: env.TRANSFER_IBAN ?? null,
    usAccount: routingNumber && accountNumber ? { routingNumber, accountNumber } : null,
    zelleRecipient: env.ZELLE_RECIPIENT ?? null,
  };
}
