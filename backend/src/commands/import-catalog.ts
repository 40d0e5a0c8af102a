import { resolve } from 'node:path';
import { importCatalogFolder } from '../catalog/import-folder';
import type { Settings } from '../settings/settings';
import { withRealShop } from './open-real-shop';

export async function importCatalog(settings: Settings, typedFolder: string): Promise<void> {
  // npm runs a script from the repository's root, and notes where it was called from.
  const folder = resolve(process.env.INIT_CWD ?? '.', typedFolder);
  const { created, updated, unchanged } = await withRealShop(settings, (parts) =>
    importCatalogFolder(parts, folder),
  );
  console.log(`Products: ${created} created, ${updated} updated, ${unchanged} unchanged.`);
}
