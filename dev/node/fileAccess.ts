import { open } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { FileAccess } from '../../src/ports/fileAccess';

/** `pathOf` says where a URI lies on this computer, and throws for one that may not be opened. */
export function createNodeFileAccess(pathOf: (uri: string) => string = fileURLToPath): FileAccess {
  return {
    async openForReading(uri) {
      const handle = await open(pathOf(uri), 'r');
      const stats = await handle.stat();
      if (!stats.isFile()) {
        await handle.close();
        throw new Error(`${uri} is not a file`);
      }
      return {
        sizeBytes: stats.size,
        async read(offset, length) {
          const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, offset);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },

    async openForWriting(uri) {
      const handle = await open(pathOf(uri), 'w');
      return { append: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
  };
}
