import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { omit } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { createNodeFileStore } from '../../../dev/node/fileStore';
import { openRecentSites } from '../../../src/features/browser/recentSites';
import { createDocuments } from '../../../src/features/files/documents';
import { createNotices } from '../../../src/features/notices/notices';
import { openCollection } from '../../../src/features/storage/collection';
import { reportUnreadable } from '../../../src/features/storage/unreadable';
import { notices as texts } from '../../../src/i18n/en/notices';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { startCasting } from '../../support/casting';
import { aFilm, inLivingRoom, pass } from '../session/livingRoom';

const places = omit(texts.unreadable.places, ['voiceMemos', 'drafts']);
const messageAbout = (where) => `Some saved items couldn't be read (${where}). Everything else is safe.`;

/** A phone with records of every kind, and a film on its TV. */
async function afterAnEvening() {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'sofabeam-damage-'));
  onTestFinished(() => fs.rm(folder, { recursive: true }));
  const openDocuments = (repository) =>
    createDocuments({ repository, fileStore: createNodeFileStore(folder), newId: randomUUID });

  const room = await inLivingRoom();
  await room.watchUntil(120, aFilm('hedgerow'));
  await room.cast();
  room.queue.add([aFilm('orchard'), aFilm('aurora')]);
  await room.preferences.change({ theme: 'dark' });
  const [sites, documents] = [await openRecentSites(room.storage), openDocuments(room.storage)];
  for (const source of ['wifi', 'camera']) {
    await sites.visit({ url: `https://${source}.example/`, title: source });
    const pending = await documents.beginSave(1);
    await fs.writeFile(new URL(pending.uri), 'x');
    await pending.commit({ name: 'Lake.jpg', source });
  }
  const stored = await Promise.all(Object.keys(places).map(async (name) => [name, await room.storage.readAll(name)]));
  const storage = createMemoryRepository(Object.fromEntries(stored));

  return {
    async damage(collection) {
      const [{ id }] = await storage.readAll(collection);
      await storage.write(collection, [{ id, value: { id: 7 } }]);
    },
    async launch() {
      const [notices, messages] = [createNotices(), []];
      const repository = reportUnreadable(storage, notices);
      const app = await startCasting({
        drivers: { dlna: room.tv.newDriver(), cast: room.other.newDriver() },
        repository,
      });
      const [recentSites, { load, store }] = [await openRecentSites(repository), openDocuments(repository)];
      await load();
      await pass(2);
      notices.on('shown', ({ message }) => messages.push(message));
      const tree = store.getState().tree();
      const kept = {
        history: app.history.all().length,
        sites: recentSites.all().length,
        waiting: app.queue.store.getState().waiting.length,
        state: app.now().state,
        theme: app.preferences.get().theme,
        reachableFiles: tree.withContents(tree.childrenOf(null)).filter((entry) => entry.path).length,
      };
      return { messages: [...messages, ...app.phone.messages], kept };
    },
  };
}

describe('a corrupt record', () => {
  const whole = { history: 2, sites: 2, waiting: 2, state: 'playing', theme: 'dark', reachableFiles: 2 };

  it.each([
    ['history', { history: 1 }],
    ['recentSites', { sites: 1 }],
    ['queue', {}],
    ['queueCursor', { waiting: 4, state: 'idle' }],
    ['cast', { state: 'idle' }],
    ['devices', { state: 'idle' }],
    ['settings', { theme: 'system' }],
    ['files', {}],
    ['folders', {}],
  ])('in %s is told of once, and costs only %j', async (collection, loss) => {
    const { damage, launch } = await afterAnEvening();
    await damage(collection);

    expect(await launch()).toEqual({ messages: [messageAbout(places[collection])], kept: { ...whole, ...loss } });
    expect((await launch()).messages).toEqual([]);
  });

  it('of every kind at once makes one message', async () => {
    const { damage, launch } = await afterAnEvening();
    for (const collection of Object.keys(places)) await damage(collection);

    expect((await launch()).messages).toEqual([
      messageAbout('History, My Documents, Queue, Recent sites, Settings, TVs'),
    ]);
  });

  it('is told of when storage is full too', async () => {
    const [storage, notices, messages] = [createMemoryRepository({ history: [{ id: 7 }] }), createNotices(), []];
    storage.failing = true;
    notices.on('shown', ({ message }) => messages.push(message));
    await openCollection(reportUnreadable(storage, notices), 'history', z.object({ id: z.string() }));
    await pass(2);

    expect(messages).toEqual([messageAbout('History')]);
  });
});

it('storage that refuses writes stops no cast, says why, and keeps what it had', async () => {
  const room = await inLivingRoom();
  await room.watchUntil(120, aFilm('hedgerow'));
  room.storage.failing = true;
  await room.cast();
  room.queue.add([aFilm('orchard')]);
  room.session.step('next');
  await pass(1);

  expect(room.now()).toMatchObject({ state: 'playing', cast: { url: aFilm('orchard').refId } });
  expect(new Set(room.phone.messages)).toEqual(new Set([texts.notSaved]));
  room.storage.failing = false;
  await room.restart();
  expect(room.savedPosition('hedgerow')).toBe(120);
});
