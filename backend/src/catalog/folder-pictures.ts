import { readdir, readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { catalogImageId, prepareCatalogImage } from '../media/pictures';
import type { ImageRow } from '../store/catalog';
import type { Tables } from '../store/store';
import { entriesOf } from '../tables/cell-formats';
import { refuseIfAny } from '../tables/problems';
import type { Records } from '../tables/read-records';
import { pictureName } from './product-columns';

export interface Pictures {
  /** By file name. */
  imageIds: Map<string, string>;
  /** Those that the store does not have yet. */
  images: ImageRow[];
}

export async function imageIdsInUse(tables: Tables): Promise<Set<string>> {
  return new Set([
    ...(await tables.products.all()).flatMap(({ imageIds }) => imageIds),
    ...(await tables.categories.all()).flatMap(({ imageId }) => imageId ?? []),
  ]);
}

/** Names are looked up among the folder's plain files, so no path or link leads out of it. */
async function pathsIn(folder: string): Promise<Map<string, string>> {
  const entries = await readdir(folder, { withFileTypes: true }).catch(() => []);
  const files = entries.filter((entry) => entry.isFile());
  return new Map(files.map(({ name }) => [name.normalize(), join(folder, name)]));
}

/** Prepares the pictures that a column names: files of the folder, or names from an export. */
export async function readPictures(
  folder: string,
  { records, locate }: Records,
  column: string,
  stored: Set<string>,
): Promise<Pictures> {
  const paths = await pathsIn(folder);
  const mentions = records.flatMap(({ row, cells }) =>
    entriesOf(cells.get(column) ?? '').map((name) => ({ row, name })),
  );
  const imageIds = new Map([...stored].map((id) => [pictureName(id), id]));
  const images: ImageRow[] = [];
  const unreadable = new Set<string>();

  async function load(name: string): Promise<void> {
    const path = paths.get(name.normalize());
    if (!path) return;
    try {
      const bytes = await readFile(path);
      const id = catalogImageId(bytes);
      if (!stored.has(id)) images.push(await prepareCatalogImage(bytes));
      imageIds.set(name, id);
    } catch {
      unreadable.add(name);
    }
  }
  const names = new Set(mentions.map(({ name }) => name));
  await Readable.from(names).forEach(load, { concurrency: 2 * availableParallelism() });

  refuseIfAny(
    mentions
      .filter(({ name }) => !imageIds.has(name))
      .map(({ row, name }) => {
        const problem = unreadable.has(name) ? 'picture_unreadable' : 'picture_missing';
        return locate(row, column, { problem, value: name });
      }),
  );
  return { imageIds, images };
}
