import { File, FileMode } from 'expo-file-system';
import type { FileAccess } from '../../ports/fileAccess';

export const fileAccess: FileAccess = {
  async openForReading(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      sizeBytes: handle.size ?? 0,
      async read(offset, length) {
        // Swift ends the app on a number that is not an unsigned integer.
        if (![offset, length].every((value) => Number.isSafeInteger(value) && value >= 0)) {
          throw new RangeError(`Cannot read ${length} bytes at ${offset}`);
        }
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openForWriting(uri) {
    const file = new File(uri);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { append: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
};
