import { t } from 'i18next';
import { isFile, type Entry, type FolderId } from './records';
import { sortEntries, usualSort } from './sorting';
import type { Tree } from './tree';

export interface Destination {
  id: FolderId;
  name: string;
  depth: number;
  /** Null when there is nothing to unfold. */
  branch: 'open' | 'closed' | null;
}

/** The folder tree as rows, without the folders that are being moved. */
export function destinationsFor(moving: readonly Entry[], tree: Tree, openIds: readonly FolderId[]): Destination[] {
  const movingIds = new Set(moving.map(({ id }) => id));
  const foldersIn = (id: FolderId) => tree.childrenOf(id).filter((entry) => !isFile(entry) && !movingIds.has(entry.id));

  const rowsUnder = (parentId: FolderId, depth: number): Destination[] =>
    sortEntries(foldersIn(parentId), usualSort, tree).flatMap(({ id, name }): Destination[] => {
      if (foldersIn(id).length === 0) return [{ id, name, depth, branch: null }];
      if (!openIds.includes(id)) return [{ id, name, depth, branch: 'closed' }];
      return [{ id, name, depth, branch: 'open' }, ...rowsUnder(id, depth + 1)];
    });

  return [{ id: null, name: t('files.title'), depth: 0, branch: null }, ...rowsUnder(null, 1)];
}
