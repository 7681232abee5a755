import { clamp } from 'es-toolkit/math/clamp';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Repository } from '../../ports/repository';
import type { Notices } from '../notices/notices';
import { openCollection } from '../storage/collection';
import { queueItemSchema, type Castable, type QueueItem } from './item';
import { ORDER_GAP, placeAt } from './ordering';

/** How far back Previous reaches among casts that never ran to their end. */
const MAX_PLAYED = 50;

const cursorSchema = z.object({ id: z.literal('cursor'), itemId: z.string() });

/** One ordered list, cut at its cursor. */
export interface QueueState {
  played: QueueItem[];
  current: QueueItem | null;
  waiting: QueueItem[];
}

export interface CastQueue {
  store: StoreApi<QueueState>;
  add(castables: readonly Castable[]): void;
  /** Both are places in `waiting`. */
  reorder(from: number, to: number): void;
  remove(matches: (item: QueueItem) => boolean): void;
  clearWaiting(): void;
  retitle(fileId: string, title: string): void;
  /** The rest is for the session, which plays whatever becomes current. */
  insertAsCurrent(castable: Castable): QueueItem;
  /** A waiting item moves up to the cursor first, so that none is passed over. */
  makeCurrent(item: QueueItem): void;
  dropPlayed(): void;
}

type Needs = { repository: Repository; notices: Notices; newId(): string };

export async function openQueue({ repository, newId, notices }: Needs): Promise<CastQueue> {
  const [records, cursors] = await Promise.all([
    openCollection(repository, 'queue', queueItemSchema),
    openCollection(repository, 'queueCursor', cursorSchema),
  ]);
  // Held apart from the records: when storage is full, the evening's queue must still play in order.
  let items: QueueItem[] = [];
  const store = createStore<QueueState>(() => arrange([...records.all()], cursors.get('cursor')?.itemId));
  const cursorIndex = () => store.getState().played.length - (store.getState().current ? 0 : 1);
  const without = (item: QueueItem) => items.filter(({ id }) => id !== item.id);

  function arrange(unsorted: QueueItem[], cursorId: string | undefined): QueueState {
    items = unsorted.sort((one, other) => one.order - other.order);
    const at = items.findIndex(({ id }) => id === cursorId);
    return { played: items.slice(0, Math.max(at, 0)), current: items[at] ?? null, waiting: items.slice(at + 1) };
  }

  function change(written: QueueItem[], removed: QueueItem[], cursor: QueueItem | null = store.getState().current) {
    const touched = new Set([...written, ...removed].map(({ id }) => id));
    const cursorMoved = cursor && cursor.id !== cursors.get('cursor')?.itemId;
    store.setState(arrange([...items.filter(({ id }) => !touched.has(id)), ...written], cursor?.id));
    notices.watch(
      Promise.all([
        records.put(written),
        cursors.put(cursorMoved ? [{ id: 'cursor', itemId: cursor.id }] : []),
        records.remove(removed.map(({ id }) => id)),
      ]),
    );
  }

  return {
    store,

    add(castables) {
      const last = items.at(-1)?.order ?? 0;
      change(
        castables.map((castable, index) => ({ ...castable, id: newId(), order: last + (index + 1) * ORDER_GAP })),
        [],
      );
    },

    reorder(from, to) {
      const { waiting } = store.getState();
      const item = waiting[from];
      if (item) change(placeAt(without(item), item, cursorIndex() + 1 + clamp(to, 0, waiting.length - 1)), []);
    },

    remove(matches) {
      const stillPlayed = items.slice(0, cursorIndex() + 1).filter((item) => !matches(item));
      change([], items.filter(matches), stillPlayed.at(-1) ?? null);
    },

    clearWaiting: () => change([], store.getState().waiting),

    retitle(fileId, title) {
      const retitled = items.flatMap((item) =>
        item.sourceType === 'file' && item.refId === fileId ? { ...item, file: { ...item.file, title } } : [],
      );
      change(retitled, []);
    },

    insertAsCurrent(castable) {
      const item = { ...castable, id: newId(), order: 0 };
      change(placeAt(items, item, cursorIndex() + 1), [], item);
      change([], store.getState().played.slice(0, -MAX_PLAYED));
      return item;
    },

    makeCurrent(item) {
      const passesOthers = store.getState().waiting.findIndex(({ id }) => id === item.id) > 0;
      change(passesOthers ? placeAt(without(item), item, cursorIndex() + 1) : [], [], item);
    },

    dropPlayed: () => change([], store.getState().played),
  };
}
