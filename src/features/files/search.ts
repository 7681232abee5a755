import Fuse from 'fuse.js/basic';
import { inSlices } from '../../shared/slices';
import type { Entry } from './records';
import { compareText, orderKey } from './sorting';

const options = {
  threshold: 0.2,
  ignoreLocation: true,
  ignoreDiacritics: true,
  ignoreFieldNorm: true,
  includeScore: true,
};

/** The entries whose names match, the closest first. Rejects when it is abandoned. */
export async function searchNames(entries: readonly Entry[], query: string, abandoned?: AbortSignal): Promise<Entry[]> {
  const matchesIn = (slice: Entry[]) =>
    new Fuse(slice, { ...options, keys: ['name'] })
      .search(query)
      .map(({ item, score = 0 }) => ({ item, score, key: orderKey(item) }));

  const matches = await inSlices(entries, matchesIn, abandoned);
  return matches
    .sort((one, other) => one.score - other.score || compareText(one.key, other.key))
    .map(({ item }) => item);
}
