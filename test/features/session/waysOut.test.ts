import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { usableControls } from '../../../src/features/remote/usableControls';
import { aFilm, aSong, inLivingRoom, pass } from './livingRoom';

const loaded = ({ tv }) => tv.callsTo('load').map(([, , , { title }]) => title);

async function loseTv(room) {
  room.tv.script.fails.all = 'unreachable';
  await pass(4);
  room.tv.script.fails = {};
}

describe('a refused command', () => {
  it("is not repeated on someone else's film", async () => {
    const room = await inLivingRoom();
    await room.cast();
    room.tv.script.fails.pause = 'refused';
    room.session.pause();
    await pass(1);
    room.tv.script.fails = {};
    room.tv.push({ url: 'http://elsewhere.example/news.mp4' });

    room.session.retry();
    await pass(1);
    expect(room.tv.read().state).toBe('playing');
    expect(room.now().state).toBe('stopped');
  });

  it('leaves no error behind once the TV has been stopped', async () => {
    const room = await inLivingRoom();
    room.tv.script.ignoresSeeks = true;
    await room.cast(undefined, { startSec: 252 });
    room.tv.push({ state: 'stopped', stopReason: 'stopped' });
    expect(room.now().state).toBe('stopped');
  });

  it('that is retried while a film loads does not lift the limit on loading', async () => {
    const room = await inLivingRoom();
    Object.assign(room.tv.script, { neverStarts: true, fails: { setVolume: 'refused' } });
    await room.cast();
    room.session.setVolume(50);
    await pass(1);
    room.tv.script.fails = {};
    room.session.retry();
    await pass(35);
    expect(room.now().errorCode).toBe('neverStarted');
  });
});

describe('a TV that was lost for a while', () => {
  it.each([
    ['Retry', (room) => room.session.retry()],
    ['a return to the app', (room) => room.phone.goTo('foreground')],
  ])('and finished the film meanwhile goes on with the queue after %s', async (_, comeBack) => {
    const room = await inLivingRoom();
    await room.cast(aFilm('one'), { startSec: 500 });
    room.queue.add([aFilm('two')]);
    room.tv.script.fails.all = 'unreachable';
    await pass(120);
    room.tv.script.fails = {};

    comeBack(room);
    await pass(1);
    expect(room.savedPosition('one')).toBe(600);
    expect(loaded(room)).toEqual(['one', 'two']);
  });

  it('goes on from a photo to what is queued', async () => {
    const room = await inLivingRoom();
    await room.cast(aSong('photo', { kind: 'photo', mimeType: 'image/jpeg', durationSec: null }));
    await loseTv(room);
    room.session.retry();
    room.queue.add([aFilm('next')]);
    await pass(6);
    expect(loaded(room)).toEqual(['photo', 'next']);
  });

  it('after a film that never began is sent that film again on Retry', async () => {
    const room = await inLivingRoom();
    room.tv.script.neverStarts = true;
    await room.cast();
    await pass(35);
    await loseTv(room);
    room.tv.script.neverStarts = false;
    room.session.retry();
    await pass(1);
    expect(room.now().state).toBe('playing');
  });
});

const whenUsable = (control, act) => (room, n) => usableControls(room.now())[control] && act(room.session, n);
const onBothTvs = (script) => (room, n) => [room.tv, room.other].forEach((tv) => Object.assign(tv.script, script(n)));

const actions = {
  cast: ({ session }, n) =>
    void session.ensureTv(n > 1).then((hasTv) => hasTv && session.cast({ media: aFilm(`film${n}`), startSec: 100 })),
  connect: (room, n) => void room.session.connect(room.tvs[n % 2]),
  disconnect: ({ session }) => session.disconnect(),
  previous: ({ session }) => session.step('previous'),
  retry: ({ session }) => session.retry(),
  dismiss: ({ session }) => session.dismissFailure(),
  play: whenUsable('playPause', (session) => session.play()),
  pause: whenUsable('playPause', (session) => session.pause()),
  skip: whenUsable('seek', (session) => session.skip(10)),
  stop: whenUsable('stop', (session) => session.stop()),
  volume: whenUsable('volume', (session, n) => session.setVolume(n * 25)),
  restart: (room) => room.restart(),
  returnToApp: ({ phone }) => phone.goTo('foreground'),
  wifi: ({ phone }, n) => phone.setWifi(n > 1 ? '192.0.2.14' : null),
  tvStops: ({ tv }, n) =>
    tv.read().state === 'playing' &&
    tv.set({ state: 'stopped', stopReason: ['stopped', 'failed', 'finished', 'replaced'][n - 1] }),
  late: onBothTvs((n) => ({ replyMs: () => n * 2300 })),
  fail: onBothTvs((n) => ({ fails: { all: n > 2 ? 'unreachable' : 'silence' } })),
  refuse: onBothTvs(() => ({ fails: { pause: 'refused', seek: 'refused', setVolume: 'refused', stop: 'refused' } })),
  balk: onBothTvs((n) => ({ neverStarts: n > 2, ignoresSeeks: true })),
  recover: onBothTvs(() => ({ fails: {}, replyMs: () => 10, neverStarts: false, ignoresSeeks: false })),
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(actions), 'cast', 'cast', 'retry', 'recover'),
    n: fc.integer({ min: 1, max: 4 }),
    thenSec: fc.constantFrom(0, 0.005, 0.3, 1, 4, 12),
  }),
  { maxLength: 25, size: 'max' },
);

async function settleAfter(sequence) {
  const room = await inLivingRoom();
  for (const { action, n, thenSec } of sequence) {
    await actions[action](room, n);
    await pass(thenSec);
  }
  actions.recover(room);
  room.phone.setWifi('192.0.2.14');
  await pass(60);
  room.session.retry();
  await pass(5);

  const { state, deviceId, positionSec } = room.now();
  expect(['idle', 'playing', 'paused', 'stopped']).toContain(state);
  if (state !== 'playing' && state !== 'paused') return;
  const onTv = (deviceId === 'bedroom' ? room.other : room.tv).read();
  expect(onTv.state).toBe(state);
  expect(Math.abs(onTv.positionSec - positionSec)).toBeLessThan(2);
}

it('once all is well again, at most one Retry brings the session in line with the TV', async () => {
  await fc.assert(fc.asyncProperty(steps, settleAfter).afterEach(vi.clearAllTimers), { seed: 11, numRuns: 200 });
}, 60_000);
