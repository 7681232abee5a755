import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import type { FileStore } from '../../ports/fileStore';

export function createFileStore(): FileStore {
  return {
    documentsUri: Paths.document.uri,
    cacheUri: Paths.cache.uri,
    playableUri: (uri) => uri,
    makeFolder: async (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
    // `Directory.list` would block while it makes a native object for each of thousands of files.
    list: readDirectoryAsync,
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
