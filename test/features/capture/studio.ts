import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { createNodeFileAccess } from '../../../dev/node/fileAccess';
import { createNodeFileStore, pathsWithin } from '../../../dev/node/fileStore';
import { frameAt } from '../../../src/features/capture/adts';
import { startCapture } from '../../../src/features/capture/capture';
import { listMemos } from '../../../src/features/capture/memos';
import { createDocuments } from '../../../src/features/files/documents';
import { createNotices } from '../../../src/features/notices/notices';
import '../../../src/i18n';
import { createEmitter } from '../../../src/shared/emitter';
import { createMemoryRepository } from '../../fakes/memoryRepository';

/** Eight seconds of AAC at 44.1 kHz, encoded by ffmpeg. */
export const tune = fs.readFileSync(path.join(__dirname, '../../../dev/capture/media/tune.aac'));

export function adtsOf(seconds) {
  const repeated = Buffer.concat(Array(Math.ceil(seconds / 8)).fill(tune));
  const view = new DataView(repeated.buffer, repeated.byteOffset, repeated.length);
  let end = 0;
  for (let frames = Math.round((seconds * 44_100) / 1024); frames > 0; frames--) end += frameAt(view, end).sizeBytes;
  return repeated.subarray(0, end);
}

/** A phone with real storage, and a camera and microphone that the test works. Each `launch` is a new run of the app. */
export function createStudio() {
  const root = fs.mkdtempSync(path.join(tmpdir(), 'sofabeam-'));
  onTestFinished(() => fs.rmSync(root, { recursive: true, force: true }));
  const phone = { freeBytes: 1e9, repository: createMemoryRepository() };
  const fileStore = { ...createNodeFileStore(root), freeBytes: async () => phone.freeBytes };
  const urlOf = (relative) => new URL(fileStore.documentsUri + relative);
  fs.mkdirSync(urlOf('Captures/'), { recursive: true });

  function write(extension, bytes) {
    const relative = `Captures/${randomUUID()}${extension}`;
    fs.writeFileSync(urlOf(relative), bytes);
    return relative;
  }

  async function launch() {
    const app = { wakeLocks: 0, told: [], hush: vi.fn(), system: createEmitter() };
    app.system.keepScreenAwake = () => (app.wakeLocks++, () => app.wakeLocks--);
    app.recorder = {
      start: vi.fn(async ({ onProgress, onInterrupted }) => {
        const file = write('.aac', '');
        app.ring = onInterrupted;
        app.speak = (seconds, { bytes = adtsOf(seconds), levelDb = -10 } = {}) => {
          fs.writeFileSync(urlOf(file), bytes);
          onProgress(seconds, levelDb);
        };
        return (app.recording = { path: file, setPaused: vi.fn(async () => {}), stop: vi.fn(async () => {}) });
      }),
    };
    const notices = createNotices();
    notices.on('shown', ({ message }) => app.told.push(message));
    const needs = { repository: phone.repository, fileStore, newId: randomUUID };
    const documents = createDocuments(needs);
    const fileAccess = createNodeFileAccess(pathsWithin(root));
    const capture = await startCapture({
      ...app,
      ...needs,
      documents,
      notices,
      fileAccess,
      findLeftovers: async () => phone.leftovers().map((name) => `Captures/${name}`),
    });
    await Promise.all([capture.recovery, documents.load()]);

    return Object.assign(app, capture, {
      documents,
      files: () => documents.store.getState().files,
      memoList: () => listMemos(app.files(), capture.memos.records.all()),
      unsaved: () => capture.drafts.unsaved.getState(),
      async beginMemo() {
        const take = capture.newTake();
        const over = take.start();
        await new Promise((resolve) => take.store.subscribe(resolve));
        return { ...take, over };
      },
      async recordMemo(...speech) {
        const take = await app.beginMemo();
        app.speak(...speech);
        take.finish();
        await take.over;
      },
    });
  }

  return Object.assign(phone, {
    fileStore,
    launch,
    write,
    bytesOf: (file) => fs.readFileSync(urlOf(file.path)),
    leftovers: () => fs.readdirSync(urlOf('Captures/')),
  });
}
