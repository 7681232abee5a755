import { memoize } from 'es-toolkit/function/memoize';
import { sumBy } from 'es-toolkit/math/sumBy';
import { parentOf, isFile, type Entry, type Folder, type FolderId, type MediaFile } from './records';

export interface Tree {
  entries: readonly Entry[];
  childrenOf(folderId: FolderId): readonly Entry[];
  /** The folders from the top down to this one. */
  trailTo(folderId: FolderId): Folder[];
  /** These entries and all below them, each once, a folder before what it holds. */
  withContents(entries: readonly Entry[]): Entry[];
  /** Of all that a folder holds, at any depth. */
  totalsOf(folder: Folder): { count: number; sizeBytes: number };
}

/** An entry whose folder cannot be found stands at the top, where it can still be reached. */
export function buildTree(folders: readonly Folder[], files: readonly MediaFile[]): Tree {
  const foldersById = new Map<FolderId, Folder>(folders.map((folder) => [folder.id, folder]));
  const entries = [...folders, ...files];
  const top: Entry[] = [];
  const children = new Map<FolderId, Entry[]>(folders.map(({ id }) => [id, []])).set(null, top);
  for (const entry of entries) (children.get(parentOf(entry)) ?? top).push(entry);

  const childrenOf = (folderId: FolderId) => children.get(folderId) ?? [];

  function withContents(roots: readonly Entry[]) {
    const found = new Set(roots);
    for (const entry of found) if (!isFile(entry)) childrenOf(entry.id).forEach((child) => found.add(child));
    return [...found];
  }

  return {
    entries,
    childrenOf,
    withContents,

    trailTo(folderId) {
      const trail = new Set<Folder>();
      for (let at = foldersById.get(folderId); at && !trail.has(at); at = foldersById.get(at.parentId)) trail.add(at);
      return [...trail].reverse();
    },

    totalsOf: memoize((folder: Folder) => {
      const contents = withContents(childrenOf(folder.id));
      return { count: contents.length, sizeBytes: sumBy(contents.filter(isFile), ({ sizeBytes }) => sizeBytes) };
    }),
  };
}
