import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../shop/processes';
import { expo, exportForPhone } from './export-app';

const API_URL = 'https://shop.example.com';
const PRACTICE_DOMAIN = 'jabita.test';

test.each(['ios', 'android'])(
  'the %s release calls the shop, and holds nothing of dev/',
  async (platform) => {
    const { error, code, sources } = await exportForPhone(platform, API_URL);

    expect(error).toBeUndefined();
    expect([code.includes(API_URL), code.includes(PRACTICE_DOMAIN)]).toEqual([true, false]);
    const ours = sources.filter((path) => !path.includes('node_modules'));
    expect(ours).toContainEqual(expect.stringContaining('mobile/src/create-app.tsx'));
    expect(
      ours.filter((path) => /^\/dev\/|\.web\.|\btest\b/.test(path.replace(ROOT, '/'))),
    ).toEqual([]);
  },
);

test.each([
  ['ios', ''],
  ['android', 'http://shop.example.com'],
])('the %s release does not build with the address "%s"', async (platform, apiUrl) => {
  expect((await exportForPhone(platform, apiUrl)).error).toContain(
    'https address in EXPO_PUBLIC_API_URL',
  );
});

test.each(['mobile/dist', 'backend/dist'])(
  '%s holds no test login and no stand-in',
  async (build) => {
    const scripts = (await readdir(join(ROOT, build), { recursive: true })).filter((file) =>
      file.endsWith('.js'),
    );
    const code = await Promise.all(
      scripts.map((file) => readFile(join(ROOT, build, file), 'utf8')),
    );

    expect(scripts).not.toEqual([]);
    expect(code.join().match(/jabita\.test|createPollingNotifier|createMemoryStore/)).toBeNull();
  },
);

test('the phone app asks only for what it uses, in both languages', async () => {
  const config = JSON.parse((await expo(['config', '--type', 'introspect', '--json'])).stdout);
  const askedIn = (texts) =>
    Object.keys(texts)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

  const asked = askedIn(config.ios.infoPlist);
  expect(asked).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  for (const language of ['es', 'en']) {
    const texts = await readFile(join(ROOT, 'mobile', config.locales[language]), 'utf8');
    expect(askedIn(JSON.parse(texts).ios)).toEqual(asked);
  }

  const { manifest } = config._internal.modResults.android.manifest;
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'])).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});
