import { copyFile, mkdir, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStore } from '../../src/ports/fileStore';

/** Says where a URI lies, and throws for one outside `root`. */
export function pathsWithin(root: string): (uri: string) => string {
  return (uri) => {
    const file = fileURLToPath(uri);
    if (!file.startsWith(path.resolve(root) + path.sep)) throw new Error(`${uri} is outside the phone's storage`);
    return file;
  };
}

/** A folder of this computer as the phone's storage. */
export function createNodeFileStore(root: string): FileStore {
  const pathOf = pathsWithin(root);
  const rootUri = pathToFileURL(root).href;
  return {
    documentsUri: `${rootUri}/documents/`,
    cacheUri: `${rootUri}/cache/`,
    playableUri: (uri) => uri,
    makeFolder: async (uri) => void (await mkdir(pathOf(uri), { recursive: true })),
    list: async (uri) => readdir(pathOf(uri)),
    sizeOf: async (uri) => (await stat(pathOf(uri)).catch(() => null))?.size ?? null,
    move: async (from, to) => rename(pathOf(from), pathOf(to)),
    copy: async (from, to) => copyFile(pathOf(from), pathOf(to)),
    remove: async (uri) => rm(pathOf(uri), { recursive: true, force: true }),
    async freeBytes() {
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    },
  };
}
