import { delay } from 'es-toolkit/promise/delay';
import { castErrorCode } from '../../shared/castError';
import { toLightMetadata, toMetadata, type Item } from './metadata';
import type { Renderer } from './renderer';
import { FAULT, ignoreRefusal, isRefusal } from './soap';

/** No TV is asked for its state more often than this. */
export const QUICK_POLL_MS = 100;
/** How long a TV may take to finish what it has already acknowledged. */
export const SETTLE_MS = 3_000;

/** An idle TV may refuse the Stop, and a playing one may acknowledge it long before it has stopped. */
async function stopFully(renderer: Renderer, signal: AbortSignal): Promise<void> {
  const isTaken = await renderer.stop(signal).catch(ignoreRefusal);
  const giveUpAt = Date.now() + SETTLE_MS;
  while (isTaken && Date.now() < giveUpAt) {
    const reading = await renderer.readState(signal).catch(ignoreRefusal);
    if (!reading || reading.state === 'stopped') return;
    await delay(QUICK_POLL_MS);
  }
}

async function setItem(renderer: Renderer, item: Item, signal: AbortSignal): Promise<void> {
  const metadata = toMetadata(item);
  try {
    await renderer.setUrl(item.url, metadata, signal);
  } catch (error) {
    if (isRefusal(error, FAULT.transportLocked, FAULT.wrongState)) {
      await delay(QUICK_POLL_MS * 3);
      await stopFully(renderer, signal);
      await renderer.setUrl(item.url, metadata, signal);
    } else if (castErrorCode(error) === 'refused' && toLightMetadata(item) !== metadata) {
      await renderer.setUrl(item.url, toLightMetadata(item), signal);
    } else {
      throw error;
    }
  }
}

/** Gives the item to the TV. Resolves with the URL that it had before, which it may go on reporting for a moment. */
export async function handOver(renderer: Renderer, item: Item, signal: AbortSignal): Promise<string | null> {
  const [previousUrl] = await Promise.all([renderer.readUrl(signal).catch(() => null), stopFully(renderer, signal)]);
  await setItem(renderer, item, signal);
  return previousUrl;
}

/** False if the TV is not ready yet, or has started by itself: only its state can tell which. */
export async function offerPlay(renderer: Renderer, signal: AbortSignal): Promise<boolean> {
  try {
    await renderer.play(signal);
    return true;
  } catch (error) {
    if (castErrorCode(error) === 'refused') return false;
    throw error;
  }
}
