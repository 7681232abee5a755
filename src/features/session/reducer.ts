import type { TvStatus } from '../../ports/castDriver';
import type { Tv } from '../devices/tvs';
import { detailsOf } from '../queue/item';
import { noSession, nothingCast, type ActiveCast, type Failure, type Session, type SessionFacts } from './state';
import { afterReport, ended } from './tvReport';

/** What a control shows ahead of the TV's answer. */
export type Shown = Partial<Pick<SessionFacts, 'playback' | 'positionSec' | 'volume' | 'muted'>>;

export type SessionEvent =
  | { type: 'connectStarted'; tv: Tv }
  | { type: 'connected'; tv: Tv; deviceId: string }
  | { type: 'disconnected' }
  | { type: 'castStarted'; cast: Pick<ActiveCast, 'item' | 'entryId' | 'url' | 'startSec'>; savedSec?: number }
  | { type: 'linkSent'; url: string }
  | { type: 'startDragged' }
  | { type: 'tvReported'; status: TvStatus }
  | { type: 'controlMoved'; shown: Shown }
  | { type: 'seekAccepted'; positionSec: number }
  | { type: 'viewerStopped' }
  | { type: 'castDropped' }
  | { type: 'failed'; failure: Failure }
  | { type: 'failureDismissed' };

const withCast = (session: SessionFacts, changes: Partial<ActiveCast>): SessionFacts =>
  session.cast ? { ...session, cast: { ...session.cast, ...changes } } : session;

function failed(session: SessionFacts, failure: Failure): SessionFacts {
  const playback = failure.step === 'load' || session.playback === 'loading' ? 'stopped' : session.playback;
  switch (failure.step) {
    case 'load':
      return { ...session, failure, playback, slowStart: false };
    case 'connect':
      return { ...session, failure, playback, slowStart: false, connection: 'none' };
    case 'follow': {
      // A failed load, or a command that found the TV silent, stays the thing to retry.
      const { step, code } = session.failure ?? {};
      const stands = step === 'load' || code === 'timeout' || code === 'unreachable';
      return { ...session, failure: stands ? session.failure : failure, connection: 'none' };
    }
    default:
      return { ...session, failure };
  }
}

function dismissed(session: SessionFacts): SessionFacts {
  if (session.connection === 'none') return noSession;
  return session.failure?.step === 'load' ? { ...session, ...nothingCast } : { ...session, failure: null };
}

function after(session: SessionFacts, event: SessionEvent): SessionFacts {
  const { cast } = session;
  switch (event.type) {
    case 'connectStarted':
      return { ...session, tv: event.tv, connection: 'connecting', failure: null };
    case 'connected':
      return { ...session, tv: event.tv, deviceId: event.deviceId, connection: 'connected' };
    case 'disconnected':
      return noSession;
    case 'castStarted': {
      const { item, startSec } = event.cast;
      const reachedStart = startSec === 0;
      const confirmedSec = reachedStart ? (event.savedSec ?? null) : null;
      return {
        ...session,
        ...nothingCast,
        cast: { ...event.cast, reachedStart, confirmedSec, seekTargetSec: null, endedBy: null },
        playback: 'loading',
        positionSec: confirmedSec ?? startSec,
        durationSec: detailsOf(item).durationSec ?? 0,
      };
    }
    case 'linkSent':
      return withCast(session, { url: event.url });
    case 'startDragged':
      return { ...session, slowStart: session.playback === 'loading' };
    case 'tvReported':
      return afterReport(session, event.status);
    case 'controlMoved':
      return { ...session, ...event.shown };
    case 'seekAccepted':
      return withCast(session, {
        seekTargetSec: event.positionSec,
        confirmedSec: cast?.reachedStart ? event.positionSec : null,
      });
    case 'viewerStopped':
      return cast ? ended(session, cast, 'stopped') : session;
    case 'castDropped':
      return { ...session, ...nothingCast };
    case 'failed':
      return failed(session, event.failure);
    case 'failureDismissed':
      return dismissed(session);
  }
}

function stateOf({ failure, connection, playback }: SessionFacts): Session['state'] {
  if (failure) return 'error';
  return connection === 'connecting' && playback !== 'loading' ? 'connecting' : playback;
}

export function reduceSession(session: Session, event: SessionEvent): Session {
  const facts = after(session, event);
  return {
    ...facts,
    state: stateOf(facts),
    currentItemId: facts.cast?.item.id ?? null,
    errorCode: facts.failure?.code ?? null,
  };
}
