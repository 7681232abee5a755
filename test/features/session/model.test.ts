import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { aFilm, inLivingRoom, pass } from './livingRoom';

// Film n is only ever played between n and n + 1 times BAND seconds, or from 0, so a position names its film.
const BAND = 100_000;
const numberOf = (url) => Number(/(\d)\.mp4/.exec(url)[1]);
const durationOf = (url) => (numberOf(url) + 1) * BAND - 1;
const filmNumber = (number) => aFilm(`film${number}`, { durationSec: (number + 1) * BAND - 1 });
const belongsTo = (url, positionSec) => [0, numberOf(url)].includes(Math.floor(positionSec / BAND));

const actions = {
  cast: (room, n) => room.session.cast({ media: filmNumber(n), startSec: n * BAND + 5000 }),
  resume: (room, n) => room.session.cast({ media: filmNumber(n) }),
  enqueue: (room, n) => room.queue.add([filmNumber(n), filmNumber(n)]),
  next: ({ session }) => session.step('next'),
  previous: ({ session }) => session.step('previous'),
  play: ({ session }) => session.play(),
  pause: ({ session }) => session.pause(),
  stop: ({ session }) => session.stop(),
  skip: ({ session }) => session.skip(10),
  retry: ({ session }) => session.retry(),
  dismiss: ({ session }) => session.dismissFailure(),
  connect: (room) => void room.session.connect(room.tvs[0]),
  restart: (room) => room.restart(),
  tvPauses: ({ tv }) => tv.read().state === 'playing' && tv.push({ state: 'paused' }),
  tvStops: ({ tv }) => tv.read().state === 'playing' && tv.set({ state: 'stopped', stopReason: 'stopped' }),
  tvFinishes({ tv, ends }) {
    if (tv.read().state !== 'playing') return;
    ends.unused++;
    tv.set({ state: 'stopped', stopReason: 'finished', positionSec: null });
  },
  otherSender: ({ tv }) =>
    tv.read().state === 'playing' &&
    tv.set({ url: 'http://elsewhere.example/9.mp4', positionSec: 9 * BAND, durationSec: 10 * BAND }),
  repliesLate: ({ tv }, n) => (tv.script.replyMs = () => n * 2300),
  repliesOutOfOrder({ tv }) {
    let replies = 0;
    tv.script.replyMs = () => [3000, 10, 900][replies++ % 3];
  },
  unplug: ({ tv }) => (tv.script.fails.all = 'unreachable'),
  recover: ({ tv }) => Object.assign(tv.script, { fails: {}, replyMs: () => 10 }),
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(actions), 'cast', 'enqueue', 'tvFinishes', 'recover'),
    n: fc.integer({ min: 1, max: 4 }),
    thenSec: fc.constantFrom(0, 0.005, 0.3, 1, 4, 12),
  }),
  { minLength: 20, maxLength: 50 },
);

async function play(sequence) {
  const room = Object.assign(await inLivingRoom(), { ends: { unused: 0 } });
  room.tv.durationOf = durationOf;

  for (const { action, n, thenSec } of sequence) {
    await actions[action](room, n);
    const [waitingBefore, itemBefore] = [room.queue.store.getState().waiting, room.now().currentItemId];
    await pass(thenSec);

    for (const { mediaUrl, lastPositionSec, durationSec } of room.history.all()) {
      expect(belongsTo(mediaUrl, lastPositionSec), `${lastPositionSec} saved to ${mediaUrl}`).toBe(true);
      expect(durationSec).toBe(durationOf(mediaUrl));
    }

    // Left to itself the queue moves one item for each natural end, and no reply changes the item otherwise.
    const { waiting } = room.queue.store.getState();
    const advanced = waitingBefore.length - waiting.length;
    room.ends.unused -= advanced;
    expect(room.ends.unused).toBeGreaterThanOrEqual(0);
    expect(advanced).toBeLessThanOrEqual(1);
    expect(waiting).toEqual(waitingBefore.slice(advanced));

    const { cast, positionSec, currentItemId } = room.now();
    if (itemBefore) expect(currentItemId).toBe(advanced ? waitingBefore[0].id : itemBefore);
    if (cast) expect(belongsTo(cast.item.refId, positionSec), `${positionSec} shown for ${cast.item.refId}`).toBe(true);
    expect(room.phone.messages).toEqual([]);
  }
}

it('keeps positions with their videos, ignores stale replies and skips no item, whatever happens', async () => {
  await fc.assert(fc.asyncProperty(steps, play).afterEach(vi.clearAllTimers), { seed: 20270107, numRuns: 200 });
}, 60_000);
