import type { StopReason, TvStatus } from '../../ports/castDriver';
import type { CastErrorCode } from '../../shared/castError';
import { isSameLink } from '../../shared/sameLink';
import type { Reading } from './renderer';
import { hasLanded, type Jump } from './seeking';

/** Durations and positions are rounded, and lag behind the picture. */
const END_MARGIN_SEC = 2;
/** After a longer gap between readings, a film may as well have been stopped as have run out. */
const LONGEST_GUESS_SEC = 10;
const SEEK_LAG_MS = 3_000;
const STATE_LAG_MS = 1_500;

/** One item on the TV, as far as its readings can be believed. */
export interface Playback {
  status: Omit<TvStatus, 'volume' | 'muted' | 'can'>;
  kind: 'timed' | 'live' | 'photo';
  /** The item's URL as this TV spells it. */
  reportedUrl: string | null;
  lastPosition: { sec: number; at: number } | null;
  /** A seek that the readings do not show yet. */
  jump: Jump | null;
  /** When a play or pause was taken that the readings do not show yet. */
  commandedAt: number | null;
}

export const nothingPlaying: Playback = {
  status: {
    state: 'stopped',
    url: null,
    positionSec: null,
    durationSec: null,
    stopReason: null,
    errorCode: null,
    missedStart: false,
  },
  kind: 'timed',
  reportedUrl: null,
  lastPosition: null,
  jump: null,
  commandedAt: null,
};

export const withStatus = (playback: Playback, changes: Partial<Playback['status']>): Playback => ({
  ...playback,
  status: { ...playback.status, ...changes },
});

export const ended = (playback: Playback, stopReason: StopReason, errorCode: CastErrorCode | null = null) =>
  withStatus(playback, { state: 'stopped', positionSec: null, stopReason, errorCode });

export const isAtEnd = (positionSec: number, durationSec: number | null) =>
  durationSec !== null && positionSec >= durationSec - END_MARGIN_SEC;

export function isAnotherItem({ status, reportedUrl }: Playback, { url }: Reading): boolean {
  return url !== null && status.url !== null && url !== reportedUrl && !isSameLink(url, status.url);
}

function estimatePosition({ status, lastPosition }: Playback, now: number): number {
  if (!lastPosition) return 0;
  const playedSec = status.state === 'playing' ? (now - lastPosition.at) / 1000 : 0;
  return lastPosition.sec + Math.min(playedSec, LONGEST_GUESS_SEC);
}

export function afterCommand(playback: Playback, state: 'playing' | 'paused', at: number): Playback {
  if (playback.status.state === 'stopped') return playback;
  const lastPosition = { sec: estimatePosition(playback, at), at };
  return withStatus({ ...playback, lastPosition, commandedAt: at }, { state });
}

export function afterSeek(playback: Playback, toSec: number, at: number): Playback {
  const jump = { fromSec: estimatePosition(playback, at), toSec, at };
  return withStatus({ ...playback, jump, lastPosition: { sec: toSec, at } }, { positionSec: null });
}

/** The end of a film and a press of Stop look the same, so the last position decides. */
function afterStop(playback: Playback, reading: Reading): Playback {
  const reachedSec = Math.max(estimatePosition(playback, reading.at), reading.positionSec ?? 0);
  if (isAtEnd(reachedSec, playback.status.durationSec)) return ended(playback, 'finished');
  return reading.hasError ? ended(playback, 'failed', 'playbackFailed') : ended(playback, 'stopped');
}

function withState(playback: Playback, { state, at }: Reading): Playback {
  if (state !== 'playing' && state !== 'paused') return playback;
  const lags = state !== playback.status.state && at - (playback.commandedAt ?? -Infinity) < STATE_LAG_MS;
  return lags ? playback : withStatus({ ...playback, commandedAt: null }, { state });
}

function believablePosition({ jump, lastPosition }: Playback, { state, positionSec, at }: Reading): number | null {
  if (positionSec === null || state === 'busy') return null;
  if (jump && at - jump.at < SEEK_LAG_MS) return hasLanded(jump, positionSec, at) ? positionSec : null;
  // Renderers read zero for a moment around a seek or a stop. A true return to the start shows a second later.
  const isBlip = positionSec === 0 && state === 'playing' && (lastPosition?.sec ?? 0) > 0;
  return isBlip ? null : positionSec;
}

function withPosition(playback: Playback, reading: Reading): Playback {
  const positionSec = believablePosition(playback, reading);
  const durationSec = playback.kind === 'timed' ? (reading.durationSec ?? playback.status.durationSec) : null;
  const next = withStatus(playback, { positionSec, durationSec });
  if (positionSec !== null) return { ...next, jump: null, lastPosition: { sec: positionSec, at: reading.at } };
  // Where the TV gives no position, the clock still tells its natural end from a stop.
  const isHeldUp = reading.state === 'busy' && playback.status.positionSec === null;
  const sec = isHeldUp ? (playback.lastPosition?.sec ?? 0) : estimatePosition(playback, reading.at);
  return { ...next, lastPosition: { sec, at: reading.at } };
}

/** Takes a reading in. With nothing loaded, it adopts whatever the TV plays. An item that has ended stays ended. */
export function follow(playback: Playback, reading: Reading): Playback {
  const { state, stopReason, url } = playback.status;
  const isActive = reading.state === 'playing' || reading.state === 'paused';
  if (stopReason || (state === 'stopped' && !isActive)) return playback;
  if (isAnotherItem(playback, reading)) return ended(playback, 'replaced');
  // Renderers say STOPPED while a photo is still on the screen.
  if (playback.kind === 'photo') return playback;
  if (reading.state === 'stopped') return afterStop(playback, reading);
  return withState(withPosition(withStatus(playback, { url: url ?? reading.url }), reading), reading);
}
