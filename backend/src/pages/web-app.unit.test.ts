import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { answerErrors } from '../http/answer-errors';
import { createApi } from '../http/create-api';
import { securityHeaders } from '../http/security-headers';
import { createLog } from '../log';
import { precompress } from './precompress';
import { serveWebApp } from './web-app';

const HASH = '0123456789abcdef'.repeat(2);
const SCRIPT = `_expo/static/js/web/index-${HASH}.js`;
const ICON = `assets/__node_modules/@icons/back.${HASH}@2x.png`;
const FILES = {
  'index.html': '<!doctype html>',
  [SCRIPT]: 'start()',
  [ICON]: 'png',
  '../outside.txt': 'not for the web',
};

const app = createApi(createLog('silent'), 'loopback');
const get = (url, headers) => app.inject({ url, headers });

beforeAll(async () => {
  const parent = await mkdtemp(join(tmpdir(), 'jabita-web-'));
  const folder = join(parent, 'dist');
  for (const [name, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  await precompress(folder);
  answerErrors(app, () => false);
  app.addHook('onRequest', securityHeaders());
  await app.register(serveWebApp, { folder, publicUrl: 'https://shop.jabita.test' });
  return () => rm(parent, { recursive: true });
});

test.for(['/', '/app'])('%s leads to the app', async (url) => {
  expect((await get(url)).headers.location).toBe('/app/');
});

test.for(['/app/', '/app/orders/7/confirmation', '/app/auth?code=a.b'])(
  '%s opens the app, and is checked afresh each time',
  async (url) => {
    const { body, headers } = await get(url);
    expect([body, headers['cache-control']]).toEqual([FILES['index.html'], 'no-cache']);
    expect((await get(url, { 'if-none-match': headers.etag })).statusCode).toBe(304);
  },
);

test.for([
  ['gzip, deflate, br', brotliDecompressSync],
  ['gzip, deflate', gunzipSync],
  ['identity', (bytes) => bytes],
])(
  'a browser that accepts %s gets the smallest script that it can read',
  async ([accepted, unpack]) => {
    const { rawPayload, headers } = await get(`/app/${SCRIPT}`, { 'accept-encoding': accepted });
    expect(String(unpack(rawPayload))).toBe(FILES[SCRIPT]);
    expect(headers).toMatchObject({
      'content-type': expect.stringContaining('javascript'),
      vary: 'accept-encoding',
    });
  },
);

test.for([SCRIPT, ICON])('%s is cached for good', async (name) => {
  const { headers } = await get(`/app/${name}`, { 'accept-encoding': 'br' });
  expect(headers['cache-control']).toContain('immutable');
});

test.for([`gone-${HASH}.js`, '..%2Foutside.txt'])(
  '%s is not found, and that is not cached',
  async (name) => {
    const { statusCode, headers } = await get(`/app/${name}`, { 'accept-encoding': 'gzip, br' });
    expect([statusCode, headers['cache-control']]).toEqual([404, undefined]);
  },
);

test('the app may run no inline script and call no outside address', async () => {
  const { headers } = await get('/app/');
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "connect-src 'self' blob: data: wss://shop.jabita.test",
    ]),
  );
  expect(headers['cross-origin-opener-policy']).toBeUndefined();
  expect((await get('/')).headers['content-security-policy']).not.toContain('script-src');
});
