import { debounce } from 'es-toolkit/function/debounce';
import pLimit from 'p-limit';
import type { Platform } from '../../ports/platform';
import { CastError } from '../../shared/castError';
import type { Pictures } from '../files/pictures';
import type { Notices } from '../notices/notices';
import type { CastSession } from '../session/session';
import { isCasting, isUnderWay, type Session } from '../session/state';
import type { WifiStatus } from '../wifi/wifiStatus';
import type { Locate } from './sources';

interface Needs extends Pick<Platform, 'streamServer' | 'system' | 'timings'> {
  locate: Locate;
  notices: Notices;
  session: CastSession;
  wifi: WifiStatus;
  pictures: Pictures;
}

/** The file that the TV is reading. A TV that was only slow to start may yet come for it. */
export function fileBeingServed(session: Session) {
  const { cast, failure } = session;
  const mayYetStart = failure?.step === 'load' && (failure.code === 'timeout' || failure.code === 'neverStarted');
  return cast?.item.sourceType === 'file' && (isCasting(session) || mayYetStart) ? cast.item : null;
}

/** Runs the stream server for as long as a file is being cast, and gives the session its `shareFile`. */
export function startStreaming({ streamServer, system, timings, locate, notices, session, wifi, pictures }: Needs) {
  const now = session.store.getState;
  /** Those given out since the server last started. */
  const liveUrls = new Set<string>();
  const oneAtATime = pLimit(1);
  let pausedItemId: string | null = null;

  // The wait carries the server over the gap between two items.
  const stopSoon = debounce(() => {
    liveUrls.clear();
    notices.watch(streamServer.stop());
  }, timings.pollMs);

  function stillWanted(refId: string) {
    const item = fileBeingServed(now());
    if (item?.refId !== refId) throw new CastError('fileUnavailable', 'The viewer has moved on');
    return item.file;
  }

  async function shareFile(refId: string) {
    const file = await locate(refId);
    // After a run of quick swipes, the photos that were passed are never converted.
    const { uri, mimeType } = await oneAtATime(async () =>
      stillWanted(refId).kind === 'photo' ? { uri: await pictures.jpegForTv(file.uri), mimeType: 'image/jpeg' } : file,
    );
    stillWanted(refId);
    const url = await streamServer.share(uri, mimeType);
    liveUrls.add(url);
    return { url, mimeType };
  }

  /** The TV's link is dead. It holds a photo whole, so only what plays is sent again. */
  function sendAgain() {
    const item = fileBeingServed(now());
    if (!item || !isCasting(now()) || (item.file.kind === 'photo' && isUnderWay(now()))) return;
    if (now().playback === 'paused') pausedItemId = item.id;
    session.reload();
  }

  async function listenAgain() {
    if (liveUrls.size > 0 && (await streamServer.resume()) === 'moved') sendAgain();
  }

  /** A cast that was rejoined at launch has a link that died with the app's last run. */
  function checkLink() {
    const url = now().cast?.url;
    if (url && isUnderWay(now()) && !liveUrls.has(url)) sendAgain();
  }

  session.store.subscribe((state, before) => {
    if (fileBeingServed(state)) stopSoon.cancel();
    else if (fileBeingServed(before)) stopSoon();
  });
  session.on('began', ({ id }) => {
    const wasPaused = id === pausedItemId;
    pausedItemId = null;
    if (wasPaused) session.pause();
    checkLink();
  });
  checkLink();

  wifi.subscribe(() => notices.watch(listenAgain()));
  system.on('foreground', () => notices.watch(listenAgain()));
  system.on('background', () => system.canRunInBackground || notices.watch(streamServer.suspend()));

  return shareFile;
}
