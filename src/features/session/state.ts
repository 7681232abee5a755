import type { StopReason, TvStatus } from '../../ports/castDriver';
import type { CastErrorCode } from '../../shared/castError';
import type { Tv } from '../devices/tvs';
import type { QueueItem } from '../queue/item';

export type Command = 'play' | 'pause' | 'stop' | 'seek' | 'volume' | 'mute';

/** Why a web video will not play, as far as a look at its link and at the TV can tell. */
export type LinkCause = 'refused' | 'gone' | 'notMedia' | 'siteDown' | 'noCors' | 'noHead' | 'https' | 'format';

export interface Failure {
  /** `follow` is a TV that stopped answering in mid-play. */
  step: 'connect' | 'load' | 'follow' | Command;
  code: CastErrorCode;
  cause?: LinkCause | null;
}

/** One try at playing one item. */
export interface ActiveCast {
  item: QueueItem;
  entryId: string | null;
  /** What the TV was sent. */
  url: string | null;
  startSec: number;
  /** Until the TV has been seen at `startSec`, its position must not replace the saved one. */
  reachedStart: boolean;
  /** The last position worth saving. `positionSec` may be ahead of it, showing a seek that is on its way. */
  confirmedSec: number | null;
  seekTargetSec: number | null;
  endedBy: StopReason | null;
}

export interface SessionFacts {
  /** Stays set when the TV is lost, so that Retry knows which one to look for. */
  tv: Tv | null;
  deviceId: string | null;
  connection: 'none' | 'connecting' | 'connected';
  cast: ActiveCast | null;
  /** What the TV is doing, even beneath an error such as a refused seek. */
  playback: 'idle' | 'loading' | 'playing' | 'paused' | 'stopped';
  /** Loading has gone on for long enough to suggest a look at the TV. */
  slowStart: boolean;
  positionSec: number;
  /** 0 when unknown or live. */
  durationSec: number;
  volume: number;
  muted: boolean;
  can: TvStatus['can'];
  failure: Failure | null;
}

export interface Session extends SessionFacts {
  state: 'idle' | 'connecting' | 'loading' | 'playing' | 'paused' | 'stopped' | 'error';
  currentItemId: string | null;
  errorCode: CastErrorCode | null;
}

export const nothingCast = {
  cast: null,
  playback: 'idle',
  slowStart: false,
  positionSec: 0,
  durationSec: 0,
  failure: null,
} satisfies Partial<SessionFacts>;

export const noSession: Session = {
  ...nothingCast,
  tv: null,
  deviceId: null,
  connection: 'none',
  volume: 0,
  muted: false,
  can: { pause: true, seek: true, volume: true },
  state: 'idle',
  currentItemId: null,
  errorCode: null,
};

/** The TV holds our item and takes commands for it. */
export const isUnderWay = ({ playback }: SessionFacts): boolean => playback === 'playing' || playback === 'paused';

export const isCasting = (session: SessionFacts): boolean => isUnderWay(session) || session.playback === 'loading';

/** Where this cast would go on from, on this TV or another. */
export const carryOnPoint = ({ endedBy, confirmedSec, startSec }: ActiveCast): number =>
  endedBy === 'finished' ? 0 : (confirmedSec ?? startSec);
