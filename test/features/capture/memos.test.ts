import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { adtsOf, createStudio } from './studio';

let phone, app;
beforeEach(async () => {
  vi.useFakeTimers({ now: new Date(2027, 0, 7, 20, 14, 5), toFake: ['Date', 'setInterval', 'clearInterval'] });
  phone = createStudio();
  app = await phone.launch();
});
afterEach(() => vi.useRealTimers());

const endings = {
  Stop: (take) => take.finish(),
  'the background': () => app.system.emit('background'),
  'a call': () => app.ring(),
};
const allAtOnce = (take) => Object.values(endings).forEach((end) => end(take));

test.each(Object.entries({ ...endings, 'all three at once': allAtOnce }))('%s saves one memo', async (_, end) => {
  const take = await app.beginMemo();
  expect(app.wakeLocks).toBe(1);
  expect(app.hush).toHaveBeenCalledBefore(app.recorder.start);
  app.speak(15);
  end(take);
  await take.over;
  end(take);

  const file = { name: 'Memo 2027-01-07 20-14.aac', kind: 'memo', source: 'recorder' };
  expect(app.memoList()).toMatchObject([{ title: 'Memo 2027-01-07 20:14', durationSec: expect.closeTo(15, 1), file }]);
  expect(phone.bytesOf(app.files()[0]).equals(adtsOf(15))).toBe(true);
  expect(app.recording.stop).toHaveBeenCalledOnce();
  expect(app.wakeLocks).toBe(0);
  expect((await phone.launch()).memoList()).toEqual(app.memoList());
});

test('leaving while the microphone is still starting stops it', async () => {
  const take = app.newTake();
  const over = take.start();
  take.finish();
  await over;
  expect(app.recording.stop).toHaveBeenCalledOnce();
  expect(phone.leftovers()).toEqual([]);
});

test('under a second is discarded, and just over is kept', async () => {
  await app.recordMemo(0.97);
  expect([app.files(), phone.leftovers()]).toEqual([[], []]);
  expect(app.told).toEqual(["That was under a second, so it wasn't kept."]);
  await app.recordMemo(1.03);
  expect(app.files()).toHaveLength(1);
});

test('two memos in one minute both survive, the newer first', async () => {
  await app.recordMemo(2);
  vi.advanceTimersByTime(5_000);
  await app.recordMemo(3);
  expect(app.memoList().map(({ title, file }) => [title, file.name, Math.round(file.durationSec)])).toEqual([
    ['Memo 2027-01-07 20:14', 'Memo 2027-01-07 20-14 (2).aac', 3],
    ['Memo 2027-01-07 20:14', 'Memo 2027-01-07 20-14.aac', 2],
  ]);
});

test('a take pauses, resumes and meters the sound', async () => {
  const take = await app.beginMemo();
  for (const levelDb of [-Infinity, -160, -25, 0, 3]) app.speak(2, { levelDb });
  take.togglePause();
  expect(take.store.getState()).toEqual({ phase: 'paused', elapsedSec: 2, levels: [0, 0, 0.5, 1, 1] });
  take.togglePause();
  expect(app.recording.setPaused.mock.calls).toEqual([[true], [false]]);
});

test('a recorder that can neither pause nor stop still gives up its memo', async () => {
  const take = await app.beginMemo();
  app.speak(4);
  app.recording.setPaused.mockRejectedValue(new Error('The media server has crashed'));
  app.recording.stop.mockRejectedValue(new Error('The media server has crashed'));
  take.togglePause();
  await take.over;
  expect(app.memoList()).toHaveLength(1);
});

test('a busy microphone and a full phone are explained', async () => {
  app.recorder.start.mockRejectedValueOnce(new Error('Session activation failed'));
  expect((await app.beginMemo()).store.getState().problem).toMatch(/call or another app/);
  phone.freeBytes = 49e6;
  expect((await app.beginMemo()).store.getState().problem).toMatch(/enough space/);
  expect(app.wakeLocks).toBe(0);
});

test('recording stops while there is still room to save it', async () => {
  const take = await app.beginMemo();
  app.speak(5);
  phone.freeBytes = 59e6;
  vi.advanceTimersByTime(2_000);
  await take.over;
  expect(app.memoList()).toHaveLength(1);
  expect(app.told).toEqual(['Recording stopped because this phone is almost full.']);
});

test.each([
  ['space runs out', (isBroken) => (phone.freeBytes = isBroken ? 1e6 : 1e9)],
  ['the records refuse it', (isBroken) => (phone.repository.failing = isBroken)],
])('when %s, the memo waits through a restart until a retry saves it', async (_, setBroken) => {
  const take = await app.beginMemo();
  app.speak(5);
  setBroken(true);
  take.finish();
  await take.over;
  expect(app.unsaved()).toMatchObject([{ reason: expect.stringMatching(/enough space/) }]);

  app = await phone.launch();
  const [{ draft }] = app.unsaved();
  setBroken(false);
  await Promise.all([app.drafts.save(draft), app.drafts.save(draft)]);
  expect(app.memoList()).toMatchObject([{ title: 'Memo 2027-01-07 20:14' }]);
  expect([app.unsaved(), phone.leftovers()]).toEqual([[], []]);
});

test('the partial file is noted at the start and every 10 s', async () => {
  const noted = () => phone.repository.readAll('drafts');
  await app.beginMemo();
  expect(await noted()).toMatchObject([{ path: app.recording.path, durationSec: 0 }]);
  for (const durationSec of [10, 20]) {
    app.speak(durationSec);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await noted()).toMatchObject([{ durationSec }]);
  }
});

test('a title may hold what a file name may not, and follows a rename in Files', async () => {
  await app.recordMemo(2);
  const [{ id }] = app.memoList();
  await app.memos.rename(id, '  Riff 3/4: slow ');
  await expect(app.memos.rename(id, '  ')).rejects.toThrow('Type a name.');
  await expect(app.memos.rename(id, 'a'.repeat(300))).rejects.toThrow('too long');
  expect(app.memoList()).toMatchObject([{ title: 'Riff 3/4: slow', file: { name: 'Riff 3-4- slow.aac' } }]);

  await app.documents.rename(id, 'Waltz');
  expect(app.memoList()).toMatchObject([{ title: 'Waltz' }]);
  await app.documents.remove([id]);
  expect(await phone.repository.readAll('voiceMemos')).toEqual([]);
});
