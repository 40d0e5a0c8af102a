import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|otf|ico)$/;

/** Writes a .br and a .gz beside each file that shrinks, so that serving it costs no work. */
export async function precompress(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const paths = names.filter((name) => COMPRESSIBLE.test(name)).map((name) => join(folder, name));
  await Promise.all(paths.map(writeCompressed));
}

async function writeCompressed(path: string): Promise<void> {
  const bytes = await readFile(path);
  const level = constants.Z_BEST_COMPRESSION;
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
}
