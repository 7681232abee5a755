import type { StopReason, TvStatus } from '../../ports/castDriver';
import type { CastErrorCode } from '../../shared/castError';
import { isPhotoType, type LoadRequest } from './loadCommand';
import type { MediaEntry } from './messages';

/** A start lands on a key frame, which can come a little before the position asked for. */
const KEY_FRAME_SLACK_SEC = 3;
const NEAR_END_SEC = 2;

/** What is known of one piece of media on the TV. The functions here are the rules by which that changes. */
export interface Item extends Omit<TvStatus, 'volume' | 'muted' | 'can'> {
  mediaSessionId: number | null;
  loadedHere: boolean;
  isPhoto: boolean;
  isLive: boolean;
  startSec: number;
  supportedCommands: number | null;
  /** While loading: where the TV claims to be playing, if it does. */
  claimedSec: number | null;
  /** When `positionSec` was last heard, in epoch milliseconds. */
  heardAt: number;
}

export const unknownItem: Item = {
  state: 'loading',
  url: null,
  positionSec: null,
  durationSec: null,
  stopReason: null,
  errorCode: null,
  missedStart: false,
  mediaSessionId: null,
  loadedHere: false,
  isPhoto: false,
  isLive: false,
  startSec: 0,
  supportedCommands: null,
  claimedSec: null,
  heardAt: 0,
};

export function requestedItem({ url, mime, isLive, startSec }: LoadRequest): Item {
  return { ...unknownItem, url, isLive, loadedHere: true, isPhoto: isPhotoType(mime), startSec: isLive ? 0 : startSec };
}

export function stopped(item: Item, stopReason: StopReason, errorCode: CastErrorCode = 'playbackFailed'): Item {
  return { ...item, state: 'stopped', stopReason, errorCode: stopReason === 'failed' ? errorCode : null };
}

/** While it loads, a receiver says IDLE, perhaps of the item before, and describes the new one on the side. */
export function unwrapLoading(entry: MediaEntry): MediaEntry {
  if (!entry.extendedStatus) return entry;
  const { media, mediaSessionId = entry.mediaSessionId } = entry.extendedStatus;
  if (entry.playerState === 'IDLE') return { playerState: 'LOADING', mediaSessionId, media };
  return { ...entry, media: entry.media ?? media };
}

export const urlIn = ({ media }: MediaEntry) => media?.contentUrl ?? media?.contentId ?? null;

export function isShortOfStart({ state, claimedSec, startSec }: Item): boolean {
  return state === 'loading' && claimedSec !== null && claimedSec < startSec - KEY_FRAME_SLACK_SEC;
}

function merge(item: Item, entry: MediaEntry, now: number): Item {
  const { contentType = '', streamType, duration = 0 } = entry.media ?? {};
  const isLive = item.isLive || streamType === 'LIVE';
  const hasPosition = entry.currentTime !== undefined && entry.playerState !== 'IDLE';
  return {
    ...item,
    isLive,
    startSec: isLive ? 0 : item.startSec,
    url: item.url ?? urlIn(entry),
    mediaSessionId: entry.mediaSessionId ?? item.mediaSessionId,
    isPhoto: item.isPhoto || isPhotoType(contentType),
    durationSec: isLive ? null : duration > 0 ? duration : item.durationSec,
    supportedCommands: entry.supportedMediaCommands ?? item.supportedCommands,
    ...(hasPosition && { positionSec: Math.max(0, entry.currentTime ?? 0), heardAt: now }),
  };
}

function afterPlaying(item: Item, positionSec: number | undefined): Item {
  if (item.state !== 'loading' || !item.loadedHere || positionSec === undefined) return { ...item, state: 'playing' };
  const { claimedSec, startSec, missedStart } = item;
  const hasMoved = claimedSec !== null && positionSec > claimedSec;
  // The jump that a seek makes is not movement.
  const hasArrived = positionSec >= startSec && !isShortOfStart(item);
  if (hasMoved && (hasArrived || missedStart))
    return { ...item, state: 'playing', missedStart: positionSec < startSec };
  return { ...item, claimedSec: positionSec };
}

/** Some receivers pass through PAUSED on their way to playing. */
function afterPaused(item: Item): Item {
  const isStarting = item.state === 'loading' && item.loadedHere && item.claimedSec === null;
  return isStarting ? item : { ...item, state: 'paused' };
}

const finished = (item: Item) => stopped({ ...item, positionSec: item.durationSec ?? item.positionSec }, 'finished');

function afterIdle(item: Item, { idleReason, loadingItemId }: MediaEntry): Item {
  switch (idleReason) {
    case 'FINISHED':
      // With an item loading, another sender's queue goes on, and ours must not cut in.
      return loadingItemId === undefined ? finished(item) : stopped(item, 'replaced');
    case 'CANCELLED':
      return stopped(item, 'stopped');
    case 'INTERRUPTED':
      return stopped(item, 'replaced');
    case 'ERROR':
      return stopped(item, 'failed');
    default:
      return item;
  }
}

/** A photo on the screen reads as PLAYING, PAUSED or FINISHED, depending on the receiver. */
const showsPhoto = ({ playerState, idleReason }: MediaEntry) =>
  playerState === 'PLAYING' || playerState === 'PAUSED' || idleReason === 'FINISHED';

export function afterEntry(before: Item, entry: MediaEntry, now: number): Item {
  const item = merge(before, entry, now);
  if (item.isPhoto && showsPhoto(entry)) return { ...item, state: 'playing' };
  if (entry.playerState === 'PLAYING') return afterPlaying(item, entry.currentTime);
  if (entry.playerState === 'PAUSED') return afterPaused(item);
  return entry.playerState === 'IDLE' ? afterIdle(item, entry) : { ...item, claimedSec: null };
}

/**
 * A receiver gives its idle reason only once, so a sender that was away has to go by the clock. That is safe while
 * the app is still open, which it is for only a few minutes after an end.
 */
export function afterMediaVanished(item: Item, now: number): Item {
  if (item.state === 'stopped' || item.state === 'loading' || item.isPhoto) return item;
  const reachedSec = (item.positionSec ?? -Infinity) + (now - item.heardAt) / 1000;
  const ranOut = item.state === 'playing' && reachedSec >= (item.durationSec ?? Infinity) - NEAR_END_SEC;
  return ranOut ? finished(item) : stopped(item, 'stopped');
}

export function afterAppClosed(item: Item, by: 'us' | 'anotherApp' | 'unknown'): Item {
  // The next app may be listed only a moment after ours has gone.
  if (by === 'anotherApp' && (!item.stopReason || item.stopReason === 'receiverQuit')) return stopped(item, 'replaced');
  if (item.stopReason) return item;
  if (by === 'us') return stopped(item, 'stopped');
  if (item.state === 'loading') return stopped(item, 'failed');
  return stopped(item, item.state === 'paused' || item.isPhoto ? 'receiverQuit' : 'stopped');
}
