import { z } from 'zod';
import { splitName } from './names';
import { isFile, type Entry, type MediaFile } from './records';
import type { Tree } from './tree';

export const sortSchema = z.object({
  id: z.literal('sort'),
  by: z.enum(['name', 'date', 'size']),
  isReversed: z.boolean(),
});

export type Sort = z.infer<typeof sortSchema>;

export const usualSort: Sort = { id: 'sort', by: 'name', isReversed: false };

const orderKeys = new WeakMap<Entry, string>();

/** Puts "clip 2" before "clip 10" when compared as plain text. On Android a collator calls into Java for each pair. */
export function orderKey(entry: Entry): string {
  let key = orderKeys.get(entry);
  if (key === undefined) {
    const plain = entry.name.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
    const { stem, extension } = splitName(plain.toLowerCase());
    key = [stem.replace(/\d+/g, (digits) => digits.padStart(20, '0')), extension].join('\0');
    orderKeys.set(entry, key);
  }
  return key;
}

export const compareText = (one: string, other: string) => (one < other ? -1 : Number(one > other));

/** Folders come first. The usual directions are A to Z, newest first and largest first. */
export function sortEntries(entries: readonly Entry[], { by, isReversed }: Omit<Sort, 'id'>, tree: Tree): Entry[] {
  const rankOf = {
    name: () => 0,
    date: (entry: Entry) => Date.parse(entry.createdAt),
    size: (entry: Entry) => (isFile(entry) ? entry : tree.totalsOf(entry)).sizeBytes,
  }[by];
  const direction = isReversed ? -1 : 1;

  return entries
    .map((entry) => ({ entry, group: Number(isFile(entry)), rank: rankOf(entry), key: orderKey(entry) }))
    .sort(
      (one, other) => one.group - other.group || direction * (other.rank - one.rank || compareText(one.key, other.key)),
    )
    .map(({ entry }) => entry);
}

/** These files, with each folder replaced by all that it holds. */
export const filesInOrder = (entries: readonly Entry[], sort: Sort, tree: Tree): MediaFile[] =>
  entries.flatMap((entry) =>
    isFile(entry) ? entry : filesInOrder(sortEntries(tree.childrenOf(entry.id), sort, tree), sort, tree),
  );
