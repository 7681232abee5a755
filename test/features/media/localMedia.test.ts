import { expect, test } from 'vitest';
import { listDocuments } from '../../../src/features/media/listing';
import { castableOfFile, castableOfLibraryItem } from '../../../src/features/media/localMedia';
import { createLocate } from '../../../src/features/media/sources';
import '../../../src/i18n';

const aFile = (details) => ({ id: 'id', name: 'clip.mp4', kind: 'video', mimeType: 'video/mp4', ...details });

test.each([
  ['IMG_0001.MOV', 'IMG_0001'],
  ['a.b.c.flac', 'a.b.c'],
  ['100% #1?.mp3', '100% #1?'],
  ['Vol. 2', 'Vol. 2'],
  ['Mr.Big', 'Mr.Big'],
  ['.mp4', '.mp4'],
])('%s is titled %s', (name, title) => {
  expect(castableOfFile(aFile({ name })).file.title).toBe(title);
});

test('a memo is cast as sound, and a file of another kind is not cast', () => {
  expect(castableOfFile(aFile({ kind: 'memo' })).file.kind).toBe('audio');
  expect(castableOfFile(aFile({ kind: 'other' }))).toBeNull();
});

test('a list holds its own kind, newest first, and no memos', () => {
  const files = [
    aFile({ id: 'old', kind: 'audio', createdAt: '2026-01-01' }),
    aFile({ id: 'memo', kind: 'memo', createdAt: '2026-02-01' }),
    aFile({ id: 'film', createdAt: '2026-03-01' }),
    aFile({ id: 'new', kind: 'audio', createdAt: '2026-04-01' }),
  ];
  expect(listDocuments(files, 'audio').map(({ media }) => media.refId)).toEqual(['new', 'old']);
});

test('an iCloud photo says that it is downloading, and takes the type of the file that came', async () => {
  const messages = [];
  const locate = createLocate({
    library: {
      isInCloud: async (id) => id === 'ph://A/L0/001',
      locate: async () => ({ uri: 'file:///Photos/FullSizeRender.jpg', name: 'IMG_1.HEIC' }),
    },
    fileStore: { playableUri: (uri) => uri },
    notices: { show: ({ message }) => messages.push(message) },
  });
  const { refId } = castableOfLibraryItem({ id: 'ph://A/L0/001', name: 'IMG_1.HEIC' }, 'photo');

  expect(await locate(refId)).toMatchObject({ uri: 'file:///Photos/FullSizeRender.jpg', mimeType: 'image/jpeg' });
  expect(messages).toEqual(['Downloading from iCloud…']);
});
