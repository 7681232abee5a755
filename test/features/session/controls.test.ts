import { describe, expect, it } from 'vitest';
import { aFilm, inLivingRoom, pass } from './livingRoom';

async function watching(media) {
  const room = await inLivingRoom();
  await room.cast(media);
  return room;
}

describe('the controls', () => {
  it('poll once a second while playing, and more slowly while paused', async () => {
    const { tv, session } = await watching();
    const pollsIn = async (seconds) => {
      const before = tv.callsTo('getPosition').length;
      await pass(seconds);
      return tv.callsTo('getPosition').length - before;
    };
    expect(await pollsIn(10)).toBe(10);
    session.pause();
    expect(await pollsIn(10)).toBe(4);
  });

  it('show at once and never jump back while a slow TV catches up', async () => {
    const { tv, session, now } = await watching();
    tv.script.replyMs = () => 2000;
    await pass(1);
    session.pause();
    session.seek(300);
    session.setVolume(40);
    const seen = new Set();
    session.store.subscribe(({ state, positionSec, volume }) => seen.add(`${state} ${positionSec} ${volume}`));
    expect(now()).toMatchObject({ state: 'paused', positionSec: 300, volume: 40 });

    await pass(10);
    expect([...seen]).toEqual(['paused 300 40']);
  });

  it('add quick skips up into one seek', async () => {
    const { tv, session } = await watching();
    for (const bySec of [10, 10, 10, -10]) {
      session.skip(bySec);
      await pass(0.2);
    }
    await pass(1);
    expect(tv.callsTo('seek')).toEqual([[20]]);
  });

  it('send only the latest level of a dragged slider, in steps of 5', async () => {
    const { tv, session } = await watching();
    [26, 33, 48, 61].forEach(session.setVolume);
    await pass(1);
    expect(tv.callsTo('setVolume')).toEqual([[25], [60]]);
  });

  it.each([
    [-30, 0],
    [9999, 600],
  ])('clamp a seek to %i s', async (target, sent) => {
    const { tv, session } = await watching();
    session.seek(target);
    expect(tv.callsTo('seek')).toEqual([[sent]]);
  });

  it('do not seek in a live stream', async () => {
    const { tv, session, now } = await watching(aFilm('harbour', { isLive: true, durationSec: null }));
    session.seek(30);
    expect(tv.callsTo('seek')).toEqual([]);
    expect(now()).toMatchObject({ state: 'playing', durationSec: 0 });
  });

  it("follow the TV's own remote", async () => {
    const { tv, now } = await watching();
    tv.set({ state: 'paused', positionSec: 99, volume: 55, muted: true });
    await pass(1);
    expect(now()).toMatchObject({ state: 'paused', positionSec: 99, volume: 55, muted: true });
  });

  it('undo a refused seek, leave the film playing, and repeat it on Retry', async () => {
    const { tv, session, now } = await watching();
    tv.script.fails.seek = 'refused';
    session.seek(300);
    await pass(2);
    expect(now()).toMatchObject({ state: 'error', errorCode: 'refused', playback: 'playing' });
    expect(now().positionSec).toBeLessThan(5);

    tv.script.fails = {};
    session.retry();
    await pass(2);
    expect(now().state).toBe('playing');
    expect(tv.read().positionSec).toBeCloseTo(302, 0);
    expect(tv.callsTo('load')).toHaveLength(1);
  });

  it('give the TV 8 s to answer', async () => {
    const { tv, session, now } = await watching();
    tv.script.fails.pause = 'silence';
    session.pause();
    await pass(7.9);
    expect(now().state).toBe('paused');
    await pass(0.1);
    expect(now()).toMatchObject({ state: 'error', errorCode: 'timeout', playback: 'playing' });
  });
});
