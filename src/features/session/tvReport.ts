import type { StopReason, TvStatus } from '../../ports/castDriver';
import { isSameLink } from '../../shared/sameLink';
import { detailsOf } from '../queue/item';
import { isUnderWay, type ActiveCast, type SessionFacts } from './state';

/** A TV lands on the key frame before a target. */
const KEY_FRAME_SEC = 10;
const NEAR_TARGET_SEC = 4;

export const isAbout = (status: TvStatus, { url }: Pick<ActiveCast, 'url'>): boolean =>
  status.url !== null && url !== null && isSameLink(status.url, url);

/** Any failure goes too: a command repeated now would reach a stopped TV, or someone else's film. */
export function ended(session: SessionFacts, cast: ActiveCast, endedBy: StopReason): SessionFacts {
  const stopped = { ...session, playback: 'stopped', slowStart: false, failure: null } as const;
  if (endedBy !== 'finished')
    return { ...stopped, positionSec: cast.confirmedSec ?? cast.startSec, cast: { ...cast, endedBy } };
  const endSec = session.durationSec || session.positionSec;
  return {
    ...stopped,
    positionSec: endSec,
    durationSec: endSec,
    cast: { ...cast, endedBy, confirmedSec: endSec },
  };
}

function withSound(session: SessionFacts, { volume, muted, can }: TvStatus): SessionFacts {
  const isMuted = muted ?? session.muted;
  // Some TVs read 0 while muted, which would lose the level to restore.
  const level = volume === null || (isMuted && volume === 0) ? session.volume : Math.round(volume);
  const sameControls =
    can.pause === session.can.pause && can.seek === session.can.seek && can.volume === session.can.volume;
  return { ...session, volume: level, muted: isMuted, can: sameControls ? session.can : can };
}

function atPosition(cast: ActiveCast, { positionSec, missedStart }: TvStatus): ActiveCast {
  if (positionSec === null) return cast;
  const slackSec = missedStart ? 0 : Math.min(KEY_FRAME_SEC, cast.startSec / 4);
  const seekLanded = cast.seekTargetSec !== null && Math.abs(positionSec - cast.seekTargetSec) <= NEAR_TARGET_SEC;
  const reachedStart = cast.reachedStart || seekLanded || positionSec >= cast.startSec - slackSec;
  return { ...cast, reachedStart, seekTargetSec: null, confirmedSec: reachedStart ? positionSec : null };
}

function underWay(session: SessionFacts, before: ActiveCast, status: TvStatus): SessionFacts {
  const cast = atPosition(before, status);
  const retryMissed = before.seekTargetSec === cast.startSec && cast.seekTargetSec === null;
  const resumeRefused = !cast.reachedStart && (retryMissed || (status.missedStart && !isUnderWay(session)));
  const outlived = session.failure?.step === 'load' || session.failure?.step === 'follow';
  const standing = outlived ? null : session.failure;
  return {
    ...session,
    cast,
    playback: status.state,
    slowStart: false,
    positionSec: status.positionSec ?? session.positionSec,
    durationSec: detailsOf(cast.item).isLive ? 0 : status.durationSec || session.durationSec,
    failure: resumeRefused ? { step: 'seek', code: 'resumeRefused' } : standing,
  };
}

/** Takes in what the TV says about itself. */
export function afterReport(before: SessionFacts, status: TvStatus): SessionFacts {
  const session = withSound(before, status);
  const { cast } = session;
  if (!cast || cast.endedBy) return session;
  const reached = { ...session, connection: 'connected' } as const;

  if (status.state === 'stopped') {
    const reason = status.stopReason ?? 'stopped';
    // Before our item has begun, a stop may still be the previous item's.
    const isOurs = isUnderWay(session) || (session.playback === 'loading' && isAbout(status, cast));
    // A lost TV that comes back idle was switched off. The error stays, and Retry goes on with the film.
    const wasSwitchedOff = session.connection === 'none' && reason !== 'finished';
    return isOurs && !wasSwitchedOff ? ended(reached, cast, reason) : session;
  }
  if (status.url !== null && !isAbout(status, cast))
    return isUnderWay(session) ? ended(reached, cast, 'replaced') : session;
  if (status.state === 'loading' || (status.url === null && !isUnderWay(session))) return session;
  return underWay(reached, cast, status);
}
