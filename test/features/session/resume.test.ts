import { describe, expect, it } from 'vitest';
import { inLivingRoom, pass } from './livingRoom';

describe('the saved position', () => {
  it('is never 5 s behind what the app saw, and each save writes one record', async () => {
    const room = await inLivingRoom();
    await room.cast();
    room.storage.writes.length = 0;
    for (let second = 0; second < 30; second++) {
      await pass(1);
      expect(room.now().positionSec - room.savedPosition()).toBeLessThan(5);
    }
    expect(room.storage.writes.map(({ collection, changes }) => [collection, changes.length])).toEqual(
      Array(6).fill(['history', 1]),
    );
  });

  it('is where a re-cast starts, unless the viewer starts over', async () => {
    const room = await inLivingRoom();
    await room.watchUntil(252);
    await room.cast();
    await room.cast(undefined, { startSec: 0 });
    expect(room.tv.callsTo('load').map(([, , startSec]) => startSec)).toEqual([0, 252, 0]);
    expect(room.history.all()).toHaveLength(1);
  });

  it.each([undefined, 0])('survives a failed cast from %s', async (startSec) => {
    const room = await inLivingRoom();
    await room.watchUntil(252);
    room.tv.script.fails.load = 'refused';
    await room.cast(undefined, { startSec });
    expect(room.now().state).toBe('error');
    expect(room.savedPosition()).toBe(252);
  });

  it('survives a TV that will not seek, and the viewer is told', async () => {
    const room = await inLivingRoom();
    await room.watchUntil(252);
    room.tv.script.ignoresSeeks = true;
    await room.cast();
    expect(room.now()).toMatchObject({ errorCode: 'resumeRefused', playback: 'playing' });

    room.session.retry();
    await pass(5);
    expect(room.now().errorCode).toBe('resumeRefused');
    room.session.skip(10);
    await pass(30);
    await room.restart();
    await pass(10);
    room.session.stop();
    expect(room.savedPosition()).toBe(252);
  });

  it('survives someone else casting, who is then left alone', async () => {
    const room = await inLivingRoom();
    await room.cast();
    room.tv.push({ positionSec: 252 });
    room.tv.set({ url: 'http://elsewhere.example/news.mp4', positionSec: 3 });
    await pass(10);
    room.session.stop();
    expect(room.now().cast.endedBy).toBe('replaced');
    expect(room.savedPosition()).toBe(252);
    expect(room.tv.read().state).toBe('playing');
  });

  it('is saved when the app goes to the background', async () => {
    const room = await inLivingRoom();
    await room.cast();
    room.tv.push({ positionSec: 3 });
    room.phone.goTo('background');
    expect(room.savedPosition()).toBe(3);
  });

  it('does not bring a deleted entry back, nor does Retry', async () => {
    const room = await inLivingRoom();
    await room.cast();
    await room.history.clear();
    await pass(20);
    room.tv.push({ state: 'stopped', stopReason: 'failed' });
    await pass(1);
    room.session.retry();
    await pass(10);
    expect(room.now().state).toBe('playing');
    expect(room.history.all()).toEqual([]);
  });

  it('is the end once the film has finished, so it casts again from the start', async () => {
    const room = await inLivingRoom();
    await room.cast(undefined, { startSec: 597 });
    await pass(5);
    expect(room.savedPosition()).toBe(600);
    await room.cast();
    expect(room.tv.callsTo('load').at(-1)[2]).toBe(0);
  });

  it('is where Play reloads after the receiver has quit', async () => {
    const room = await inLivingRoom();
    await room.cast();
    room.tv.push({ state: 'paused', positionSec: 252 });
    room.tv.push({ state: 'stopped', stopReason: 'receiverQuit', positionSec: null });
    room.session.play();
    await pass(0.6);
    expect(room.now()).toMatchObject({ state: 'playing', positionSec: 252 });
  });

  it('is reported once when storage refuses it, and the film plays on', async () => {
    const room = await inLivingRoom();
    await room.cast();
    room.storage.failing = true;
    await pass(30);
    expect(room.phone.messages).toEqual([expect.stringContaining("Couldn't save")]);
    expect(room.now().state).toBe('playing');
  });
});
