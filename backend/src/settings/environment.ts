import * as z from 'zod/mini';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const NAMED_RANGES = z.enum(['loopback', 'linklocal', 'uniquelocal']);
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), NAMED_RANGES]);

const given = z.string('is missing');

function matching(pattern: RegExp, expected: string): z.ZodMiniString<string> {
  return given.check(z.regex(pattern, `must be ${expected}`));
}

function isSecureAddress(value: string): boolean {
  const url = URL.parse(value);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && LOOPBACK.test(url.hostname));
}

function hasNoPath(address: string): boolean {
  return !/:\/\/.*[/?#]/.test(address);
}

function hasWholeLogin(address: string): boolean {
  return !/:\/\/[^@]*[/?#][^@=]*@/.test(address);
}

function isProxyList(value: string): boolean {
  return value.split(',').every((address) => proxyAddress.safeParse(address.trim()).success);
}

const wholeLogin = z.refine<string>(
  hasWholeLogin,
  'must have any # / or ? in its login percent-encoded',
);
const secureAddress = given.check(
  z.refine(isSecureAddress, 'must be an https address, unless it is on loopback'),
  z.overwrite((address) => address.replace(/\/+$/, '')),
);

export const environment = z.object({
  DATABASE_URL: matching(/^postgres(ql)?:\/\//, 'a postgres:// address').check(wholeLogin),
  PUBLIC_URL: secureAddress.check(z.refine(hasNoPath, 'must have nothing after the host and port')),
  SECRET_KEY: matching(/^.{32,}$/, '32 characters or more'),
  SMTP_URL: matching(/^smtps?:\/\/./, 'an smtp:// or smtps:// address').check(wholeLogin),
  MAIL_FROM: matching(/\S@\S/, 'an e-mail address'),
  SUPPORT_EMAIL: matching(/^\S+@\S+$/, 'an e-mail address'),
  OPERATOR_NAME: given,
  HOST: z._default(given, '127.0.0.1'),
  PORT: z._default(
    given.check(z.refine((port) => /^\d+$/.test(port) && Number(port) < 2 ** 16, 'must be a port')),
    '4000',
  ),
  TRUST_PROXY: z._default(
    given.check(z.refine(isProxyList, 'must be addresses or ranges, separated by commas')),
    'loopback',
  ),
  SUPPORT_WHATSAPP: z.optional(matching(/^\+?[\d\s()-]{8,}$/, 'a number with its calling code')),
  GATEWAY_URL: z.optional(secureAddress),
  GATEWAY_API_KEY: z.optional(given),
  GATEWAY_WEBHOOK_SECRET: z.optional(matching(/^whsec_[A-Za-z0-9+/]+={0,2}$/, 'whsec_ and base64')),
  TRANSFER_HOLDER: z.optional(given),
  TRANSFER_IBAN: z.optional(matching(/^[A-Z]{2}\d{2}[A-Z\d ]{11,40}$/i, 'an IBAN')),
  TRANSFER_US_ROUTING: z.optional(matching(/^\d{9}$/, '9 digits')),
  TRANSFER_US_ACCOUNT: z.optional(given),
  ZELLE_RECIPIENT: z.optional(given),
  SMS_URL: z.optional(
    matching(/^https?:\/\/(?=.*\{to\})(?=.*\{text\})/, 'an address with {to} and {text} in it'),
  ),
  SMS_COUNTRIES: z._default(
    matching(/^\+?\d{1,4}(\s*,\s*\+?\d{1,4})*$/, 'calling codes, separated by commas'),
    '1,34',
  ),
});

export type Environment = z.output<typeof environment>;
export type SettingName = keyof Environment;

/** Settings that are of no use without others. */
export const COMPANIONS: Partial<Record<SettingName, SettingName[]>> = {
  GATEWAY_URL: ['GATEWAY_API_KEY', 'GATEWAY_WEBHOOK_SECRET'],
  GATEWAY_API_KEY: ['GATEWAY_URL', 'GATEWAY_WEBHOOK_SECRET'],
  GATEWAY_WEBHOOK_SECRET: ['GATEWAY_URL', 'GATEWAY_API_KEY'],
  TRANSFER_IBAN: ['TRANSFER_HOLDER'],
  TRANSFER_US_ROUTING: ['TRANSFER_HOLDER', 'TRANSFER_US_ACCOUNT'],
  TRANSFER_US_ACCOUNT: ['TRANSFER_HOLDER', 'TRANSFER_US_ROUTING'],
  ZELLE_RECIPIENT: ['TRANSFER_HOLDER'],
};
