import { delay } from 'es-toolkit/promise/delay';
import pLimit from 'p-limit';
import { CastError } from '../../shared/castError';
import type { Timings } from '../../shared/timings';
import { within } from './within';
import { QUICK_POLL_MS, SETTLE_MS } from './handOver';
import { startLoading, type Loading } from './loading';
import { isPhoto, type Item } from './metadata';
import { afterCommand, afterSeek, ended, follow, nothingPlaying, withStatus, type Playback } from './playback';
import type { Renderer, TransportState } from './renderer';
import { reachableTarget } from './seeking';
import { ignoreRefusal, isRefusal } from './soap';

const ALL_CONTROLS = { pause: true, seek: true };

type Command = (signal: AbortSignal) => Promise<unknown>;

/** What one renderer plays. Commands go to it one at a time, and polls run beside them. */
export function createTransport(renderer: Renderer, timings: Timings, onChange: () => void) {
  const inTurn = pLimit(1);
  let playback = nothingPlaying;
  let loading: Loading | null = null;
  let controls = ALL_CONTROLS;
  let commandsSent = 0;
  let lastReadAt = 0;

  /** A refusal often means "I am already there" or "not just now", and only the state tells which. */
  async function insist(command: Command, goal: TransportState | null, signal: AbortSignal): Promise<void> {
    const giveUpAt = Date.now() + SETTLE_MS;
    // The TV may have become ready between its refusal and the question, so it always gets a second try.
    for (let wasBusy = true; ; await delay(QUICK_POLL_MS)) {
      try {
        return void (await command(signal));
      } catch (error) {
        const reading = isRefusal(error) ? await renderer.readState(signal).catch(ignoreRefusal) : null;
        if (reading?.state === goal) return;
        if (!reading || !wasBusy || Date.now() > giveUpAt) throw error;
        wasBusy = reading.state === 'busy';
      }
    }
  }

  /** `effect` is dropped, and so is a command still waiting for its turn, if another item is loaded meanwhile. */
  function send(command: Command, goal: TransportState | null, effect: () => void): Promise<void> {
    const item = loading;
    return within(timings.commandMs, (signal) =>
      inTurn(async () => {
        commandsSent++;
        if (loading === item) await insist(command, goal, signal);
        if (loading === item) effect();
      }),
    );
  }

  function assertNotEnded() {
    if (playback.status.stopReason) throw new CastError('refused', 'The TV is no longer playing this');
  }

  async function setState(state: 'playing' | 'paused') {
    assertNotEnded();
    await send(state === 'playing' ? renderer.play : renderer.pause, state, () => {
      if (!loading?.isUnderWay()) playback = afterCommand(playback, state, Date.now());
      else if (state === 'paused') loading.notePause();
    });
  }

  function onOutcome(outcome: Playback) {
    playback = outcome;
    onChange();
  }

  return {
    current: () => ({ status: playback.status, controls }),
    play: () => setState('playing'),
    pause: () => setState('paused'),
    abandon: () => loading?.abandon(),

    load(item: Item, startSec: number): Promise<void> {
      loading?.abandon();
      commandsSent++;
      controls = ALL_CONTROLS;
      const kind = isPhoto(item) ? 'photo' : item.isLive ? 'live' : 'timed';
      playback = withStatus({ ...nothingPlaying, kind }, { state: 'loading', url: item.url });
      loading = startLoading({ renderer, timings, inTurn, onOutcome }, item, playback, kind === 'timed' ? startSec : 0);
      return loading.taken;
    },

    async seek(positionSec: number) {
      assertNotEnded();
      if (loading?.isUnderWay()) return loading.startAt(positionSec);
      const toSec = reachableTarget(positionSec, playback.status.durationSec);
      const seek: Command = (signal) => renderer.seek(toSec, signal);
      await send(seek, null, () => (playback = afterSeek(playback, toSec, Date.now())));
    },

    async stop() {
      // What plays now is somebody else's.
      if (playback.status.stopReason === 'replaced') return;
      loading?.abandon();
      await send(renderer.stop, 'stopped', () => {
        if (playback.status.state !== 'stopped') playback = ended(playback, 'stopped');
      });
    },

    async refresh(signal: AbortSignal) {
      if (loading?.isUnderWay()) return void (await renderer.readState(signal));
      const sentBefore = inTurn.activeCount > 0 ? null : commandsSent;
      const reading = await renderer.read(playback.status.url, signal);
      // A reading that crossed a command may describe the TV before it or after it.
      if (sentBefore !== commandsSent) playback = withStatus(playback, { positionSec: null });
      else if (reading.at >= lastReadAt) playback = follow(playback, reading);
      lastReadAt = reading.at;

      // A TV lists Pause only while it plays, and may offer Seek only once it has buffered.
      const areSettled = controls !== ALL_CONTROLS && controls.pause && controls.seek;
      if (areSettled || reading.state !== 'playing' || playback.status.state !== 'playing') return;
      const offered = await renderer.readControls(signal);
      if (sentBefore === commandsSent) controls = offered;
    },
  };
}
