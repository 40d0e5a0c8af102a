import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, runToEnd } from '../shop/processes';

export const expo = (args: string[], variables?: object) =>
  runToEnd(
    ['npx', 'expo', ...args],
    { ...process.env, NODE_ENV: 'production', ...variables },
    join(ROOT, 'mobile'),
  );

/** Gives a phone's release bundle as `{code, sources}`, or `{error}`. */
export async function exportForPhone(
  platform: string,
  apiUrl: string,
): Promise<{ code?: string; sources?: string[]; error?: string }> {
  const folder = await mkdtemp(join(tmpdir(), 'jabita-export-'));
  const read = (path: string) => readFile(join(folder, path), 'utf8');
  try {
    // Hermes's compiler has no build for Linux on Arm.
    const args = [
      'export',
      '--platform',
      platform,
      '--no-bytecode',
      '--source-maps',
      '--output-dir',
      folder,
    ];
    const { code: exitCode, stderr } = await expo(args, {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_DOTENV: '1',
    });
    if (exitCode !== 0) return { error: stderr };

    const { bundle } = JSON.parse(await read('metadata.json')).fileMetadata[platform];
    return { code: await read(bundle), sources: JSON.parse(await read(`${bundle}.map`)).sources };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
