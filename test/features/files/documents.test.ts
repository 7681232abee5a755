import { existsSync, writeFileSync } from 'node:fs';
import { expect, it, vi } from 'vitest';
import { phoneStorage } from './phoneStorage';

const refusal = (problem) => ({ name: 'FileError', problem });

async function save({ documents }, details) {
  const pending = await documents.beginSave(1);
  writeFileSync(new URL(pending.uri), 'x');
  return pending.commit(details);
}

it('makes one top folder and distinct names for files saved side by side', async () => {
  const app = phoneStorage().launch();
  await Promise.all(['wifi', 'wifi', 'import', 'camera'].map((source) => save(app, { name: 'clip.mp4', source })));

  expect(Object.keys(await app.contents()).sort()).toEqual([
    'Camera/',
    'Camera/clip.mp4',
    'Imported/',
    'Imported/clip (2).mp4',
    'Imported/clip (3).mp4',
    'Imported/clip.mp4',
  ]);
});

it('wants the size, what is reserved and 50 MB to be free', async () => {
  const phone = phoneStorage();
  const { documents } = phone.launch({ fileStore: { ...phone.fileStore, freeBytes: async () => 80e6 } });

  await expect(documents.beginSave(20e6, 10e6)).resolves.toHaveProperty('uri');
  await expect(documents.beginSave(20e6, 10e6 + 1)).rejects.toMatchObject(refusal('noSpace'));
});

it('leaves a recording where it is when it cannot be kept, and keeps it only once', async () => {
  const app = phoneStorage().launch();
  await app.documents.load();
  const uri = `${app.fileStore.documentsUri}recording.aac`;
  const keep = () => app.documents.keep(uri, { name: 'Memo.aac', source: 'recorder', kind: 'memo' }, 'memo-1');
  writeFileSync(new URL(uri), 'hello');

  app.repository.failing = true;
  await expect(keep()).rejects.toMatchObject(refusal('noSpace'));
  expect(existsSync(new URL(uri))).toBe(true);

  app.repository.failing = false;
  await Promise.all([keep(), keep()]);
  expect(await app.contents()).toEqual({ 'Voice Memos/': null, 'Voice Memos/Memo.aac': 'hello' });
});

it.each([
  ['Holiday', 'Holiday.mp4'],
  [' Holiday.MP4 ', 'Holiday.MP4'],
  ['Holiday.mov', 'Holiday.mov.mp4'],
  ['CLIP', 'CLIP.mp4'],
  ['other', 'other (2).mp4'],
])('renames clip.mp4 to %j as %j, and leaves its bytes alone', async (typed, name) => {
  const app = phoneStorage().launch();
  const [clip] = [await app.add('clip.mp4'), await app.add('Other.mp4')];
  expect(await app.documents.rename(clip.id, typed)).toEqual({ ...clip, name });
});

it.each([
  ['  ', 'emptyName', 'emptyName'],
  ['..', 'emptyName', 'emptyName'],
  ['a/b', 'forbiddenCharacter', 'forbiddenCharacter'],
  ['20:14', 'forbiddenCharacter', 'forbiddenCharacter'],
  ['é'.repeat(126), 'fileNameTooLong', 'folderNameTooLong'],
])('refuses the typed name %j', async (typed, forFile, forFolder) => {
  const app = phoneStorage().launch();
  const clip = await app.add('clip.mp4');
  await expect(app.documents.rename(clip.id, typed)).rejects.toMatchObject(refusal(forFile));
  await expect(app.documents.createFolder(typed, null)).rejects.toMatchObject(refusal(forFolder));
});

it('keeps a second folder of 64 characters within 64', async () => {
  const { documents } = phoneStorage().launch();
  await documents.createFolder('🎬'.repeat(64), null);
  expect((await documents.createFolder('🎬'.repeat(64), null)).name).toBe(`${'🎬'.repeat(60)} (2)`);
});

it('moves without overwriting, and never a folder into itself', async () => {
  const phone = phoneStorage();
  const { documents, add } = phone.launch();
  const trips = await documents.createFolder('Trips', null);
  const alps = await documents.createFolder('Alps', trips.id);
  const clips = [
    await add('clip.mp4', trips.id, 'a'),
    await add('clip.mp4', null, 'b'),
    await add('clip.mp4', alps.id, 'c'),
  ];

  for (const { id } of [trips, alps])
    await expect(documents.move([trips.id], id)).rejects.toMatchObject(refusal('intoItself'));
  await expect(documents.move([alps.id], 'deleted')).rejects.toMatchObject(refusal('gone'));
  await documents.move(
    clips.map(({ id }) => id),
    trips.id,
  );
  await documents.move([alps.id], null);

  expect(await phone.launch().contents()).toEqual({
    'Alps/': null,
    'Trips/': null,
    'Trips/clip.mp4': 'a',
    'Trips/clip (2).mp4': 'b',
    'Trips/clip (3).mp4': 'c',
  });
});

it('lets only one of two folders move into the other', async () => {
  const { documents, contents } = phoneStorage().launch();
  const [a, b] = [await documents.createFolder('A', null), await documents.createFolder('B', null)];
  await Promise.allSettled([documents.move([a.id], b.id), documents.move([b.id], a.id)]);
  expect(await contents()).toEqual({ 'B/': null, 'B/A/': null });
});

it('deletes all that a folder holds, and tells of each file once', async () => {
  const phone = phoneStorage();
  const { documents, add, contents } = phone.launch();
  const trips = await documents.createFolder('Trips', null);
  const deep = await add('deep.mp4', (await documents.createFolder('Alps', trips.id)).id);
  await add('kept.mp4');
  const removed = vi.fn();
  documents.on('removed', removed);

  await documents.remove([trips.id, deep.id]);
  expect(removed.mock.calls).toEqual([[[deep]]]);
  expect(await contents()).toEqual({ 'kept.mp4': 'kept.mp4' });
  expect(phone.filesOnDisk()).toHaveLength(1);
});

it('frees space on a phone too full to write a record', async () => {
  const phone = phoneStorage();
  const app = phone.launch();
  const clip = await app.add('clip.mp4');
  phone.repository.failing = true;

  await app.documents.remove([clip.id]);
  expect([await app.contents(), await phone.launch().contents(), phone.filesOnDisk()]).toEqual([{}, {}, []]);
});

it('shows a file whose record or folder was damaged', async () => {
  const phone = phoneStorage();
  const { documents, add } = phone.launch();
  const trips = await documents.createFolder('Trips', null);
  const [damaged] = [await add('song.mp3'), await add('clip.mp4', trips.id)];
  await phone.repository.write('files', [{ id: damaged.id, value: { id: damaged.id } }]);
  await phone.repository.write('folders', [{ id: trips.id, value: {} }]);

  expect(await phone.launch().contents()).toEqual({
    'clip.mp4': 'clip.mp4',
    'Imported/': null,
    'Imported/Recovered.mp3': 'song.mp3',
  });
});

it('touches nothing when the records cannot be read, and tries again', async () => {
  const phone = phoneStorage();
  await phone.launch().add('clip.mp4');
  const readAll = vi.fn(phone.repository.readAll).mockRejectedValueOnce(new Error('database is locked'));
  const app = phone.launch({ repository: { ...phone.repository, readAll } });

  await expect(app.documents.load()).rejects.toThrow();
  expect(app.documents.store.getState().status).toBe('failed');
  expect(await app.contents()).toEqual({ 'clip.mp4': 'clip.mp4' });
});
