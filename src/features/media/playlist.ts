import { shuffle } from 'es-toolkit/array/shuffle';
import type { Playlist } from '../session/lineup';
import type { LocalMedia } from './localMedia';

export interface PlayOrder {
  shuffle: boolean;
  repeat: 'off' | 'all' | 'one';
}

export const inListOrder: PlayOrder = { shuffle: false, repeat: 'off' };

export interface LocalPlaylist extends Playlist {
  /** Stands on `first`, by itself if the list lacks it. */
  open(first: LocalMedia, list: readonly LocalMedia[]): void;
  list(): readonly LocalMedia[];
  current(): LocalMedia | null;
  peek(direction: 'previous' | 'next'): LocalMedia | null;
  step(direction: 'previous' | 'next' | 'finished'): LocalMedia | null;
  drop(refIds: ReadonlySet<string>): void;
}

/** Walks the list that an item was tapped in. A shuffle plays every item once before any plays again. */
export function createPlaylist(playOrder: () => PlayOrder = () => inListOrder): LocalPlaylist {
  let listed: readonly LocalMedia[] = [];
  let shuffled: readonly LocalMedia[] | null = null;
  let current: LocalMedia | null = null;
  const isCurrent = ({ refId }: LocalMedia) => refId === current?.refId;

  function ordered() {
    if (playOrder().shuffle)
      shuffled ??= [...listed.filter(isCurrent), ...shuffle(listed.filter((one) => !isCurrent(one)))];
    else shuffled = null;
    return shuffled ?? listed;
  }

  function peek(direction: 'previous' | 'next') {
    const items = ordered();
    const at = items.findIndex(isCurrent);
    if (at < 0) return null;
    const target = at + (direction === 'next' ? 1 : -1);
    return items[playOrder().repeat === 'all' ? (target + items.length) % items.length : target] ?? null;
  }

  return {
    peek,
    has: (direction) => peek(direction) !== null,
    list: () => listed,
    current: () => current,

    open(first, list) {
      current = first;
      listed = list.some(isCurrent) ? list : [first];
      shuffled = null;
    },

    step(direction) {
      if (direction === 'finished' && playOrder().repeat === 'one') return current;
      const reached = peek(direction === 'previous' ? direction : 'next');
      current = reached ?? current;
      return reached;
    },

    drop(refIds) {
      const stays = ({ refId }: LocalMedia) => !refIds.has(refId);
      listed = listed.filter(stays);
      shuffled &&= shuffled.filter(stays);
      if (current && !stays(current)) current = null;
    },
  };
}
