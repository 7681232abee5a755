import { appendFile } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { receiveOpenedFiles } from '../../../src/features/files/arrivals';
import { incoming, phoneStorage } from './phoneStorage';

it('imports files as people have them', async () => {
  const phone = phoneStorage();
  const names = [
    'IMG_0001.MOV',
    'README',
    'a.b.c.mkv',
    '🎬 night.mp4',
    '100% #1?.mp3',
    '%20.jpg',
    `${'é'.repeat(125)}a.mp4`,
  ];
  const app = phone.launch();
  await app.importer.add(
    [...names.map((name) => incoming(name.normalize('NFD'), name)), incoming('empty.mp4', '')],
    null,
  );

  expect(await phone.launch().contents()).toEqual({
    ...Object.fromEntries(names.map((name) => [name, name])),
    'empty.mp4': '',
  });
  expect(app.messages).toEqual(['Imported 8 files']);
});

it('carries on past files that fail, and names each cause', async () => {
  const phone = phoneStorage();
  const app = phone.launch();
  const files = [
    incoming('huge.mp4', '', { sizeBytes: 1e18, writeTo: vi.fn() }),
    incoming('cut.mp4', 'half', { sizeBytes: 8 }),
    incoming('cloud.mp4', '', { writeTo: () => Promise.reject(new Error('FileNotFoundException')) }),
    incoming('fine.mp4', 'whole', { sizeBytes: null }),
  ];
  await app.importer.add(files, null);

  expect(await app.contents()).toEqual({ 'fine.mp4': 'whole' });
  expect(phone.filesOnDisk()).toHaveLength(1);
  expect(files[0].writeTo).not.toHaveBeenCalled();
  for (const { release } of files) expect(release).toHaveBeenCalledOnce();
  expect(app.importer.store.getState()).toMatchObject({
    current: null,
    failures: [
      { name: 'huge.mp4', message: expect.stringContaining('enough space') },
      { name: 'cut.mp4', message: expect.stringContaining("couldn't be read") },
      { name: 'cloud.mp4', message: expect.stringContaining("couldn't be read") },
    ],
  });
});

it('reports progress, and on cancelling keeps only what was saved', async () => {
  const phone = phoneStorage();
  const { importer, contents, add } = phone.launch();
  let finish;
  const writeTo = (uri) => appendFile(new URL(uri), 'half').then(() => new Promise((resolve) => (finish = resolve)));
  const importing = importer.add([incoming('1.mp4'), incoming('2.mp4', 'half', { writeTo }), incoming('3.mp4')], null);

  await expect.poll(importer.store.getState, { timeout: 10_000 }).toMatchObject({ number: 2, count: 3, bytesDone: 4 });
  importer.cancel();
  finish();
  await importing;
  await add('later.mp4');

  expect(Object.keys(await contents())).toEqual(['1.mp4', 'later.mp4']);
  expect(phone.filesOnDisk()).toHaveLength(2);
});

it('saves into Imported when the folder was deleted meanwhile', async () => {
  const { add, contents } = phoneStorage().launch();
  await add('clip.mp4', 'deleted');
  expect(await contents()).toHaveProperty(['Imported/clip.mp4']);
});

it('imports the file that the app was started with once, and each one opened later', async () => {
  const phone = phoneStorage();
  async function startWith(launchFile, openedLater) {
    const app = phone.launch();
    const watch = vi.fn();
    const inbox = {
      launchFiles: async () => (launchFile ? [launchFile] : []),
      onOpened: (listener) => openedLater && listener(openedLater),
    };
    const arrivals = receiveOpenedFiles({ ...app, inbox, notices: { watch } });
    arrivals.receiveLaunchFiles();
    await Promise.all(watch.mock.calls.flat());
    return { hasArrival: arrivals.store.getState() !== null, files: phone.filesOnDisk().length };
  }

  expect(await startWith(incoming('clip.mp4'))).toEqual({ hasArrival: true, files: 1 });
  expect(await startWith(incoming('clip.mp4'))).toEqual({ hasArrival: false, files: 1 });
  expect(await startWith(incoming('clip.mp4', '', { sizeBytes: null }))).toEqual({ hasArrival: false, files: 1 });
  expect(await startWith(incoming('clip.mp4', 'other bytes at that link'))).toEqual({ hasArrival: true, files: 2 });
  expect(await startWith(null, incoming('clip.mp4'))).toEqual({ hasArrival: true, files: 3 });
});

it.each([
  ['1234', /^Video \d{4}-\d\d-\d\d \d\d\.\d\d\.mp4$/],
  ['video:1234', /^Video .+\.mp4$/],
  ['Holiday', /^Holiday\.mp4$/],
])('names a video whose link ends in %j', async (ending, name) => {
  const app = phoneStorage().launch();
  const inbox = { onOpened: (listener) => listener(incoming(ending, 'bytes', { mimeType: 'video/mp4' })) };
  const [saved] = await new Promise((watch) => receiveOpenedFiles({ ...app, inbox, notices: { watch } }));
  expect(saved.name).toMatch(name);
});
