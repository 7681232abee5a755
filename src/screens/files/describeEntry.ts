import { t } from 'i18next';
import { isFile, parentOf, type Entry } from '../../features/files/records';
import type { Tree } from '../../features/files/tree';
import { formatClock, formatDay, formatSize, joinDetails } from '../../i18n/format';

function contentsOf(entry: Entry, tree: Tree): string {
  if (isFile(entry))
    return joinDetails(entry.durationSec !== null && formatClock(entry.durationSec), formatSize(entry.sizeBytes));
  const { count, sizeBytes } = tree.totalsOf(entry);
  return count === 0 ? t('files.emptyFolder') : joinDetails(t('files.items', { count }), formatSize(sizeBytes));
}

/** "12 items · 184 MB · Today", or "0:42 · 48 MB · 4 Jan · in Camera" with its folder. */
export function describeEntry(entry: Entry, tree: Tree, withFolder: boolean): string {
  const folder = withFolder && tree.trailTo(parentOf(entry)).at(-1)?.name;
  return joinDetails(contentsOf(entry, tree), formatDay(entry.createdAt), folder && t('files.inFolder', { folder }));
}
