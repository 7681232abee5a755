import type { SessionCore } from './core';
import type { Session } from './state';

/** Keeps the History entry of what is playing up to date. Returns a function that saves at once. */
export function keepPositionSaved({ store, history, notices, system, timings }: SessionCore): () => void {
  // Half a poll early, so that the saved position is never a full interval behind.
  const maxLagSec = (timings.savePositionMs - timings.pollMs / 2) / 1000;
  let isFailing = false;

  function save({ cast, durationSec }: Session = store.getState()) {
    if (!cast?.entryId || cast.confirmedSec === null) return;
    const saving = history.savePosition(cast.entryId, cast.confirmedSec, durationSec || null);
    // A full disk is worth one message, not one every few seconds.
    if (!isFailing) notices.watch(saving);
    saving.then(
      () => (isFailing = false),
      () => (isFailing = true),
    );
  }

  store.subscribe((session, before) => {
    const { cast } = session;
    if (!cast) return save(before);
    const savedSec = history.get(cast.entryId ?? '')?.lastPositionSec ?? 0;
    const lags = Math.abs((cast.confirmedSec ?? savedSec) - savedSec) >= maxLagSec;
    if (lags || session.playback !== 'playing' || session.state !== before.state) save(session);
  });
  system.on('background', () => save());

  return () => save();
}
