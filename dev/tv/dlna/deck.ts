import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type { MediaInfo } from '../inspectMedia';
import type { Player } from '../player';
import type { DlnaQuirks } from './quirks';

const BLINK_MS = 300;
const SEEK_LAG_MS = 400;

export interface Item {
  url: string;
  metadata: string;
  title?: string;
  mime?: string;
  offersRanges?: boolean;
}

interface Report {
  state: string;
  url: string;
  positionSec: number;
  durationSec: number;
}

interface Track extends Item {
  setAt: number;
  /** The player's `loadCount` for this item, once it has been started. */
  loadCount?: number;
  media?: MediaInfo;
  failure?: { noticedAt?: number };
  wasStopped?: boolean;
  seeks: number;
  lastSeek?: { at: number; fromSec: number; toSec: number };
  before: Report;
}

export type Deck = ReturnType<typeof createDeck>;

/** The item that a renderer was given, on the player that it may share with another protocol. */
export function createDeck(player: Player, quirks: () => DlnaQuirks) {
  let track: Track | null = null;

  /** Null before Play, and once another protocol has taken the screen. */
  function screen() {
    const snapshot = player.snapshot();
    return snapshot.loadCount === track?.loadCount ? snapshot : null;
  }

  function pretendsToPlay(): boolean {
    const { deadLinks, lockedUntilStopped } = quirks();
    if (!track?.loadCount || track.wasStopped) return false;
    if (track.media) return lockedUntilStopped && screen()?.state === 'stopped';
    if (deadLinks !== 'blink') return deadLinks === 'playing';
    // The moment begins when a phone first asks, so a slow one cannot miss it.
    return !track.failure || Date.now() < (track.failure.noticedAt ??= Date.now()) + BLINK_MS;
  }

  function state(): string {
    const shown = screen();
    if (!track) return 'NO_MEDIA_PRESENT';
    if (pretendsToPlay()) return 'PLAYING';
    if (shown?.state === 'loading' || (shown?.state === 'playing' && quirks().buffering)) return 'TRANSITIONING';
    if (shown?.kind === 'photo' && quirks().finishesPhotos) return 'STOPPED';
    if (shown?.state === 'paused') return 'PAUSED_PLAYBACK';
    return shown?.state === 'playing' ? 'PLAYING' : 'STOPPED';
  }

  function position(): number {
    const truth = quirks().frozenPosition ? 0 : (screen()?.positionSec ?? 0);
    const seek = track?.lastSeek;
    if (!seek || Date.now() > seek.at + SEEK_LAG_MS) return truth;
    return { truth, target: seek.toSec, zero: 0, old: seek.fromSec }[quirks().afterSeek];
  }

  function report(): Report {
    if (track?.loadCount && Date.now() < track.setAt + quirks().staleForMs)
      return { ...track.before, state: 'PLAYING' };
    const said = { state: state(), url: track?.url ?? '' };
    if (said.state === 'STOPPED' && quirks().zeroesWhenStopped) return { ...said, positionSec: 0, durationSec: 0 };
    return { ...said, positionSec: position(), durationSec: screen()?.durationSec ?? 0 };
  }

  function start() {
    const started = track;
    if (!started) return;
    async function accept(media: MediaInfo) {
      await (quirks().loadsForever ? new Promise(noop) : sleep(quirks().loadDelayMs));
      if (started) started.media = media;
    }
    Object.assign(started, { wasStopped: false, failure: undefined, loadCount: player.snapshot().loadCount + 1 });
    const { url, title, mime } = started;
    player
      .load(url, { title, mime, accept, requestHeaders: { 'getcontentFeatures.dlna.org': '1' } })
      .catch(() => (started.failure = {}));
  }

  function stop() {
    if (screen()) player.stop();
    if (track) track.wasStopped = true;
  }

  return {
    track: () => track,
    state,
    report,
    start,
    stop,
    hasFailed: () => screen()?.stopReason === 'failed' && quirks().deadLinks === 'error',

    insert(item: Item) {
      const before = report();
      stop();
      track = { ...item, setAt: Date.now(), seeks: 0, before };
    },

    seek(toSec: number) {
      const { ignoresSeeks, stopsOnSeek, keyFrameSec } = quirks();
      if (!track) return;
      track.lastSeek = { at: Date.now(), fromSec: position(), toSec };
      if (++track.seeks <= ignoresSeeks) return;
      if (stopsOnSeek) stop();
      else player.seek(keyFrameSec ? toSec - (toSec % keyFrameSec) : toSec);
    },

    controls() {
      const { needsDlnaHeaders, needsSeekFlag, cannotSeek } = quirks();
      const pause = !needsDlnaHeaders || Boolean(track?.media?.headers['contentfeatures.dlna.org']);
      const hasRanges = !track?.media?.isLive && (!needsSeekFlag || Boolean(track?.offersRanges));
      return { pause, seek: pause && hasRanges && !cannotSeek };
    },
  };
}
