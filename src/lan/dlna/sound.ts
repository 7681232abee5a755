import { clamp } from 'es-toolkit/math/clamp';
import { noop } from 'es-toolkit/function/noop';
import pLimit from 'p-limit';
import type { Timings } from '../../shared/timings';
import { within } from './within';
import type { Renderer } from './renderer';
import { FAULT, isRefusal } from './soap';

/** The volume and mute of one renderer. They have a queue of their own, so a slow load does not hold them up. */
export function createSound(renderer: Renderer, timings: Timings) {
  const inTurn = pLimit(1);
  let volume: number | null = null;
  let muted: boolean | null = null;
  let isFixed = false;
  let changes = 0;
  let refreshing: Promise<void> | null = null;

  const change = (work: (signal: AbortSignal) => Promise<void>) =>
    within(timings.commandMs, (signal) =>
      inTurn(async () => {
        changes++;
        // Some TVs refuse a level until theirs has been read, and a mute needs one to come back to.
        volume ??= await renderer.readVolume(signal);
        await work(signal);
      }),
    );

  async function read(signal: AbortSignal) {
    if (inTurn.activeCount > 0) return;
    const changesBefore = changes;
    const level = await renderer.readVolume(signal);
    const isMuted = await renderer.readMuted(signal);
    if (changes !== changesBefore) return;
    muted = isMuted ?? muted;
    // Some renderers mute by turning the level down to zero.
    if (!(muted && level === 0 && volume !== null)) volume = level ?? volume;
  }

  return {
    current: () => ({ volume, muted, isFixed }),

    /** Never rejects: a TV that will not say its volume can still play. */
    refresh: () =>
      (refreshing ??= within(timings.commandMs, read)
        .catch(noop)
        .finally(() => (refreshing = null))),

    setVolume: (wanted: number) =>
      change(async (signal) => {
        const level = clamp(Math.round(wanted), 0, 100);
        await renderer.setVolume(level, signal).catch((error: unknown) => {
          isFixed = isRefusal(error, FAULT.invalidAction, FAULT.invalidArgs, FAULT.notImplemented);
          throw error;
        });
        isFixed = false;
        volume = level;
      }),

    setMute: (wanted: boolean) =>
      change(async (signal) => {
        await renderer.setMuted(wanted, signal);
        muted = wanted;
        if (!wanted && volume && (await renderer.readVolume(signal)) === 0) await renderer.setVolume(volume, signal);
      }),
  };
}
