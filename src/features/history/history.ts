import { orderBy } from 'es-toolkit/array/orderBy';
import type { Emits } from '../../ports/events';
import type { Repository } from '../../ports/repository';
import { createEmitter } from '../../shared/emitter';
import type { WebVideo } from '../detection/webVideo';
import type { Notices } from '../notices/notices';
import { openCollection, type Collection } from '../storage/collection';
import { derived } from '../storage/derived';
import { historyEntrySchema, type WebHistoryEntry } from './entry';

const MAX_ENTRIES = 500;
/** TVs round a duration, and the page's exact one is what recognises the video tomorrow. */
const DURATION_ROUNDING_SEC = 2;

export interface WatchHistory extends Pick<Collection<WebHistoryEntry>, 'get' | 'subscribe'>, Emits<{ cleared: [] }> {
  /** Newest first. */
  all(): readonly WebHistoryEntry[];
  /** Writes or refreshes the entry as a cast starts. `entryId` names the entry when its link has changed. */
  noteCast(video: WebVideo, entryId: string | null): WebHistoryEntry;
  /** Does nothing for an entry that has been deleted. */
  savePosition(entryId: string, positionSec: number, durationSec: number | null): Promise<void>;
  remove(entryId: string): Promise<void>;
  /** Undoes `remove`, unless the video has been cast again since. */
  restore(entry: WebHistoryEntry): Promise<void>;
  clear(): Promise<void>;
}

type Needs = { repository: Repository; notices: Notices; newId(): string };

export async function openHistory({ repository, newId, notices }: Needs): Promise<WatchHistory> {
  const entries = await openCollection(repository, 'history', historyEntrySchema);
  const events = createEmitter<{ cleared: [] }>();
  const all = derived(entries, (unsorted) => orderBy(unsorted, ['playedAt'], ['desc']));
  const withLink = (url: string) => entries.all().find(({ mediaUrl }) => mediaUrl === url);
  const idsOf = (some: readonly WebHistoryEntry[]) => some.map(({ id }) => id);

  return {
    all,
    get: entries.get,
    subscribe: entries.subscribe,
    on: events.on,

    noteCast(video, entryId) {
      const known = withLink(video.mediaUrl) ?? entries.get(entryId ?? '');
      const entry = historyEntrySchema.parse({
        ...video,
        id: known?.id ?? newId(),
        posterUrl: video.posterUrl ?? known?.posterUrl ?? null,
        durationSec: video.isLive ? null : (known?.durationSec ?? video.durationSec),
        playedAt: new Date().toISOString(),
        lastPositionSec: known?.lastPositionSec ?? 0,
      });
      const oldest = () => idsOf(all().filter(({ id }) => id !== entry.id)).slice(MAX_ENTRIES - 1);
      notices.watch(entries.put([entry]).then(() => entries.remove(oldest())));
      return entry;
    },

    async savePosition(entryId, lastPositionSec, reportedSec) {
      const entry = entries.get(entryId);
      if (!entry || entry.isLive) return;
      const agrees = entry.durationSec && Math.abs(entry.durationSec - (reportedSec ?? 0)) < DURATION_ROUNDING_SEC;
      const durationSec = agrees || !reportedSec ? entry.durationSec : reportedSec;
      if (lastPositionSec === entry.lastPositionSec && durationSec === entry.durationSec) return;
      await entries.put([{ ...entry, lastPositionSec, durationSec }]);
    },

    remove: (entryId) => entries.remove([entryId]),
    restore: (entry) => entries.put(withLink(entry.mediaUrl) ? [] : [entry]),

    async clear() {
      await entries.remove(idsOf(entries.all()));
      events.emit('cleared');
    },
  };
}
