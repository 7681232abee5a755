import type { StoreApi } from 'zustand/vanilla';
import type { Emits, Unsubscribe } from '../../ports/events';
import { createEmitter } from '../../shared/emitter';
import type { Tv } from '../devices/tvs';
import type { QueueItem } from '../queue/item';
import { runInBackgroundWhileCasting } from './background';
import { createControls } from './controls';
import { createSessionCore, type SessionNeeds } from './core';
import { createLineup, type CastRequest } from './lineup';
import { createNextSteps, type ExpiredLink, type NextStep } from './nextSteps';
import { createPlayback } from './playback';
import { keepPositionSaved } from './positionSaving';
import { createRecovery } from './recovery';
import { isCasting, isUnderWay, type Session } from './state';
import { createTvChoice } from './tvChoice';

interface SessionEvents {
  /** The TV has begun to play this. */
  began: [item: QueueItem];
  /** A link is dead, and its page should be asked for a fresh one. */
  linkExpired: [link: ExpiredLink];
}

export interface CastSession extends Emits<SessionEvents> {
  store: StoreApi<Session>;
  /** Resolves with whether the TV answered. What is playing moves to it. */
  connect(tv: Tv): Promise<boolean>;
  /** Waits for a connection that is being made, or with `tryLastTv` makes one. False: the viewer must pick a TV. */
  ensureTv(tryLastTv: boolean): Promise<boolean>;
  /** The TV plays on. */
  disconnect(): void;
  /** Needs a TV. Screens call `useCast`, which finds one. */
  cast(request: CastRequest): void;
  playQueued(item: QueueItem): void;
  /** Unpauses, loads a stopped item again where it was, or starts the queue. */
  play(): void;
  pause(): void;
  stop(): void;
  seek(positionSec: number): void;
  skip(bySec: number): void;
  setVolume(level: number): void;
  setMuted(muted: boolean): void;
  step(direction: 'previous' | 'next'): void;
  canStep(direction: 'previous' | 'next'): boolean;
  /** For `canStep`. */
  subscribeToLineup(listener: () => void): Unsubscribe;
  retry(): void;
  /** Sends the current item again, from where it had got to. */
  reload(): void;
  dismissFailure(): void;
  /** What could be tried after the current failure, besides Retry. */
  nextSteps(): NextStep[];
  takeStep(step: Exclude<NextStep, 'mirroring'>): void;
  /** Takes deleted files out of the queue, and off the TV. */
  forgetFiles(refIds: readonly string[]): void;
}

export async function startSession(needs: SessionNeeds): Promise<CastSession> {
  const core = createSessionCore(needs);
  const { notices, queue, store } = core;
  const events = createEmitter<SessionEvents>();
  const controls = createControls(core);
  const playback = createPlayback(core, controls, keepPositionSaved(core));
  const lineup = createLineup(core, playback);
  const recovery = await createRecovery(core, playback, lineup, controls);
  const nextSteps = createNextSteps(core, playback, lineup, (link) => events.emit('linkExpired', link));
  const tvChoice = createTvChoice(core, lineup, recovery);
  runInBackgroundWhileCasting(core);

  playback.on('began', () => {
    const { cast } = core.now();
    if (cast) events.emit('began', cast.item);
  });

  function stop() {
    if (core.now().connection === 'connecting') tvChoice.disconnect();
    else if (isCasting(core.now())) notices.watch(playback.stop());
  }

  return {
    ...tvChoice,
    store,
    stop,
    on: events.on,
    cast: lineup.cast,
    playQueued: lineup.playQueued,
    step: lineup.step,
    canStep: lineup.has,
    seek: controls.seek,
    skip: controls.skip,
    setVolume: controls.setVolume,
    setMuted: controls.setMuted,
    nextSteps: nextSteps.list,
    takeStep: nextSteps.take,
    pause: () => controls.setPlayback('pause'),
    reload: () => lineup.carryOn({ reconnect: true }),
    retry: () => notices.watch(recovery.retry()),

    play() {
      const session = core.now();
      if (isUnderWay(session)) controls.setPlayback('play');
      else if (session.playback === 'stopped') lineup.carryOn();
      else if (session.playback === 'idle') lineup.step('next');
    },

    subscribeToLineup(listener) {
      const subscriptions = [store, queue.store, lineup.store].map(({ subscribe }) => subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    dismissFailure() {
      if (!core.now().failure) return;
      core.dispatch({ type: 'failureDismissed' });
      if (!core.now().cast) core.takeTurn();
    },

    forgetFiles(refIds) {
      const deleted = new Set(refIds);
      const isDeleted = ({ sourceType, refId }: QueueItem) => sourceType === 'file' && deleted.has(refId);
      const { cast } = core.now();
      if (cast && isDeleted(cast.item)) {
        stop();
        core.dispatch({ type: 'castDropped' });
      }
      queue.remove(isDeleted);
    },
  };
}
