import type { FileStore } from '../../../src/ports/fileStore';
import type { Connection } from '../connection';

const PART_BYTES = 4 * 1024 ** 2;

const isInBrowser = (uri: string) => /^(blob|data):/.test(uri);

/** The host's storage. What the browser picked or recorded is sent there a part at a time. */
export function createFileStore({ host }: Connection): FileStore {
  const { store, access, rootUri, rootUrl } = host.files;

  async function send(from: string, to: string) {
    const blob = await (await fetch(from)).blob();
    const writing = await access.openForWriting(to);
    try {
      for (let at = 0; at < blob.size; at += PART_BYTES) {
        await writing.append(new Uint8Array(await blob.slice(at, at + PART_BYTES).arrayBuffer()));
      }
    } finally {
      await writing.close();
    }
  }

  return {
    ...store,
    playableUri: (uri) => uri.replace(rootUri, rootUrl),
    move(from, to) {
      if (isInBrowser(from)) return send(from, to);
      return isInBrowser(to) ? store.remove(from) : store.move(from, to);
    },
    copy: (from, to) => (isInBrowser(from) ? send : store.copy)(from, to),
  };
}
