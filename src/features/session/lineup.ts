import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../ports/events';
import type { WebVideo } from '../detection/webVideo';
import { detailsOf, type Castable, type QueueItem } from '../queue/item';
import { later, type SessionCore } from './core';
import type { Playback, StartOptions } from './playback';
import { carryOnPoint } from './state';

/** The list that an item was tapped in, which is walked while nothing is queued. */
export interface Playlist {
  has(direction: 'previous' | 'next'): boolean;
  /** Moves along the list. `finished` is a natural end, which may repeat the item. */
  step(direction: 'previous' | 'next' | 'finished'): Castable | null;
  /** For a list whose `has` can change, as when repeat is switched on. */
  subscribe?(listener: () => void): Unsubscribe;
}

export interface CastRequest {
  media: Castable;
  /** 0 starts over. By default a web video resumes from its History entry. */
  startSec?: number;
  /** All the videos of the open page that this one was just found on. Without it, a link counts as a saved one. */
  foundWith?: readonly WebVideo[];
  playlist?: Playlist;
}

export type Lineup = ReturnType<typeof createLineup>;

/** Decides what plays, and what plays next. */
export function createLineup(core: SessionCore, playback: Playback) {
  const { queue } = core;
  /** What the viewer asked for, or null when the current item came from the queue. */
  const store = createStore<{ request: CastRequest | null }>(() => ({ request: null }));
  const playlist = () => (queue.store.getState().waiting.length > 0 ? undefined : store.getState().request?.playlist);

  let leavePlaylist: Unsubscribe | undefined;

  function setRequest(request: CastRequest | null) {
    leavePlaylist?.();
    leavePlaylist = request?.playlist?.subscribe?.(() => store.setState({ request }));
    store.setState({ request });
  }

  function queued(direction: 'previous' | 'next' | 'finished') {
    const { played, current, waiting } = queue.store.getState();
    if (direction !== 'previous') return waiting[0];
    // After a restart or a disconnect the cursor's own item is the one that played last.
    return current && current.id !== core.now().currentItemId ? current : played.at(-1);
  }

  function isAgain({ media, playlist: list }: CastRequest) {
    const [{ cast }, { current }] = [core.now(), queue.store.getState()];
    if (current?.id !== cast?.item.id) return media.refId === current?.refId;
    const sameEntry = media.sourceType === 'web' && media.entryId !== null && media.entryId === cast?.entryId;
    return sameEntry || media.refId === cast?.item.refId || (!!list && list === store.getState().request?.playlist);
  }

  function cast(request: CastRequest) {
    const { current } = queue.store.getState();
    if (isAgain(request)) queue.remove(({ id }) => id === current?.id);
    setRequest(request);
    playback.start(queue.insertAsCurrent(request.media), { startSec: request.startSec });
  }

  function playQueued(item: QueueItem) {
    setRequest(null);
    queue.makeCurrent(item);
    playback.start(item);
  }

  function step(direction: 'previous' | 'next' | 'finished'): boolean {
    if (!core.now().tv) return false;
    const list = playlist();
    const media = list?.step(direction);
    if (media) cast({ media, playlist: list });
    if (list) return !!media;

    const item = queued(direction);
    if (item) playQueued(item);
    return !!item;
  }

  const runOut = () => queue.remove(() => true);

  /** A photo has no end of its own. One that was cast by itself stays until something is queued behind it. */
  function timePhoto() {
    const item = core.now().cast?.item;
    if (!item || detailsOf(item).kind !== 'photo') return;
    later(core.turn(), core.preferences.get().slideshowSec * 1000, () => {
      if (queue.store.getState().waiting.length > 0) return void step('finished');
      if (store.getState().request) return timePhoto();
      core.notices.watch(playback.stop());
      runOut();
    });
  }

  /** The Remote and Previous would go on showing what was watched last. */
  function forgetWhatIsOver() {
    const session = core.now();
    if (session.cast && !session.cast.endedBy) return;
    const { waiting } = queue.store.getState();
    queue.remove((item) => !waiting.includes(item));
    if (session.cast) core.dispatch({ type: 'castDropped' });
  }

  core.history.on('cleared', forgetWhatIsOver);
  playback.on('finished', () => step('finished') || runOut());
  playback.on('began', timePhoto);
  playback.on('rejoined', timePhoto);

  return {
    store,
    cast,
    playQueued,
    step,

    has: (direction: 'previous' | 'next'): boolean => playlist()?.has(direction) ?? !!queued(direction),

    /** Loads the current item again, from where it had got to, and by the protocol that was playing it. */
    carryOn(options: StartOptions = {}) {
      const { cast: active } = core.now();
      if (!active) return;
      const isQueued = queue.store.getState().current?.id === active.item.id;
      const item = isQueued ? active.item : queue.insertAsCurrent(active.item);
      const protocol = active.confirmedSec === null ? undefined : core.device()?.protocol;
      playback.start(item, { startSec: carryOnPoint(active), isSameCast: !active.endedBy, protocol, ...options });
    },
  };
}
