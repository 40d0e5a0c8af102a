import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { environment } from './environment';
import { offeredMethods } from './offered-methods';
import { readSettings } from './read-settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://127.0.0.1/jabita',
  PUBLIC_URL: 'https://shop.example.com/',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://shop%40example.com:word@mail.example.com',
  MAIL_FROM: 'Jabita <pedidos@example.com>',
  SUPPORT_EMAIL: 'ayuda@example.com',
  OPERATOR_NAME: ' Envíos Pérez ',
};

const fromRoot = (path) => readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');

test('the required settings and a bank account open a shop on transfers alone', () => {
  const bank = { TRANSFER_HOLDER: 'Envíos Pérez', TRANSFER_IBAN: 'ES00 0000 0000 0000 0000 0000' };
  const settings = readSettings({ ...parseEnv(fromRoot('.env.example')), ...REQUIRED, ...bank });

  expect(settings).toMatchObject({
    publicUrl: 'https://shop.example.com',
    operatorName: 'Envíos Pérez',
    host: '127.0.0.1',
    port: 4000,
  });
  expect(offeredMethods(settings, 'EUR')).toEqual(['bank_transfer']);
});

test('an untouched .env.example gives no default, and every missing setting is named', () => {
  const missing = Object.keys(REQUIRED).map((name) => `${name} is missing`);
  expect(() => readSettings(parseEnv(fromRoot('.env.example')))).toThrow(missing.join('\n  '));
});

test.for(['.env.example', 'docs/production.md'])('%s lists every setting', (path) => {
  const text = fromRoot(path);
  expect(Object.keys(environment.shape).filter((name) => !text.includes(name))).toEqual([]);
});

test.for([
  ['PUBLIC_URL', 'http://shop.example.com', 'PUBLIC_URL must be an https address'],
  ['PUBLIC_URL', 'https://example.com/shop', 'PUBLIC_URL must have nothing after the host'],
  ['SMTP_URL', 'smtps://shop:wo/rd@mail.example.com', 'percent-encoded'],
  ['PORT', '70000', 'PORT must be a port'],
  ['TRUST_PROXY', 'true', 'TRUST_PROXY must be addresses'],
  ['GATEWAY_URL', 'https://pay.example.com', 'GATEWAY_API_KEY is missing, and GATEWAY_URL needs'],
  ['ZELLE_RECIPIENT', 'pagos@example.com', 'TRANSFER_HOLDER is missing'],
])('%s=%s is refused with its cause', ([name, value, cause]) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(cause);
});
