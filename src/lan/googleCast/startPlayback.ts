import { delay } from 'es-toolkit/promise/delay';
import { noop } from 'es-toolkit/function/noop';
import { CastError, castErrorCode } from '../../shared/castError';
import type { Timings } from '../../shared/timings';
import { isShortOfStart, requestedItem, stopped } from './item';
import { loadCommand, type LoadRequest } from './loadCommand';
import { assertAccepted } from './messages';
import type { TvLink } from './tvLink';

const CONFIRM_POLL_MS = 100;
const POLLS_PER_SEEK = 6;
const MOST_SEEKS = 2;

/** Once the signal aborts, the TV's state belongs to whatever came next. */
function assertWanted(signal: AbortSignal) {
  if (signal.aborted) throw new CastError('refused', 'The load was abandoned');
}

async function sendLoad(link: TvLink, request: LoadRequest, signal: AbortSignal) {
  link.state.loadSent();
  const command = { ...loadCommand(request), sessionId: link.app()?.sessionId };
  try {
    const reply = await link.askAppOnce(command);
    if (!reply) await link.readApps();
    assertWanted(signal);
    if (reply?.type === 'LOAD_CANCELLED') link.state.update((item) => stopped(item, 'replaced'));
    else if (reply) assertAccepted(reply);
    link.state.endLoad(reply?.mediaEntries);
  } catch (error) {
    if (signal.aborted || !['unreachable', 'timeout'].includes(castErrorCode(error))) throw error;
    // Only the answer may have been lost. Sending it again would rewind a film that has been playing since.
    link.state.endLoad();
  }
}

/** Watches until the position moves, and seeks if the receiver ignored the position that came with the load. */
async function confirm(link: TvLink, { playbackStartMs }: Timings, signal: AbortSignal) {
  const deadline = Date.now() + playbackStartMs;
  let shortPolls = 0;
  while (link.state.item().state === 'loading' && Date.now() < deadline) {
    await delay(CONFIRM_POLL_MS, { signal });
    await link.readMedia().catch(noop);
    assertWanted(signal);
    const item = link.state.item();
    if (!isShortOfStart(item)) continue;
    if (shortPolls === MOST_SEEKS * POLLS_PER_SEEK) {
      link.state.update(() => ({ ...item, missedStart: true }));
    } else if (shortPolls++ % POLLS_PER_SEEK === 0) {
      await link.askApp({ type: 'SEEK', mediaSessionId: item.mediaSessionId, currentTime: item.startSec }).catch(noop);
    }
  }
}

/**
 * A receiver answers LAUNCH and LOAD only once they are done, which can take longer than a command may. It reads
 * in order, so its answer to a later question shows that it has taken them.
 */
function signOfProgress(link: TvLink, { commandMs }: Timings, until: Promise<void>) {
  return new Promise<void>((resolve, reject) => {
    const stopListening = link.on('launching', resolve);
    const timer = setTimeout(() => void link.readApps().then(resolve, reject), commandMs / 8);
    void until.then(resolve, reject).finally(() => {
      stopListening();
      clearTimeout(timer);
    });
  });
}

export interface Start {
  /** The TV has taken the request, or is asking its viewer. */
  taken: Promise<void>;
  /** The TV has loaded the media, or never will. Does not reject. */
  settled: Promise<void>;
  abandon(): void;
}

interface StartOptions {
  link: TvLink;
  timings: Timings;
  launch(): Promise<void>;
  /** Nothing is sent before this resolves. */
  after: Promise<void>;
}

export function startPlayback(request: LoadRequest, { link, timings, launch, after }: StartOptions): Start {
  const wanted = new AbortController();
  const { signal } = wanted;

  async function load() {
    await after;
    const { isAppHung } = await link.survey();
    if (isAppHung && !signal.aborted) await link.closeApp();
    assertWanted(signal);
    if (!link.app()) await launch();
    assertWanted(signal);
    await sendLoad(link, request, signal);
    confirm(link, timings, signal).catch(noop);
  }

  link.state.beginLoad(requestedItem(request));
  const loaded = load().catch((error: unknown) => {
    if (signal.aborted) return;
    link.state.endLoad();
    link.state.update((item) => stopped(item, 'failed', castErrorCode(error)));
    throw error;
  });

  return {
    taken: signOfProgress(link, timings, loaded),
    settled: loaded.catch(noop),
    abandon() {
      wanted.abort();
      link.state.endLoad();
    },
  };
}
