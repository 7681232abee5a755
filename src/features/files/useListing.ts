import { noop } from 'es-toolkit/function/noop';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useRecords } from '../storage/hooks';
import { useStoredSort, useTree } from './context';
import type { Entry, FolderId } from './records';
import { searchNames } from './search';
import { sortEntries, usualSort, type Sort } from './sorting';

export const useSort = (): Sort => useRecords(useStoredSort())[0] ?? usualSort;

/** A folder's entries or, while there is a query, the matches in all of My Documents. */
export function useListing(folderId: FolderId, query: string) {
  const tree = useTree();
  const sort = useSort();
  const [matches, setMatches] = useState<Entry[] | null>(null);
  const inFolder = useMemo(() => sortEntries(tree.childrenOf(folderId), sort, tree), [folderId, sort, tree]);
  if (query === '' && matches) setMatches(null);

  useEffect(() => {
    if (query === '') return;
    const search = new AbortController();
    const show = (found: Entry[]) => search.signal.aborted || startTransition(() => setMatches(found));
    searchNames(tree.entries, query, search.signal).then(show, noop);
    return () => search.abort();
  }, [query, tree]);

  return { entries: matches ?? inFolder, areMatches: matches !== null };
}
