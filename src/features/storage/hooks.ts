import { useSyncExternalStore } from 'react';
import type { Collection } from './collection';

export function useRecords<Item>(collection: Pick<Collection<Item>, 'all' | 'subscribe'>): readonly Item[] {
  return useSyncExternalStore(collection.subscribe, collection.all);
}
