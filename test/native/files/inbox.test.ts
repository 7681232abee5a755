import { mkdirSync, writeFileSync } from 'node:fs';
import { expect, it, vi } from 'vitest';
import { inbox } from '../../../src/native/files/inbox';
import { device } from '../../fakes/expoFileSystem';
import { phoneStorage } from '../../features/files/phoneStorage';

const system = vi.hoisted(() => ({ OS: 'android', launchLink: null, picked: null, open: null }));

vi.mock('react-native', () => ({ Platform: system }));
vi.mock('expo-file-system', () => import('../../fakes/expoFileSystem'));
vi.mock('expo-file-system/legacy', () => import('../../fakes/expoFileSystem'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: async () => ({ assets: system.picked }) }));
vi.mock('expo-linking', () => ({
  getLinkingURL: () => system.launchLink,
  clearInitialURL: () => (system.launchLink = null),
  addEventListener: (_, listener) => (system.open = (url) => listener({ url })),
}));

const launchedWith = (OS, launchLink) => Object.assign(system, { OS, launchLink }) && inbox.launchFiles();

it.each([
  ['content://files.app/root/My%20clip%20%231.MP4?grant=a/b', false, 'My clip #1.MP4'],
  ['content://storage.documents/document/primary%3AMovies%2FTrip.mp4', false, 'Trip.mp4'],
  ['content://files.app/100%.mp4', false, '100%.mp4'],
  ['content://media/external/video/media/1034', false, '1034'],
  ['content://cloud.app/piped.mp4', true, 'piped.mp4'],
])('imports %s on Android', async (link, isPipe, name) => {
  device.providers.set(link, { text: 'bytes', type: 'video/mp4', isPipe });
  const app = phoneStorage().launch();
  const saved = await app.importer.add(await launchedWith('android', link), null);

  expect(saved).toMatchObject([{ kind: 'video', path: expect.stringMatching(/\.mp4$/) }]);
  expect(await app.contents()).toEqual({ [name]: 'bytes' });
  expect(await inbox.launchFiles()).toEqual([]);
});

it.each([
  ['android', 'file:///data/data/app.sofabeam.mobile/Inbox/RKStorage'],
  ['android', 'sofabeam://expo-development-client/?url=x'],
  ['ios', 'file:///app/Documents/kept/import_1.mp4'],
])('on %s takes %s for no file', (OS, link) => {
  const opened = vi.fn();
  system.OS = OS;
  inbox.onOpened(opened);
  system.open(link);
  expect(opened).not.toHaveBeenCalled();
});

it('takes all that the iOS Inbox holds once, needs no room for it twice, and leaves nothing there', async () => {
  const phone = phoneStorage();
  const folder = `${phone.fileStore.documentsUri}Inbox/`;
  const opened = [];
  [system.OS, device.root] = ['ios', phone.root];
  inbox.onOpened((file) => opened.push(file));
  mkdirSync(new URL(folder), { recursive: true });
  for (const name of ['Cafe%CC%81.MOV', 'left.mov', 'refused.mov']) writeFileSync(new URL(folder + name), 'bytes');
  system.open(`${folder}Cafe%CC%81.MOV`);
  opened.push(...(await inbox.launchFiles()));
  expect(opened).toHaveLength(3);

  const free = [50e6, 50e6, 49e6];
  const app = phone.launch({ fileStore: { ...phone.fileStore, freeBytes: async () => free.shift() } });
  await app.importer.add(opened, null);
  expect(await app.contents()).toEqual({ 'Café.MOV': 'bytes', 'left.mov': 'bytes' });
  expect(phone.filesOnDisk()).toHaveLength(2);

  system.open(`${folder}left.mov`);
  expect(opened).toHaveLength(3);
});

it("takes the picker's names, and nothing when it is cancelled", async () => {
  Object.assign(system, { OS: 'android', picked: null });
  expect(await inbox.pick()).toEqual([]);

  device.providers.set('content://downloads/7', { text: 'bytes' });
  system.picked = [{ uri: 'content://downloads/7', name: '../Song.flac' }];
  const app = phoneStorage().launch();
  await app.importer.add(await inbox.pick(), null);
  expect(await app.contents()).toEqual({ 'Song.flac': 'bytes' });
});
