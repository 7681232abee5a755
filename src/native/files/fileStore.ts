import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../../ports/fileStore';

export function createFileStore(): FileStore {
  return {
    documentsUri: Paths.document.uri,
    cacheUri: Paths.cache.uri,
    playableUri: (uri) => uri,
    makeFolder: async (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
    list: async (uri) => new Directory(uri).list().map(({ name }) => name),
    move: async (from, to) => new File(from).move(new File(to), { overwrite: true }),
    copy: async (from, to) => new File(from).copy(new File(to), { overwrite: true }),
    freeBytes: async () => Paths.availableDiskSpace,

    async sizeOf(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    async remove(uri) {
      const item = uri.endsWith('/') ? new Directory(uri) : new File(uri);
      if (item.exists) item.delete();
    },
  };
}
