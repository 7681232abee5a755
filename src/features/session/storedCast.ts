import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import { openCollection } from '../storage/collection';
import type { SessionCore } from './core';
import type { Session } from './state';

const storedCastSchema = z.object({
  id: z.literal('cast'),
  deviceId: z.string(),
  itemId: z.string(),
  entryId: z.string().nullable(),
  url: z.string(),
  /** A resume that has not landed yet, or 0. */
  startSec: z.number(),
});

type StoredCast = z.infer<typeof storedCastSchema>;

function recordOf({ cast, deviceId }: Session): StoredCast | undefined {
  if (!cast?.url || cast.endedBy || !deviceId) return undefined;
  const { item, entryId, url, reachedStart, startSec } = cast;
  return { id: 'cast', deviceId, itemId: item.id, entryId, url, startSec: reachedStart ? 0 : startSec };
}

/** Notes what is being cast and to which TV, so that it can be rejoined, even by the next launch. */
export async function keepCastStored({ repository, store, notices }: SessionCore) {
  const records = await openCollection(repository, 'cast', storedCastSchema);
  /** A TV that is let go plays on. Picking it again rejoins the film, but the next launch leaves it alone. */
  let leftPlaying: StoredCast | undefined;

  function forget() {
    leftPlaying = undefined;
    notices.watch(records.remove(records.all().map(({ id }) => id)));
  }

  store.subscribe((session, before) => {
    const record = recordOf(session);
    if (isEqual(record, recordOf(before))) return;
    if (record) notices.watch(records.put([record]));
    else forget();
    if (!session.tv) leftPlaying = recordOf(before);
  });

  return { get: () => records.get('cast') ?? leftPlaying, forget };
}
