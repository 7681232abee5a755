import { getDocumentAsync } from 'expo-document-picker';
import type { FileStore } from '../../../src/ports/fileStore';
import type { Inbox } from '../../../src/ports/inbox';
import type { Connection } from '../connection';

export function createInbox({ host }: Connection, fileStore: FileStore): Inbox {
  return {
    launchFiles: host.files.launchFiles,
    onOpened: (listener) => void host.files.onOpened(listener),
    async pick() {
      const { assets } = await getDocumentAsync({ multiple: true, base64: false });
      return (assets ?? []).map(({ uri, name, mimeType = null, size = null }) => ({
        link: uri,
        name,
        mimeType,
        sizeBytes: size,
        writeTo: (target) => fileStore.copy(uri, target),
        release: async () => URL.revokeObjectURL(uri),
      }));
    },
  };
}
