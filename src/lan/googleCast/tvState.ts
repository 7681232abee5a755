import { clamp } from 'es-toolkit/math/clamp';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { TvStatus } from '../../ports/castDriver';
import type { CastErrorCode } from '../../shared/castError';
import {
  afterAppClosed,
  afterEntry,
  afterMediaVanished,
  stopped,
  unknownItem,
  unwrapLoading,
  urlIn,
  type Item,
} from './item';
import type { MediaEntry, ReceiverStatus } from './messages';
import { mediaCommandBits } from './protocol';

type Volume = NonNullable<ReceiverStatus['volume']>;

function toStatus(item: Item, { level, muted, controlType }: Volume, isSeeking: boolean): TvStatus {
  const { state, url, durationSec, stopReason, errorCode, missedStart, supportedCommands } = item;
  const supports = (bit: number) => !item.isPhoto && (supportedCommands === null || (supportedCommands & bit) !== 0);
  return {
    state,
    url,
    positionSec: state === 'loading' || isSeeking || item.isPhoto ? null : item.positionSec,
    durationSec,
    volume: level === undefined ? null : clamp(Math.round(level * 100), 0, 100),
    muted: muted ?? null,
    stopReason,
    errorCode,
    missedStart,
    can: {
      pause: supports(mediaCommandBits.pause),
      seek: supports(mediaCommandBits.seek) && !item.isLive,
      volume: controlType !== 'fixed',
    },
  };
}

export type TvState = ReturnType<typeof createTvState>;

/** Pieces one status together from a receiver's partial ones, and decides which item each of them is about. */
export function createTvState(onChange: (status: TvStatus) => void) {
  let item = stopped(unknownItem, 'stopped');
  let volume: Volume = {};
  const underWay = { seeks: 0, stops: 0 };
  /** Until LOAD is answered, what the TV says may be about the item before. */
  let loadStage: 'unsent' | 'unanswered' | null = null;
  let latestSessionId: number | undefined;
  let sessionIdBeforeLoad: number | undefined;
  /** The code of an error may come before or after the status that reports it. */
  let lastErrorCode: CastErrorCode | null = null;
  let isTakenOver = false;
  /** Ours, and still on the screen if the load that was to replace them never happens. */
  let outgoing: Item[] = [];
  let status = toStatus(item, volume, false);

  function set(next: Item) {
    const before = status;
    item = next.errorCode === 'playbackFailed' && lastErrorCode ? { ...next, errorCode: lastErrorCode } : next;
    status = toStatus(item, volume, underWay.seeks > 0);
    if (!isEqual(before, status)) onChange(status);
  }

  async function count(kind: keyof typeof underWay, work: Promise<void>) {
    underWay[kind]++;
    try {
      await work;
    } finally {
      underWay[kind]--;
      set(item);
    }
  }

  function isAboutItem(entry: MediaEntry) {
    if (item.mediaSessionId === null) return urlIn(entry) === item.url && entry.mediaSessionId !== sessionIdBeforeLoad;
    return (entry.mediaSessionId ?? item.mediaSessionId) === item.mediaSessionId;
  }

  const isOutgoing = (entry: MediaEntry) =>
    outgoing.some(({ mediaSessionId: id, url }) => (id === null ? urlIn(entry) === url : entry.mediaSessionId === id));

  function hearEntry(entry: MediaEntry) {
    const isActive = entry.playerState !== 'IDLE';
    const isForeign = isActive && !isOutgoing(entry);
    latestSessionId = entry.mediaSessionId;
    if (loadStage === 'unsent') return;
    if (item.state === 'stopped') {
      if (isActive && !item.loadedHere) set(afterEntry(unknownItem, entry, Date.now()));
      else if (isForeign && item.stopReason !== 'failed') isTakenOver = true;
    } else if (isAboutItem(entry)) {
      if (isActive || !loadStage) set(afterEntry(item, entry, Date.now()));
      if (item.state === 'playing') loadStage = null;
    } else if (isForeign && !loadStage) {
      set(stopped(item, 'replaced'));
    }
  }

  return {
    status: () => status,
    item: () => item,
    /** What is on the screen now is someone else's. */
    isTakenOver: () => isTakenOver || item.stopReason === 'replaced',
    update: (change: (item: Item) => Item) => set(change(item)),

    beginLoad(requested: Item) {
      loadStage = 'unsent';
      lastErrorCode = null;
      isTakenOver = false;
      if (item.state !== 'stopped') outgoing.push(item);
      set(requested);
    },
    loadSent() {
      loadStage = 'unanswered';
      sessionIdBeforeLoad = latestSessionId;
    },
    /** The answer to LOAD is the one sure way to tell our item from another with the same URL. */
    endLoad(answer: MediaEntry[] = []) {
      loadStage = null;
      const entry = answer.map(unwrapLoading).find(({ idleReason }) => idleReason !== 'INTERRUPTED');
      if (entry) outgoing = [];
      if (entry && item.state !== 'stopped') set(afterEntry(item, entry, Date.now()));
    },

    whileSeeking: (seek: Promise<void>) => count('seeks', seek),
    whileStopping: (stop: Promise<void>) => count('stops', stop),

    hearMedia(entries: MediaEntry[]) {
      entries.map(unwrapLoading).forEach(hearEntry);
    },
    hearNoMedia: () => set(afterMediaVanished(item, Date.now())),
    hearError(code: CastErrorCode) {
      lastErrorCode = code;
      set(item);
    },
    hearAppGone(isReplaced: boolean) {
      latestSessionId = undefined;
      outgoing = [];
      if (loadStage === 'unsent') return;
      set(afterAppClosed(item, underWay.stops > 0 ? 'us' : isReplaced ? 'anotherApp' : 'unknown'));
    },
    hearVolume({ level = volume.level, muted = volume.muted, controlType = volume.controlType }: Volume = {}) {
      volume = { level, muted, controlType };
      set(item);
    },
  };
}
