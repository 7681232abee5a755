import type { TvStatus } from '../../ports/castDriver';
import { castErrorCode } from '../../shared/castError';
import { later, type SessionCore } from './core';

/** TVs drop the odd poll, so one miss is not a lost TV. */
const MISSES_UNTIL_LOST = 3;

/** Hands over each status that the TV pushes or is polled for, in order, until the turn ends. */
export function followTv(
  core: SessionCore,
  turn: AbortSignal,
  onStatus: (status: TvStatus, askedAt: number) => void,
): void {
  const { timings } = core;
  const device = core.device();
  if (!device || turn.aborted) return;
  let pushes = 0;
  let silence: { ms: number; misses: number } | null = null;

  const intervalMs = () => (core.now().playback === 'paused' ? timings.pausedPollMs : timings.pollMs);

  function missed(error: unknown, askedAt: number) {
    // Added up poll by poll, so that time for which the phone slept does not count.
    const waitedMs = Math.max(intervalMs(), Math.min(Date.now() - askedAt, timings.commandMs));
    silence = { ms: (silence?.ms ?? 0) + waitedMs, misses: (silence?.misses ?? 0) + 1 };
    const timedOutAgain = silence.misses > 1 && castErrorCode(error) === 'timeout';
    if (silence.misses < MISSES_UNTIL_LOST && !timedOutAgain) return { giveUp: false };
    core.dispatch({ type: 'failed', failure: { step: 'follow', code: castErrorCode(error) } });
    return { giveUp: silence.ms >= timings.deviceExpiryMs };
  }

  async function poll() {
    const [askedAt, pushesBefore] = [Date.now(), pushes];
    try {
      const status = await core.ask((driver) => driver.getPosition());
      silence = null;
      if (!turn.aborted && pushes === pushesBefore) onStatus(status, askedAt);
    } catch (error) {
      if (turn.aborted || missed(error, askedAt).giveUp) return;
    }
    later(turn, Math.max(0, askedAt + intervalMs() - Date.now()), () => void poll());
  }

  const stopListening = core.drivers[device.protocol].on('stateChanged', (status) => {
    pushes++;
    onStatus(status, Date.now());
  });
  turn.addEventListener('abort', stopListening);
  void poll();
}
