import { debounce } from 'es-toolkit/function/debounce';
import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import { uniq } from 'es-toolkit/array/uniq';
import { t } from 'i18next';
import { z } from 'zod';
import type { Repository } from '../../ports/repository';
import type { Notices } from '../notices/notices';
import { openCollection, type WatchedRepository } from './collection';

/** Long enough for the collections that open at launch to share one message. */
const GATHER_MS = 1_000;

const toldSchema = z.object({ id: z.string(), count: z.int() });

function placeOf(collection: string): string {
  const places: Partial<Record<string, string>> = t('notices.unreadable.places', { returnObjects: true });
  return places[collection] ?? t('notices.unreadable.elsewhere');
}

/** Tells the viewer of records that cannot be read. They stay in storage, so it remembers which it has told of. */
export function reportUnreadable(repository: Repository, notices: Notices): WatchedRepository {
  const openTold = once(() => openCollection(repository, 'unreadable', toldSchema));
  const counts = new Map<string, number>();

  async function report() {
    const told = await openTold();
    const toldCount = (id: string) => told.get(id)?.count ?? 0;
    const changed = [...counts]
      .map(([id, count]) => ({ id, count }))
      .filter(({ id, count }) => count !== toldCount(id));
    const places = uniq(changed.filter(({ id, count }) => count > toldCount(id)).map(({ id }) => placeOf(id)));
    if (places.length > 0) {
      notices.show({ tone: 'problem', message: t('notices.unreadable.message', { places: places.sort().join(', ') }) });
    }
    await told.put(changed);
  }

  // If this cannot be noted, the next launch merely says it again.
  const reportSoon = debounce(() => void report().catch(noop), GATHER_MS);

  return {
    ...repository,
    noteUnreadable(collection, count) {
      counts.set(collection, count);
      reportSoon();
    },
  };
}
