import { compact } from 'es-toolkit/array/compact';
import { Mutex } from 'es-toolkit/promise/mutex';
import type { ZodType } from 'zod';
import type { Unsubscribe } from '../../ports/events';
import type { Repository } from '../../ports/repository';
import { createEmitter } from '../../shared/emitter';
import { inSlices } from '../../shared/slices';

export class StorageError extends Error {
  override readonly name = 'StorageError';
}

/** Stored records, held in memory. A change shows at once; if storage refuses it, it is undone and rejects. */
export interface Collection<Item> {
  get(id: string): Item | undefined;
  /** The same array until something changes. */
  all(): readonly Item[];
  put(items: readonly Item[]): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

export interface WatchedRepository extends Repository {
  /** Hears how many records each collection left out as it opened. */
  noteUnreadable?(collection: string, count: number): void;
}

export async function openCollection<Item extends { id: string }>(
  repository: WatchedRepository,
  name: string,
  schema: ZodType<Item>,
): Promise<Collection<Item>> {
  type Change = { id: string; value: Item | null };

  const records = await repository.readAll(name);
  const valid = await inSlices(records, (slice) => compact(slice.map((record) => schema.safeParse(record).data)));
  const stored = new Map<string, Item>(valid.map((item) => [item.id, item]));
  repository.noteUnreadable?.(name, records.length - stored.size);
  const shown = new Map(stored);
  const events = createEmitter<{ changed: [] }>();
  const writing = new Mutex();
  let snapshot: Item[] | null = null;

  function apply(items: Map<string, Item>, changes: Change[]) {
    for (const { id, value } of changes) {
      if (value) items.set(id, value);
      else items.delete(id);
    }
  }

  function show(changes: Change[]) {
    apply(shown, changes);
    snapshot = null;
    events.emit('changed');
  }

  async function write(changes: Change[]) {
    if (changes.length === 0) return;
    show(changes);
    await writing.acquire();
    try {
      await repository.write(name, changes);
      apply(stored, changes);
    } catch (cause) {
      const notOvertaken = changes.filter(({ id, value }) => (shown.get(id) ?? null) === value);
      show(notOvertaken.map(({ id }) => ({ id, value: stored.get(id) ?? null })));
      throw new StorageError(`Could not write ${name}`, { cause });
    } finally {
      writing.release();
    }
  }

  return {
    get: (id) => shown.get(id),
    all: () => (snapshot ??= [...shown.values()]),
    put: (items) => write(items.map((value) => ({ id: value.id, value }))),
    remove: (ids) => write(ids.map((id) => ({ id, value: null }))),
    subscribe: (listener) => events.on('changed', listener),
  };
}
