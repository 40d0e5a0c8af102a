import { fileURLToPath } from 'node:url';
import { importCatalogFolder } from '@jabita/backend/catalog/import-folder';
import { found } from '@jabita/backend/http/api-error';
import type { Store } from '@jabita/backend/store/store';
import { DAY } from '@jabita/core/time';
import type { StandInGateway } from '../gateway/gateway';
import { addFavorites, openSenderAccounts, openStaffAccount } from './accounts';
import { buy } from './buy';
import { drawDeliveryPicture } from './delivery-picture';
import { fulfil } from './fulfil';
import type { SeedParts, Stage } from './stage';
import { STORIES } from './stories';

const CATALOG_FOLDER = fileURLToPath(new URL('../catalog', import.meta.url));
const SHOP_AGE_MS = 120 * DAY;

/** Acts out a few months of trade through the shop's own use cases, so that every sum holds. */
export async function seedShop(shopParts: SeedParts, gateway: StandInGateway): Promise<void> {
  const parts = { ...shopParts, store: withoutAnnouncements(shopParts.store) };
  parts.clock.goBack(SHOP_AGE_MS);
  await importCatalogFolder(parts, CATALOG_FOLDER);
  const products = await parts.store.products.all();
  const stage: Stage = {
    parts,
    gateway,
    staffId: await openStaffAccount(parts),
    deliveryPicture: await drawDeliveryPicture(),
    product: (sku) => found(products.find((product) => product.sku === sku)),
  };

  await openSenderAccounts(parts);
  await addFavorites(stage);
  for (const story of STORIES) {
    parts.clock.goBack(story.ago);
    await fulfil(stage, story, await buy(stage, story));
  }
  parts.clock.release();
}

/** Keeps news of the past out of the mailbox. */
function withoutAnnouncements(store: Store): Store {
  return {
    ...store,
    transaction: (work) =>
      store.transaction((tx) =>
        work({
          ...tx,
          queue(job, runAt) {
            if (!job.name.startsWith('announce_')) tx.queue(job, runAt);
          },
        }),
      ),
  };
}
