import type { Collection } from './collection';

/** A view of a collection that is worked out again only after the collection has changed. */
export function derived<Item, View>(
  collection: Pick<Collection<Item>, 'all'>,
  compute: (items: readonly Item[]) => View,
): () => View {
  let cached: { items: readonly Item[]; view: View } | undefined;
  return () => {
    const items = collection.all();
    if (cached?.items !== items) cached = { items, view: compute(items) };
    return cached.view;
  };
}
