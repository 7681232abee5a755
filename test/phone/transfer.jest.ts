import { Buffer } from 'buffer';
import { File, Paths } from 'expo-file-system';
import { fileAccess } from '../../src/native/fileAccess';

const uriOf = (name) => new File(Paths.cache, name).uri;

async function write(uri, ...parts) {
  const writing = await fileAccess.openForWriting(uri);
  for (const part of parts) await writing.append(part);
  await writing.close();
}

test('a file is emptied, written in parts and read from any place', async () => {
  await write(uriOf('film'), new Uint8Array(20));
  await write(uriOf('film'), Uint8Array.of(1, 2), Uint8Array.of(0, 3, 4, 5).subarray(1));
  const { sizeBytes, read } = await fileAccess.openForReading(uriOf('film'));

  expect([sizeBytes, [...(await read(3, 10))], [...(await read(0, 2))]]).toEqual([5, [4, 5], [1, 2]]);
  for (const offset of [-1, NaN, 0.5]) await expect(read(offset, 1)).rejects.toThrow(RangeError);
  await expect(fileAccess.openForReading(uriOf('missing'))).rejects.toThrow();
});

test('a Buffer reaches the native side as a plain Uint8Array', async () => {
  const open = jest.spyOn(File.prototype, 'open');
  const writing = await fileAccess.openForWriting(uriOf('upload'));
  const writeBytes = jest.spyOn(open.mock.results[0].value, 'writeBytes');
  await writing.append(Buffer.from([9, 1, 2]).subarray(1));

  const [bytes] = writeBytes.mock.lastCall;
  expect([bytes.constructor.name, ...bytes]).toEqual(['Uint8Array', 1, 2]);
});
