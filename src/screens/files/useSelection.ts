import { useCallback, useMemo, useState } from 'react';
import type { Entry } from '../../features/files/records';

export type Selection = ReturnType<typeof useSelection>;

/** `ids` is null until the viewer starts selecting. */
export function useSelection(entries: readonly Entry[]) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const chosen = useMemo(() => (ids ? entries.filter(({ id }) => ids.has(id)) : []), [entries, ids]);
  const hasAll = chosen.length === entries.length;

  const toggle = useCallback(({ id }: Entry) => {
    setIds((before) => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);

  return {
    ids,
    chosen,
    hasAll,
    toggle,
    toggleAll: () => setIds(new Set(hasAll ? [] : entries.map(({ id }) => id))),
    stop: useCallback(() => setIds(null), []),
  };
}
