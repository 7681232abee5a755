import { clearTimeout, setTimeout } from 'node:timers';
import { clamp } from 'es-toolkit';
import type { Emits } from '../../src/ports/events';
import { createEmitter } from '../../src/shared/emitter';
import { LoadError, type LoadFailure } from './download';
import { inspectMedia, type MediaInfo } from './inspectMedia';

export interface PlayerSnapshot {
  /** `idle` until the first load. A stopped player still names what it last played. */
  state: 'idle' | 'loading' | 'playing' | 'paused' | 'stopped';
  url: string | null;
  title: string | null;
  mime: string | null;
  kind: MediaInfo['kind'] | null;
  positionSec: number;
  durationSec: number | null;
  isLive: boolean;
  /** 0 to 100. */
  volume: number;
  muted: boolean;
  stopReason: 'ended' | 'stopped' | 'failed' | null;
  failure: LoadFailure | null;
  loadCount: number;
}

interface LoadOptions {
  title?: string;
  mime?: string;
  startSec?: number;
  /** True by default. When false the media waits, paused, for `play`. */
  autoplay?: boolean;
  requestHeaders?: Record<string, string>;
  /** Runs while still loading. Throw to refuse the media, or stay pending to go on loading. */
  accept?: (media: MediaInfo) => void | Promise<void>;
}

type PlayerEvents = { changed: [snapshot: PlayerSnapshot] };

export interface Player extends Emits<PlayerEvents> {
  /** Rejects with a `LoadError`, whose reason is `cancelled` when a stop or another load came first. */
  load(url: string, options?: LoadOptions): Promise<MediaInfo>;
  play(): void;
  pause(): void;
  stop(): void;
  seek(positionSec: number): void;
  setVolume(volume: number): void;
  setMuted(muted: boolean): void;
  snapshot(): PlayerSnapshot;
}

const nothingLoaded = { kind: null, positionSec: 0, durationSec: null, isLive: false, stopReason: null, failure: null };
const switchedOn = {
  state: 'idle',
  url: null,
  title: null,
  mime: null,
  volume: 30,
  muted: false,
  loadCount: 0,
} as const;

/** What a TV does whichever protocol drives it: it fetches a link and keeps time. */
export function createPlayer(): Player {
  const { on, emit } = createEmitter<PlayerEvents>();
  let current: PlayerSnapshot = { ...switchedOn, ...nothingLoaded };
  let updatedAt = performance.now();
  let endTimer: NodeJS.Timeout | undefined;
  let loading = new AbortController();

  function snapshot(): PlayerSnapshot {
    const isRunning = current.state === 'playing' && current.kind !== 'photo';
    const elapsedSec = isRunning ? (performance.now() - updatedAt) / 1000 : 0;
    return { ...current, positionSec: Math.min(current.positionSec + elapsedSec, current.durationSec ?? Infinity) };
  }

  function update(changes: Partial<PlayerSnapshot>) {
    current = { ...snapshot(), ...changes };
    updatedAt = performance.now();
    clearTimeout(endTimer);
    const { state, durationSec, positionSec } = current;
    if (state === 'playing' && durationSec !== null) {
      const end = () => update({ state: 'stopped', stopReason: 'ended', positionSec: durationSec });
      endTimer = setTimeout(end, (durationSec - positionSec) * 1000).unref();
    }
    emit('changed', current);
  }

  async function load(url: string, options: LoadOptions = {}) {
    const { title = null, mime = null, startSec = 0, autoplay = true, requestHeaders, accept } = options;
    loading.abort();
    const { signal } = (loading = new AbortController());
    update({ ...nothingLoaded, state: 'loading', url, title, mime, loadCount: current.loadCount + 1 });
    try {
      const media = await inspectMedia(url, { requestHeaders, signal });
      await accept?.(media);
      signal.throwIfAborted();
      const { kind, durationSec, isLive } = media;
      const positionSec = isLive ? 0 : clamp(startSec, 0, durationSec ?? Infinity);
      update({ state: autoplay ? 'playing' : 'paused', kind, durationSec, isLive, positionSec });
      return media;
    } catch (error) {
      if (signal.aborted) throw new LoadError('cancelled');
      update({
        state: 'stopped',
        stopReason: 'failed',
        failure: error instanceof LoadError ? error.reason : 'notMedia',
      });
      throw error;
    }
  }

  return {
    on,
    load,
    snapshot,
    play() {
      if (current.state === 'paused') update({ state: 'playing' });
      else if (current.state === 'stopped' && current.kind)
        update({ state: 'playing', positionSec: 0, stopReason: null });
    },
    pause() {
      if (current.state === 'playing') update({ state: 'paused' });
    },
    stop() {
      if (current.state === 'idle' || current.state === 'stopped') return;
      loading.abort();
      update({ state: 'stopped', stopReason: 'stopped', positionSec: 0 });
    },
    seek(positionSec) {
      if (current.isLive || (current.state !== 'playing' && current.state !== 'paused')) return;
      update({ positionSec: clamp(positionSec, 0, current.durationSec ?? Infinity) });
    },
    setVolume: (volume) => update({ volume: clamp(Math.round(volume), 0, 100) }),
    setMuted: (muted) => update({ muted }),
  };
}
