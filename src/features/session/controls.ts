import { clamp } from 'es-toolkit/math/clamp';
import { pick } from 'es-toolkit/object/pick';
import type { CastDriver, TvStatus } from '../../ports/castDriver';
import { castErrorCode } from '../../shared/castError';
import { detailsOf } from '../queue/item';
import { later, type SessionCore } from './core';
import type { Shown } from './reducer';
import { isUnderWay, type Command } from './state';

export const VOLUME_STEP = 5;
/** Skips tapped this close together become one seek. */
const TAP_BURST_MS = 300;
/** A TV may report its old state for a moment after it has answered a command. */
const SETTLE_MS = 300;

type Field = keyof Shown;

interface Wish {
  command: Command;
  shown: Shown;
  send(driver: CastDriver): Promise<void>;
}

/** A control on its way to the TV: only its latest wish is sent, and `before` is what to go back to. */
interface Pending {
  turn: AbortSignal;
  before: Shown;
  wish: Wish;
  sending: boolean;
}

export type Controls = ReturnType<typeof createControls>;

/** The viewer's commands. Each shows at once, and is undone if the TV refuses it. */
export function createControls(core: SessionCore) {
  const pending = new Map<Field, Pending>();
  const settledAt = new Map<Field, number>();
  let refused: { field: Field; wish: Wish } | null = null;

  const pendingOn = (field: Field) => (pending.get(field)?.turn.aborted ? undefined : pending.get(field));

  async function deliver(field: Field, entry: Pending) {
    const { wish, turn } = entry;
    entry.sending = true;
    const code = await core.ask(wish.send).then(() => null, castErrorCode);
    entry.sending = false;
    if (turn.aborted) return;

    if (code) {
      refused = { field, wish: entry.wish };
      core.dispatch({ type: 'controlMoved', shown: entry.before });
      core.dispatch({ type: 'failed', failure: { step: entry.wish.command, code } });
    } else {
      entry.before = wish.shown;
      const { positionSec } = wish.shown;
      if (positionSec !== undefined) core.dispatch({ type: 'seekAccepted', positionSec });
      if (entry.wish !== wish) return deliver(field, entry);
    }
    pending.delete(field);
    settledAt.set(field, Date.now() + SETTLE_MS);
  }

  function request(field: Field, wish: Wish, waitMs = 0) {
    const entry = pendingOn(field) ?? { turn: core.turn(), before: pick(core.now(), [field]), wish, sending: false };
    entry.wish = wish;
    pending.set(field, entry);
    const { failure, connection } = core.now();
    if (failure?.step === wish.command && connection === 'connected') core.dispatch({ type: 'failureDismissed' });
    core.dispatch({ type: 'controlMoved', shown: wish.shown });

    const sendIfLatest = () => {
      if (pending.get(field)?.wish === wish && !entry.sending) void deliver(field, entry);
    };
    if (waitMs > 0) later(entry.turn, waitMs, sendIfLatest);
    else sendIfLatest();
  }

  function setPlayback(command: 'play' | 'pause') {
    const playback = command === 'play' ? 'playing' : 'paused';
    if (!isUnderWay(core.now()) || core.now().playback === playback) return;
    request('playback', { command, shown: { playback }, send: (driver) => driver[command]() });
  }

  function seek(targetSec: number, waitMs = 0) {
    const session = core.now();
    if (!session.cast || !isUnderWay(session) || detailsOf(session.cast.item).isLive) return;
    const positionSec = clamp(targetSec, 0, session.durationSec || Infinity);
    const send = (driver: CastDriver) => driver.seek(positionSec);
    request('positionSec', { command: 'seek', shown: { positionSec }, send }, waitMs);
  }

  function setMuted(muted: boolean) {
    request('muted', { command: 'mute', shown: { muted }, send: (driver) => driver.setMute(muted) });
  }

  return {
    setPlayback,
    setMuted,
    seek: (targetSec: number) => seek(targetSec),
    skip: (bySec: number) => seek(core.now().positionSec + bySec, TAP_BURST_MS),

    setVolume(level: number) {
      const volume = clamp(Math.round(level / VOLUME_STEP) * VOLUME_STEP, 0, 100);
      if (core.now().muted && volume > 0) setMuted(false);
      if (volume === core.now().volume) return;
      request('volume', { command: 'volume', shown: { volume }, send: (driver) => driver.setVolume(volume) });
    },

    repeatRefused() {
      if (refused) request(refused.field, refused.wish);
    },

    /** Blanks what the TV said before it had taken a command, so that no control jumps back. */
    withoutOvertaken(status: TvStatus, askedAt: number): TvStatus {
      const isOvertaken = (field: Field) => !!pendingOn(field) || askedAt < (settledAt.get(field) ?? 0);
      const { playback } = core.now();
      const holdsState = isOvertaken('playback') && status.state !== 'stopped';
      const holdsSound = isOvertaken('volume') || isOvertaken('muted');
      return {
        ...status,
        state: holdsState && (playback === 'playing' || playback === 'paused') ? playback : status.state,
        positionSec: isOvertaken('positionSec') ? null : status.positionSec,
        volume: holdsSound ? null : status.volume,
        muted: holdsSound ? null : status.muted,
      };
    },
  };
}
