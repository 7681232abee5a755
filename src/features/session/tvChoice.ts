import { noop } from 'es-toolkit/function/noop';
import type { FoundDevice } from '../../ports/castDriver';
import { groupIntoTvs, isSameTv, type Tv } from '../devices/tvs';
import { connectTo, stopBeforeLeaving } from './connection';
import type { SessionCore } from './core';
import type { Lineup } from './lineup';
import type { Recovery } from './recovery';
import { carryOnPoint, isCasting } from './state';

/** Which TV the session is on: the viewer's pick, or the last one. */
export function createTvChoice(core: SessionCore, lineup: Lineup, recovery: Recovery) {
  const { notices, store } = core;
  let viewerDisconnected = false;
  let leaving = Promise.resolve();
  /** Shared, so that casts which wait for the same TV go on in the order in which they were tapped. */
  let ensuring: Promise<boolean> | null = null;

  const connectionSettled = () =>
    new Promise<void>((resolve) => {
      const unsubscribe = store.subscribe(({ connection }) => {
        if (connection === 'connecting') return;
        unsubscribe();
        resolve();
      });
    });

  async function readStatus(turn: AbortSignal) {
    const status = await core.ask((driver) => driver.getPosition()).catch(noop);
    if (status && !turn.aborted) recovery.takeUp(turn, status);
  }

  async function connect(tv: Tv): Promise<boolean> {
    const before = core.now();
    const isCurrent = isSameTv(before.tv, tv);
    viewerDisconnected = false;
    if (isCurrent && before.connection === 'connected') return true;
    if (isCurrent && before.connection === 'none' && isCasting(before)) {
      await recovery.rejoinIfLost();
      return core.now().connection === 'connected';
    }

    const turn = core.takeTurn();
    if (isCasting(before) && before.connection === 'connected') leaving = stopBeforeLeaving(core);
    core.dispatch({ type: 'disconnected' });
    const moving = before.cast && !before.cast.endedBy ? before.cast : null;
    if (moving) {
      const { item, entryId } = moving;
      core.dispatch({ type: 'castStarted', cast: { item, entryId, url: null, startSec: carryOnPoint(moving) } });
    }
    core.dispatch({ type: 'connectStarted', tv });
    await leaving;
    if (turn.aborted || !(await connectTo(core, turn, tv))) return false;
    if (moving) lineup.carryOn();
    else void readStatus(turn);
    return true;
  }

  async function ensureTv(tryLastTv: boolean): Promise<boolean> {
    const { connection, tv } = core.now();
    if (connection === 'connecting') await connectionSettled();
    if (connection !== 'none') return core.now().connection === 'connected';

    const known = tv ?? core.savedDevices.lastTv();
    // What was playing on a lost TV gives way to the cast that is about to start.
    recovery.letGo();
    if (!known || !tryLastTv) return false;
    if (await connect(known)) return true;
    if (core.now().failure) recovery.letGo();
    return false;
  }

  /** A TV's row can be tapped as soon as one of its protocols has answered. */
  function addOtherHalf(found: FoundDevice) {
    const { tv, deviceId, connection } = core.now();
    if (!tv || !deviceId || connection !== 'connected') return;
    const [whole, another] = groupIntoTvs([...tv.devices, found]);
    if (!whole || another) return;
    core.dispatch({ type: 'connected', tv: whole, deviceId });
    notices.watch(core.savedDevices.rememberAsLast(whole));
  }

  function comeBack() {
    if (core.now().tv) notices.watch(recovery.rejoinIfLost());
    else if (!viewerDisconnected) notices.watch(recovery.returnToLastTv());
  }

  comeBack();
  core.system.on('foreground', comeBack);
  core.wifi.subscribe(({ address }) => address && comeBack());
  for (const driver of Object.values(core.drivers)) driver.on('deviceFound', addOtherHalf);

  return {
    connect,
    ensureTv: (tryLastTv: boolean) => (ensuring ??= ensureTv(tryLastTv).finally(() => (ensuring = null))),

    disconnect() {
      viewerDisconnected = true;
      recovery.letGo();
    },
  };
}
