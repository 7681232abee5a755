import { delay } from 'es-toolkit/promise/delay';
import { noop } from 'es-toolkit/function/noop';
import { CastError } from '../../shared/castError';
import type { Timings } from '../../shared/timings';
import { assertAccepted } from './messages';
import { MEDIA_RECEIVER_APP_ID } from './protocol';
import type { TvLink } from './tvLink';

const POLL_MS = 100;

/** Some TVs answer a launch before the app is listed, and some list it without ever answering. */
async function launch(link: TvLink, { playbackStartMs, pollMs }: Timings) {
  let isWaiting = true;
  const ask = () => link.askTvOnce({ type: 'LAUNCH', appId: MEDIA_RECEIVER_APP_ID });

  /** Goes again if the connection broke, or the TV cancelled it, as it does when waking from standby. */
  async function request() {
    const reply = await ask().catch(() => delay(pollMs));
    if (!reply && isWaiting) await link.readApps();
    if (!isWaiting || link.app()) return;
    assertAccepted(!reply || (reply.reason === 'CANCELLED' && !reply.extendedError) ? await ask() : reply);
  }

  let stopListening = noop;
  const listed = new Promise<void>((resolve) => (stopListening = link.on('appListed', resolve)));
  await Promise.race([listed, request()]).finally(stopListening);
  isWaiting = false;
  for (const deadline = Date.now() + playbackStartMs; !link.app(); await link.readApps()) {
    if (Date.now() > deadline) throw new CastError('neverStarted', 'The player on the TV did not open');
    await delay(POLL_MS);
  }
}

/** Opens the media app. Loads in quick succession share a launch, since a second would close what the first opened. */
export function createLauncher(link: TvLink, timings: Timings): () => Promise<void> {
  let latest = { done: Promise.resolve(), sharedUntil: 0 };
  return () => {
    if (Date.now() >= latest.sharedUntil) {
      const done: Promise<void> = launch(link, timings).finally(() => (attempt.sharedUntil = 0));
      const attempt = { done, sharedUntil: Date.now() + timings.playbackStartMs };
      latest = attempt;
    }
    return latest.done;
  };
}
