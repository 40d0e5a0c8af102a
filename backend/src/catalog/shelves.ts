import type { Product, ProductsQuery } from '@jabita/core/api/catalog';
import { isAvailableIn } from '@jabita/core/cart';
import { prepareReply, type PreparedReply } from '../http/prepared-reply';
import type { Parts } from '../parts';
import { presentProduct } from './present-catalog';

interface Snapshot {
  products: Product[];
  replies: Map<string, Promise<PreparedReply>>;
}

/** The products on sale, kept in memory as ready answers until the catalog changes. */
export class Shelves {
  private snapshot?: Promise<Snapshot>;

  constructor(private readonly parts: Parts) {}

  async replyTo({ province, category }: ProductsQuery): Promise<PreparedReply> {
    const { products, replies } = await (this.snapshot ??= this.load());
    const key = `${province ?? ''}/${category ?? ''}`;
    const ready = replies.get(key);
    if (ready) return ready;

    const shelf = products.filter(
      (product) =>
        (!province || isAvailableIn(province, product)) &&
        (!category || product.categoryId === category),
    );
    const reply = prepareReply(shelf);
    // Anyone can ask for a category that does not exist; those answers must not pile up.
    if (shelf.length > 0) replies.set(key, reply);
    return reply;
  }

  clear(): void {
    this.snapshot = undefined;
  }

  private async load(): Promise<Snapshot> {
    const { store, settings } = this.parts;
    try {
      const onSale = (await store.products.all()).filter((row) => row.active);
      return { products: onSale.map((row) => presentProduct(settings, row)), replies: new Map() };
    } catch (error) {
      this.clear();
      throw error;
    }
  }
}
