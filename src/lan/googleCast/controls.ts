import { clamp } from 'es-toolkit/math/clamp';
import { noop } from 'es-toolkit/function/noop';
import { CastError } from '../../shared/castError';
import type { Timings } from '../../shared/timings';
import { withDeadline } from '../../shared/deadline';
import { afterAppClosed } from './item';
import { createLauncher } from './launcher';
import type { LoadRequest } from './loadCommand';
import { assertAccepted } from './messages';
import type { Command } from './protocol';
import { startPlayback, type Start } from './startPlayback';
import type { TvLink } from './tvLink';

export type Controls = ReturnType<typeof createControls>;

/** What can be done with one connected TV. */
export function createControls(link: TvLink, timings: Timings) {
  const { state } = link;
  const launch = createLauncher(link, timings);
  let start: Start | null = null;
  /** A load waits for this, or it would go to an app that is closing. */
  let stopping: Promise<void> = Promise.resolve();

  async function command(mediaCommand: Command) {
    const meantFor = start;
    if (state.item().state === 'loading') await withDeadline(start?.settled ?? Promise.resolve(), timings.commandMs);
    if (state.item().mediaSessionId === null) await link.refresh();
    if (start !== meantFor) return;
    const { mediaSessionId, isPhoto, stopReason } = state.item();
    // Every app counts its media from 1, so an old id could name someone else's film.
    if (stopReason) throw new CastError('refused', 'The TV is no longer playing this');
    if (!isPhoto) assertAccepted(await link.askApp({ ...mediaCommand, mediaSessionId }));
  }

  /** Closing the app gives the TV back. Stopping only the media would leave a logo, or a photo, on its screen. */
  async function closeApp() {
    const ours = link.app();
    await link.survey();
    if (ours && !state.isTakenOver() && link.app()?.transportId === ours.transportId) await link.closeApp();
  }

  async function stop() {
    const meantFor = start;
    const isLaunching = state.item().state === 'loading' && !link.app();
    start?.abandon();
    if (isLaunching) start?.settled.then(() => (start === meantFor ? stop() : undefined)).catch(noop);
    const closing = state.whileStopping(closeApp());
    stopping = closing.catch(noop);
    if (!isLaunching) await closing;
    if (start === meantFor) state.update((item) => afterAppClosed(item, 'us'));
  }

  async function setVolume(volume: { level: number } | { muted: boolean }) {
    assertAccepted(await link.askTv({ type: 'SET_VOLUME', volume }));
  }

  return {
    check: link.check,
    load(request: LoadRequest) {
      start?.abandon();
      start = startPlayback(request, { link, timings, launch, after: stopping });
      return start.taken;
    },
    play: () => command({ type: 'PLAY' }),
    async pause() {
      const meantFor = start;
      await command({ type: 'PAUSE' });
      if (start === meantFor) state.update((item) => (item.state === 'loading' ? { ...item, state: 'paused' } : item));
    },
    seek(positionSec: number) {
      const currentTime = Math.max(0, positionSec);
      state.update((item) => ({ ...item, startSec: currentTime }));
      return state.whileSeeking(command({ type: 'SEEK', currentTime }));
    },
    stop,
    setVolume: (level: number) => setVolume({ level: clamp(level, 0, 100) / 100 }),
    setMute: (muted: boolean) => setVolume({ muted }),
    async getPosition() {
      await link.refresh();
      return state.status();
    },
    release() {
      start?.abandon();
      link.release();
    },
  };
}
