import fc from 'fast-check';
import { parseBuffer } from 'music-metadata';
import { expect, test, vi } from 'vitest';
import { adtsOf, createStudio, tune } from './studio';

const FRAME_SEC = 1024 / 44_100;

/** Found by the bytes that open each of this file's headers, not by the lengths in them. */
const frameEnds = [...tune.keys()]
  .filter((at) => at > 0 && tune.subarray(at, at + 4).equals(tune.subarray(0, 4)))
  .concat(tune.length);

async function crashWith(bytes, seconds = 0) {
  const phone = createStudio();
  const before = await phone.launch();
  const { title } = await before.beginMemo();
  before.speak(seconds, { bytes });
  return { phone, title, app: await phone.launch() };
}

test('a recording cut at any byte comes back with all its whole frames', async () => {
  const aroundAHeader = [-1, 0, 1, 6, 7, 8].map((offset) => [frameEnds[100] + offset]);
  const recoversCut = fc.asyncProperty(fc.nat(tune.length), async (cut) => {
    const { phone, title, app } = await crashWith(tune.subarray(0, cut));
    const whole = frameEnds.filter((end) => end <= cut);
    expect([phone.leftovers(), app.unsaved()]).toEqual([[], []]);
    if (whole.length * FRAME_SEC < 1) return void expect(app.files()).toEqual([]);

    const durationSec = expect.closeTo(whole.length * FRAME_SEC, 5);
    expect(app.memoList()).toMatchObject([{ title, durationSec }]);
    expect(phone.bytesOf(app.files()[0]).equals(tune.subarray(0, whole.at(-1)))).toBe(true);
    expect(app.recoveredMemos.getState()).toBe(1);
  });
  await fc.assert(recoversCut, { numRuns: 50, examples: [[0], [3], [tune.length], ...aroundAHeader] });
}, 30_000);

test('a long recording is measured as another parser measures it', async () => {
  const { phone, app } = await crashWith(adtsOf(400).subarray(0, -3));
  const { format } = await parseBuffer(phone.bytesOf(app.files()[0]), 'audio/aac', { duration: true });
  expect(app.files()[0].durationSec).toBeCloseTo(400, 1);
  expect(format.duration).toBeCloseTo(app.files()[0].durationSec, 1);
}, 30_000);

test('zeros that a power cut left at the end lose nothing', async () => {
  const { app } = await crashWith(Buffer.concat([adtsOf(6), Buffer.alloc(4096)]));
  expect(app.memoList()).toMatchObject([{ durationSec: expect.closeTo(6, 1) }]);
});

test('a recording in another container is kept whole, at the length that the recorder counted', async () => {
  const phone = createStudio();
  const app = await phone.launch();
  const bytes = Buffer.from('caff and sound that is not ADTS');
  await app.recordMemo(12, { bytes });
  expect(app.memoList()).toMatchObject([{ durationSec: 12 }]);
  expect(phone.bytesOf(app.files()[0])).toEqual(bytes);
});

test('a crash at any write of a save leaves exactly one memo', async () => {
  let [fatalWrite, hasCrashed] = [0, true];
  while (hasCrashed) {
    const phone = createStudio();
    const before = await phone.launch();
    const take = await before.beginMemo();
    before.speak(3);

    const { write } = phone.repository;
    let writesLeft = ++fatalWrite;
    hasCrashed = await new Promise((resolve) => {
      phone.repository.write = (...change) =>
        --writesLeft === 0 ? new Promise(() => resolve(true)) : write(...change);
      take.finish();
      take.over.then(() => resolve(false));
    });
    phone.repository.write = write;

    const app = await phone.launch();
    expect(app.memoList()).toMatchObject([{ title: take.title, durationSec: expect.closeTo(3, 1) }]);
    expect([phone.leftovers(), await phone.repository.readAll('drafts')]).toEqual([[], []]);
  }
  expect(fatalWrite).toBeGreaterThan(3);
});

test('files that never got a note are saved too', async () => {
  const phone = createStudio();
  phone.write('.jpg', 'a photo');
  phone.write('.mov', 'a clip');
  phone.write('.aac', adtsOf(2));
  phone.write('.aac', '');
  const kinds = (await phone.launch()).files().map(({ kind, source }) => `${kind} from ${source}`);
  expect(kinds.sort()).toEqual(['memo from recorder', 'photo from camera', 'video from camera']);
  expect(phone.leftovers()).toEqual([]);
});

test('a recording that cannot be read stays until the viewer deletes it', async () => {
  const phone = createStudio();
  phone.write('.aac', adtsOf(2));
  vi.spyOn(phone.fileStore, 'sizeOf').mockRejectedValue(new Error('EIO'));
  const app = await phone.launch();
  expect(phone.leftovers()).toHaveLength(1);
  await app.drafts.discard(app.unsaved()[0].draft);
  expect([phone.leftovers(), app.unsaved()]).toEqual([[], []]);
});
