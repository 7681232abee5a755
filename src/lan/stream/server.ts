import { isEqual } from 'es-toolkit/predicate/isEqual';
import pLimit from 'p-limit';
import type { StreamServer } from '../../ports/streamServer';
import { CastError, castErrorCode } from '../../shared/castError';
import { listenOnFreePort, newToken, type Hosting, type Listening } from '../http/hosting';
import { cleanMime, extensionFor } from './mediaType';
import { createStreamRoute, type SharedFile } from './route';

export function createStreamServer(hosting: Hosting): StreamServer {
  const filesByPath = new Map<string, SharedFile>();
  const route = createStreamRoute(filesByPath, hosting.fileAccess);
  const inTurn = pLimit(1);
  let listening: Listening | null = null;
  /** Where the latest URL points. */
  let sharedAt: Listening | null = null;

  async function closeSockets() {
    const closing = listening?.close();
    listening = null;
    await closing;
  }

  async function listenOnWifi() {
    const address = await hosting.wifiAddress();
    if (listening?.address !== address) await closeSockets();
    if (address) listening ??= await listenOnFreePort(hosting, address, sharedAt ? [sharedAt.port] : [], route);
    return listening;
  }

  function pathFor(file: SharedFile) {
    for (const [path, shared] of filesByPath) if (isEqual(shared, file)) return path;
    const path = `/${newToken(hosting)}.${extensionFor(file.uri, file.mime)}`;
    filesByPath.set(path, file);
    return path;
  }

  async function share(uri: string, mime: string) {
    try {
      await (await hosting.fileAccess.openForReading(uri)).close();
      const at = await listenOnWifi();
      if (!at) throw new CastError('noWifi');
      sharedAt = at;
      return at.origin + pathFor({ uri, mime: cleanMime(mime) });
    } catch (error) {
      throw new CastError(castErrorCode(error, 'fileUnavailable'), String(error));
    }
  }

  async function resume() {
    if (!sharedAt) return 'unchanged';
    // An address that cannot be bound is one that the phone has just lost.
    const at = await listenOnWifi().catch(() => null);
    if (!at) return 'noWifi';
    return at.origin === sharedAt.origin ? 'unchanged' : 'moved';
  }

  function stop() {
    filesByPath.clear();
    sharedAt = null;
    return closeSockets();
  }

  return {
    share: (uri, mime) => inTurn(share, uri, mime),
    suspend: () => inTurn(closeSockets),
    resume: () => inTurn(resume),
    stop: () => inTurn(stop),
  };
}
