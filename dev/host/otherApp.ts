import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { IncomingFile } from '../../src/ports/inbox';
import { pathsWithin } from '../node/fileStore';
import type { HostContext } from './part';

/** Another app on the phone, which opens a file in Sofabeam. */
export function createOtherApp({ dataFolder, phone }: HostContext) {
  let deliver: ((file: IncomingFile) => void) | undefined;
  const forNextLaunch: IncomingFile[] = [];

  return {
    /** While the app is not running, or with `atLaunch`, the file waits for its next start. */
    openInApp(name: string, mimeType: string, bytes: Uint8Array, atLaunch = false) {
      const file: IncomingFile = {
        link: `content://other.app/${randomUUID()}`,
        name,
        mimeType,
        sizeBytes: bytes.length,
        writeTo: async (uri) => writeFile(pathsWithin(dataFolder)(uri), bytes),
        release: () => Promise.resolve(),
      };
      phone.setState({ showing: 'app' });
      if (deliver && !atLaunch) deliver(file);
      else forNextLaunch.push(file);
    },

    forApp: (signal: AbortSignal) => ({
      launchFiles: () => forNextLaunch.splice(0),
      onOpened(listener: (file: IncomingFile) => void) {
        deliver = listener;
        signal.addEventListener('abort', () => (deliver = undefined));
      },
    }),
  };
}
