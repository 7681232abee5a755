import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createServers } from '../../../src/lan/servers';
import { createNodeFileAccess } from '../../node/fileAccess';
import { createNodeHttpListener } from '../../node/httpListener';
import { mediaFolder } from '../../site/playlists';
import type { HostContext, HostPart } from '../part';

const fontFolder = path.join(__dirname, '../../../assets/fonts');
const fontUri = (weight: string) => pathToFileURL(path.join(fontFolder, `Figtree_${weight}.ttf`)).href;

export function transferPart({ dataFolder, address, phone }: HostContext) {
  const folders = [dataFolder, mediaFolder, fontFolder].map((folder) => path.resolve(folder) + path.sep);

  const fileAccess = createNodeFileAccess((uri) => {
    const file = path.resolve(fileURLToPath(uri));
    if (!folders.some((folder) => file.startsWith(folder))) throw new Error(`${uri} is not on the phone`);
    return file;
  });

  return {
    forApp(signal) {
      const servers = createServers({
        listenHttp: createNodeHttpListener(),
        fileAccess,
        wifiAddress: async () => (phone.getState().hasWifi && !signal.aborted ? address : null),
        randomBytes,
      });
      const closeSockets = () => void Promise.all([servers.streamServer.suspend(), servers.transferServer.stop()]);
      signal.addEventListener('abort', closeSockets);
      signal.addEventListener(
        'abort',
        phone.subscribe(({ hasWifi }) => hasWifi || closeSockets()),
      );
      return { ...servers, findFontFiles: () => ({ regular: fontUri('400Regular'), bold: fontUri('700Bold') }) };
    },
  } satisfies HostPart;
}
