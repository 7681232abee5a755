import { File, FileMode } from 'expo-file-system';
import type { FileAccess } from '../ports/fileAccess';

/** Expo knows a typed array by its constructor's name, and so refuses a Buffer. */
const plainView = ({ buffer, byteOffset, byteLength }: Uint8Array) => new Uint8Array(buffer, byteOffset, byteLength);

export const fileAccess: FileAccess = {
  async openForReading(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    const sizeBytes = handle.size;
    if (sizeBytes === null) {
      handle.close();
      throw new Error(`${uri} has no size`);
    }
    return {
      sizeBytes,
      async read(offset, length) {
        // iOS takes the offset as an unsigned integer, and crashes on anything else.
        if (!Number.isSafeInteger(offset) || offset < 0) throw new RangeError(`${offset} is not a place in a file`);
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openForWriting(uri) {
    const file = new File(uri);
    // iOS opens only a file that exists.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { append: async (bytes) => handle.writeBytes(plainView(bytes)), close: async () => handle.close() };
  },
};
