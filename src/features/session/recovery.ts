import type { TvStatus } from '../../ports/castDriver';
import { castErrorCode } from '../../shared/castError';
import type { Tv } from '../devices/tvs';
import { connectTo } from './connection';
import type { Controls } from './controls';
import type { SessionCore } from './core';
import type { Lineup } from './lineup';
import type { Playback } from './playback';
import { isCasting, type ActiveCast } from './state';
import { keepCastStored } from './storedCast';
import { isAbout } from './tvReport';

const stillHolds = (status: TvStatus, cast: Pick<ActiveCast, 'url'>) =>
  status.state !== 'stopped' && isAbout(status, cast);

/** An item that ran to its end meanwhile is rejoined too, so that it counts as watched and the queue goes on. */
const canRejoin = (status: TvStatus, cast: ActiveCast) =>
  stillHolds(status, cast) || (status.stopReason === 'finished' && isAbout(status, cast));

export type Recovery = Awaited<ReturnType<typeof createRecovery>>;

/** Finds the way back to the TV after an error, a lock, a change of network or a restart. */
export async function createRecovery(core: SessionCore, playback: Playback, lineup: Lineup, controls: Controls) {
  const storedCast = await keepCastStored(core);

  /** Connects again and asks the TV what it is doing. Null when that failed, or the viewer has moved on. */
  async function askAgain(turn: AbortSignal, tv: Tv, deviceId?: string | null): Promise<TvStatus | null> {
    const usedBefore = tv.devices.filter(({ id }) => id === deviceId);
    if (!(await connectTo(core, turn, tv, usedBefore.length > 0 ? usedBefore : tv.devices))) return null;
    try {
      const status = await core.ask((driver) => driver.getPosition());
      return turn.aborted ? null : status;
    } catch (error) {
      if (!turn.aborted) core.dispatch({ type: 'failed', failure: { step: 'connect', code: castErrorCode(error) } });
      return null;
    }
  }

  /** Takes in a TV's first status, and rejoins the cast from before a restart if it is still on. */
  function takeUp(turn: AbortSignal, status: TvStatus): boolean {
    const [stored, item] = [storedCast.get(), core.queue.store.getState().current];
    if (!stored || item?.id !== stored.itemId || !stillHolds(status, stored)) {
      storedCast.forget();
      core.dispatch({ type: 'tvReported', status });
      return false;
    }
    const { entryId, url, startSec } = stored;
    const savedSec = core.history.get(entryId ?? '')?.lastPositionSec;
    core.dispatch({ type: 'castStarted', cast: { item, entryId, url, startSec }, savedSec });
    playback.rejoin(turn, status);
    return true;
  }

  /** At launch. Nobody asked for this TV, so if it is off there is no error. */
  async function returnToLastTv() {
    const [tv, stored] = [core.savedDevices.lastTv(), storedCast.get()];
    const { autoConnect } = core.preferences.get();
    if (!tv || !(stored || autoConnect) || !core.wifi.getState().address) return;

    const turn = core.takeTurn();
    const status = await askAgain(turn, tv, stored?.deviceId);
    if (turn.aborted) return;
    if (!status) return core.dispatch({ type: 'disconnected' });
    if (!takeUp(turn, status) && !autoConnect) letGo();
  }

  /** Rejoins a cast that lost its TV, but never loads it again by itself. */
  async function rejoinIfLost() {
    const session = core.now();
    const { tv, cast, failure } = session;
    if (!tv || !cast || !failure || session.connection !== 'none' || !isCasting(session)) return;
    const turn = core.takeTurn();
    const status = await askAgain(turn, tv, session.deviceId);
    if (!status) return;
    if (canRejoin(status, cast)) playback.rejoin(turn, status);
    else core.dispatch({ type: 'viewerStopped' });
  }

  async function retry() {
    const session = core.now();
    const { tv, cast, failure } = session;
    if (!tv || !failure) return;
    if (cast && failure.code === 'resumeRefused') return controls.seek(cast.startSec);
    if (failure.step === 'load') return lineup.carryOn({ reconnect: true, protocol: core.device()?.protocol });
    if (cast && failure.step === 'connect' && !isCasting(session) && !cast.endedBy) return lineup.carryOn();

    const turn = core.takeTurn();
    const status = await askAgain(turn, tv, session.deviceId);
    if (!status) return;
    if (!cast) takeUp(turn, status);
    else if (failure.step === 'stop') return stillHolds(status, cast) ? playback.stop() : undefined;
    else if (isCasting(session)) {
      if (!canRejoin(status, cast)) return lineup.carryOn();
      playback.rejoin(turn, status);
    }
    if (!turn.aborted && failure.step !== 'connect' && failure.step !== 'follow') controls.repeatRefused();
  }

  function letGo() {
    core.takeTurn();
    core.dispatch({ type: 'disconnected' });
    for (const driver of Object.values(core.drivers)) void driver.disconnect();
  }

  return { takeUp, returnToLastTv, rejoinIfLost, retry, letGo };
}
