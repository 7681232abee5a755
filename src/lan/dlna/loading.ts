import { delay } from 'es-toolkit/promise/delay';
import { castErrorCode } from '../../shared/castError';
import type { Timings } from '../../shared/timings';
import { within } from './within';
import { handOver, offerPlay, QUICK_POLL_MS } from './handOver';
import type { Item } from './metadata';
import { ended, withStatus, type Playback } from './playback';
import type { Renderer } from './renderer';
import { ignoreRefusal } from './soap';
import { advance, afterPlay, afterResumeSeek, justLoaded, type StartUp, type Step } from './startUp';

/** A start that takes longer than this is not about to happen, and is watched less closely. */
const EAGER_MS = 6_000;
const PATIENT_POLL_MS = 500;
const MAX_FAILURES = 3;
/** A viewer may be slow to allow the cast, so the watch goes on for this many times `playbackStartMs`. */
const LATE_START_FACTOR = 4;

interface LoadingParts {
  renderer: Renderer;
  timings: Timings;
  /** Runs a command once those before it are done. */
  inTurn: <Result>(command: () => Promise<Result>) => Promise<Result>;
  /** Hears once how the start went, unless it is abandoned. */
  onOutcome(playback: Playback): void;
}

export type Loading = ReturnType<typeof startLoading>;

/** Hands an item to the TV, then watches and nudges the TV until it really plays from `startSec`. */
export function startLoading(parts: LoadingParts, item: Item, playback: Playback, startSec: number) {
  const { renderer, timings, inTurn, onOutcome } = parts;
  const work = new AbortController();
  let startUp: StartUp = {
    ...justLoaded,
    playback,
    startSec,
    expectedSec: item.durationSec,
    previousUrl: null,
    stallMs: timings.playbackStartMs / 2,
  };
  let isHandedOver = false;
  let isAbandoned = false;

  // A TV that is asking its viewer may hold a request for longer than a command is given.
  const send = <Result>(command: (signal: AbortSignal) => Promise<Result>) =>
    within(timings.commandMs + timings.playbackStartMs, (signal) => inTurn(() => command(signal)), work.signal);

  async function play(signal: AbortSignal) {
    const isTaken = await offerPlay(renderer, signal);
    startUp = afterPlay(startUp, isTaken, Date.now());
  }

  async function load(signal: AbortSignal) {
    const previousUrl = await handOver(renderer, item, signal);
    isHandedOver = true;
    startUp = { ...startUp, ...justLoaded, previousUrl, loadedAt: Date.now() };
    await play(signal);
  }

  function finish(outcome: Playback) {
    if (work.signal.aborted) return;
    work.abort();
    onOutcome(outcome);
  }

  async function take(step: Step) {
    if (step.do === 'report') finish(step.playback);
    if (step.do === 'play') await send(play);
    if (step.do === 'seek') {
      const answer = await send((signal) => renderer.seek(step.toSec, signal)).catch(ignoreRefusal);
      startUp = afterResumeSeek(startUp, step.toSec, answer !== null, Date.now());
    }
    if (step.do === 'reload') {
      startUp = { ...startUp, startSec: 0, playback: withStatus(startUp.playback, { missedStart: true }) };
      await send(load);
    }
  }

  async function poll(failures = 0): Promise<void> {
    try {
      const reading = await renderer.read(item.url, work.signal);
      const [next, step] = advance(startUp, reading);
      startUp = next;
      await take(step);
    } catch (error) {
      if (failures + 1 === MAX_FAILURES) throw error;
      await delay(QUICK_POLL_MS, { signal: work.signal });
      await poll(failures + 1);
    }
  }

  async function watch() {
    // Waits are added up, not read off the clock, so that time spent locked in a pocket does not count.
    for (let waitedMs = 0; waitedMs < timings.playbackStartMs * LATE_START_FACTOR;) {
      await poll();
      const gapMs = waitedMs < EAGER_MS ? QUICK_POLL_MS : PATIENT_POLL_MS;
      await delay(gapMs, { signal: work.signal });
      waitedMs += gapMs;
    }
    finish(ended(playback, 'failed', 'neverStarted'));
  }

  const loaded = send(load);
  loaded.then(watch).catch((error: unknown) => finish(ended(playback, 'failed', castErrorCode(error))));

  return {
    /** Settles within `commandMs`. The work goes on after a timeout, so that a late answer still starts the film. */
    taken: within(timings.commandMs, () => loaded).catch((error: unknown) => {
      if (!isAbandoned && !(isHandedOver && castErrorCode(error) === 'timeout')) throw error;
    }),
    isUnderWay: () => !work.signal.aborted,
    /** A pause from the viewer must not be mistaken for a TV that has yet to start. */
    notePause: () => void (startUp = { ...startUp, activeAt: startUp.activeAt ?? Date.now() }),
    startAt: (sec: number) => void (startUp = { ...startUp, startSec: Math.max(sec, 0.1), seeks: null }),
    abandon() {
      isAbandoned = true;
      work.abort();
    },
  };
}
