import { truncateSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { createNodeFileAccess } from '../../../dev/node/fileAccess';
import { fileAccess } from '../../../src/native/fileAccess';
import { createFileStore } from '../../../src/native/files/fileStore';
import { device } from '../../fakes/expoFileSystem';
import { phoneStorage } from '../../features/files/phoneStorage';

vi.mock('expo-file-system', () => import('../../fakes/expoFileSystem'));
vi.mock('expo-file-system/legacy', () => import('../../fakes/expoFileSystem'));

async function storageOf(platform) {
  const phone = phoneStorage();
  device.root = phone.root;
  const [store, access] =
    platform === 'phone' ? [createFileStore(), fileAccess] : [phone.fileStore, createNodeFileAccess()];
  const at = (path) => store.documentsUri + path;
  await store.makeFolder(at('a/b/'));

  async function write(path, ...parts) {
    const writing = await access.openForWriting(at(path));
    for (const part of parts) await writing.append(Buffer.from(part));
    await writing.close();
  }
  return { phone, store, access, at, write };
}

describe.each(['phone', 'computer'])('storage on the %s', (platform) => {
  it('moves and copies over what is there, and removes what may not be', async () => {
    const { store, at, write } = await storageOf(platform);
    await store.makeFolder(at('a/b/'));
    await Promise.all([write('one', '1'), write('a/two', '22'), write('a/b/empty')]);
    expect(await store.sizeOf(at('a/b/empty'))).toBe(0);

    await store.copy(at('a/two'), at('a/b/empty'));
    await store.move(at('one'), at('a/two'));
    expect(await Promise.all(['one', 'a/two', 'a/b/empty'].map(at).map(store.sizeOf))).toEqual([null, 1, 2]);
    expect((await store.list(at('a/'))).sort()).toEqual(['b', 'two']);
    await expect(store.move(at('one'), at('other'))).rejects.toThrow();

    for (const path of ['a/two', 'a/two', 'a/', 'a/']) await store.remove(at(path));
    expect(await store.list(at(''))).toEqual([]);
  });

  it('writes afresh, and reads any part, also past 4 GB', async () => {
    const { access, at, write } = await storageOf(platform);
    await write('clip', 'earlier bytes');
    await write('clip', 'abc', 'def');
    truncateSync(new URL(at('clip')), 2 ** 32 + 2);

    const reading = await access.openForReading(at('clip'));
    expect(reading.sizeBytes).toBe(2 ** 32 + 2);
    expect(await reading.read(2 ** 32, 10)).toHaveLength(2);
    expect(Buffer.from(await reading.read(2, 5)).toString()).toBe('cdef\0');
    await reading.close();
    for (const path of ['missing', 'a']) await expect(access.openForReading(at(path))).rejects.toThrow();
  });

  it('carries My Documents across a restart', async () => {
    const { phone, store } = await storageOf(platform);
    const app = phone.launch({ fileStore: store });
    await app.add('100% #1? 🎬.MP4', null, 'bytes');
    await app.documents.remove([(await app.add('other.mp4')).id]);
    expect(await phone.launch({ fileStore: store }).contents()).toEqual({ '100% #1? 🎬.MP4': 'bytes' });
  });
});
