import type { Store, Transaction } from '../store/store';

/** Edits take turns, so none overwrites another, and every server drops its cached shelves. */
export function editCatalog<Result>(
  store: Store,
  edit: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return store.transaction(async (tx) => {
    await tx.products.lockForEditing();
    tx.publish({ type: 'catalog' });
    return edit(tx);
  });
}
