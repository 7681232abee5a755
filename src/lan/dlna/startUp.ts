import { ended, follow, isAnotherItem, isAtEnd, withStatus, type Playback } from './playback';
import type { Reading } from './renderer';
import { hasLanded, reachableTarget, type Jump } from './seeking';

/** How long a TV gets to act on a command, or to stop repeating what was true of the item before. */
const GRACE_MS = 600;
const LONGEST_GRACE_MS = 1_800;
const MAX_PLAYS = 3;
/** Seeks that a TV may ignore while the film runs, before the film is left to play from its start. */
const MAX_MISSED_SEEKS = 3;

export type Step =
  { do: 'wait' | 'play' | 'reload' } | { do: 'seek'; toSec: number } | { do: 'report'; playback: Playback };

const WAIT: Step = { do: 'wait' };
const report = (playback: Playback): Step => ({ do: 'report', playback });

/** All that is known between a TV's taking an item and its really playing it. */
export interface StartUp {
  playback: Playback;
  startSec: number;
  /** The item's length as the app knows it, for a TV that is never caught reporting one. */
  expectedSec: number | null;
  previousUrl: string | null;
  /** A seek that freezes the picture for this long is given up. */
  stallMs: number;
  /** Nothing of the item can have played before this. */
  loadedAt: number;
  plays: { taken: number; offered: number; at: number };
  seeks: { sent: number; missed: number; first: Jump; at: number } | null;
  /** When the TV first said that it plays. */
  activeAt: number | null;
  movedAt: number | null;
  /** When the state or the position last changed in any way. */
  changedAt: number;
  last: Reading | null;
}

export const justLoaded = {
  loadedAt: 0,
  plays: { taken: 0, offered: 0, at: 0 },
  seeks: null,
  activeAt: null,
  movedAt: null,
  changedAt: 0,
  last: null,
} satisfies Partial<StartUp>;

const graceAfter = (attempts: number) => Math.min(GRACE_MS * attempts, LONGEST_GRACE_MS);

/** Forwards at about the speed of the clock, unlike the leap from the previous item's position or to a seek's echo. */
function hasMoved(last: Reading | null, { positionSec, at }: Reading): boolean {
  if (positionSec === null || last?.positionSec == null) return false;
  return positionSec > last.positionSec && positionSec - last.positionSec < (at - last.at) / 1000 + 5;
}

function confirm({ playback }: StartUp, reading: Reading, missedStart = playback.status.missedStart): Step {
  return report(follow(withStatus(playback, { state: 'playing', missedStart }), reading));
}

/** While the answer to Play was lost, a clip ran out: the TV knows its length, and has let go of its URL. */
function hasPlayedUnseen({ startSec, expectedSec, loadedAt }: StartUp, { url, durationSec, hasError, at }: Reading) {
  if (startSec > 0 || url !== null || hasError || !expectedSec || !durationSec) return false;
  return Math.abs(durationSec - expectedSec) <= 1 && at - loadedAt >= durationSec * 1000;
}

function beforePlaying(startUp: StartUp, reading: Reading): Step {
  const { playback, plays } = startUp;
  if (hasPlayedUnseen(startUp, reading)) return report(ended(playback, 'finished'));
  const waitedMs = reading.at - plays.at;
  if (plays.taken === 0) return waitedMs >= graceAfter(plays.offered) / 3 ? { do: 'play' } : WAIT;
  if (waitedMs < GRACE_MS) return WAIT;
  if (reading.hasError) return report(ended(playback, 'failed', 'playbackFailed'));
  if (playback.kind === 'photo') return confirm(startUp, reading);
  return plays.taken < MAX_PLAYS && waitedMs >= LONGEST_GRACE_MS ? { do: 'play' } : WAIT;
}

/** A position that there was no time to reach is left over from the item before. */
function playedSec({ loadedAt, activeAt, last }: StartUp, { positionSec, at }: Reading): number {
  const secondsSince = (moment?: number | null) => (at - (moment ?? at)) / 1000;
  const carriedOnSec = (last?.positionSec ?? 0) + secondsSince(last?.at);
  return Math.min(Math.max(secondsSince(activeAt), carriedOnSec, positionSec ?? 0), secondsSince(loadedAt));
}

function stoppedEarly(startUp: StartUp, reading: Reading): Step {
  const { playback, seeks, last, startSec, expectedSec } = startUp;
  // A saved position is not given up on a guess.
  const guessedSec = startSec === 0 && expectedSec ? expectedSec : null;
  const durationSec = playback.kind === 'timed' ? (last?.durationSec ?? reading.durationSec ?? guessedSec) : null;
  // A short clip can be over before a clock that counts whole seconds has moved, or between two slow readings.
  if (!reading.hasError && isAtEnd(playedSec(startUp, reading), durationSec)) {
    return report(ended(withStatus(playback, { durationSec }), 'finished'));
  }
  // A seek stops some renderers when the site serves no byte ranges.
  return seeks ? { do: 'reload' } : report(ended(playback, 'failed', 'playbackFailed'));
}

function towardsStart(startUp: StartUp, reading: Reading, isAlive: boolean): Step {
  const { seeks, changedAt, startSec, stallMs } = startUp;
  const { positionSec, durationSec, at } = reading;
  // The link now leads to a shorter video. A seek to its end would count the film as watched.
  if (startSec > (durationSec ?? Infinity)) return isAlive ? confirm(startUp, reading, true) : WAIT;
  const seek: Step = { do: 'seek', toSec: reachableTarget(startSec, durationSec) };
  // Until a renderer has opened the file, it acknowledges a seek and ignores it.
  if (!seeks) return durationSec !== null || isAlive ? seek : WAIT;

  if (!isAlive && at - Math.max(seeks.first.at, changedAt) > stallMs) return { do: 'reload' };
  const isThere =
    positionSec === null ? seeks.missed === 0 : hasLanded({ ...seeks.first, toSec: seek.toSec }, positionSec, at);
  if (isThere) return isAlive ? confirm(startUp, reading) : WAIT;
  if (at - seeks.at < graceAfter(seeks.sent)) return WAIT;
  return isAlive && seeks.missed >= MAX_MISSED_SEEKS ? confirm(startUp, reading, true) : seek;
}

function decide(startUp: StartUp, reading: Reading): Step {
  const { playback, activeAt, movedAt, startSec } = startUp;
  if (reading.state === 'busy') return WAIT;
  if (activeAt === null) return beforePlaying(startUp, reading);
  if (playback.kind === 'photo') return confirm(startUp, reading);
  if (reading.state === 'stopped') return stoppedEarly(startUp, reading);

  // Renderers say PLAYING to a dead link. Their word counts only if they have no position to show.
  const givesNoPosition = reading.positionSec === null && reading.at - activeAt >= GRACE_MS;
  const isAlive = movedAt === reading.at || givesNoPosition || reading.state === 'paused';
  if (startSec > 0) return towardsStart(startUp, reading, isAlive);
  return isAlive ? confirm(startUp, reading) : WAIT;
}

/** Takes a reading in, and says what to do next. */
export function advance(startUp: StartUp, reading: Reading): [StartUp, Step] {
  let { playback } = startUp;
  if (isAnotherItem(playback, reading)) {
    if (reading.url === startUp.previousUrl) return [startUp, WAIT];
    if (playback.reportedUrl !== null) return [startUp, report(ended(playback, 'replaced'))];
  }
  playback = { ...playback, reportedUrl: playback.reportedUrl ?? reading.url };
  const activeAt = startUp.activeAt ?? (reading.state === 'playing' ? reading.at : null);
  const movedAt = hasMoved(startUp.last, reading) ? reading.at : startUp.movedAt;
  const isStill = reading.state === startUp.last?.state && reading.positionSec === startUp.last.positionSec;
  const next = { ...startUp, playback, activeAt, movedAt, changedAt: isStill ? startUp.changedAt : reading.at };
  return [{ ...next, last: reading }, decide(next, reading)];
}

export function afterPlay(startUp: StartUp, isTaken: boolean, at: number): StartUp {
  const { taken, offered } = startUp.plays;
  return { ...startUp, plays: { taken: taken + Number(isTaken), offered: offered + 1, at } };
}

export function afterResumeSeek(startUp: StartUp, toSec: number, isTaken: boolean, at: number): StartUp {
  const { sent, missed, first } = startUp.seeks ?? { sent: 0, missed: 0, first: { fromSec: 0, toSec, at } };
  // With no position to check, a seek that was taken has landed. Otherwise it is a miss until the position says not.
  const isBlind = startUp.last?.positionSec === null;
  const counts = isBlind || startUp.movedAt !== null;
  return { ...startUp, seeks: { sent: sent + 1, missed: isBlind && isTaken ? 0 : missed + Number(counts), first, at } };
}
