import { describe, expect, it, vi } from 'vitest';
import { aFilm, inLivingRoom, pass } from './livingRoom';

async function midFilm() {
  const room = await inLivingRoom();
  await room.cast(undefined, { startSec: 200 });
  return room;
}

describe('a TV that goes quiet', () => {
  it('is not lost after one dropped poll', async () => {
    const { tv, now } = await midFilm();
    tv.script.fails.getPosition = 'unreachable';
    await pass(1);
    tv.script.fails = {};
    await pass(5);
    expect(now().state).toBe('playing');
  });

  it.each(['unreachable', 'silence'])('(%s) is an error, and Retry rejoins without loading', async (failure) => {
    const { tv, session, now } = await midFilm();
    tv.script.fails.all = failure;
    await pass(20);
    expect(now()).toMatchObject({ state: 'error', connection: 'none' });

    tv.script.fails = {};
    session.retry();
    await pass(0.1);
    expect(now().state).toBe('playing');
    expect(now().positionSec).toBeCloseTo(220, 0);
    expect(tv.callsTo('load')).toHaveLength(1);
  });

  it('and comes back switched off loads the film again on Retry, even after a Retry that failed', async () => {
    const { tv, session, now } = await midFilm();
    tv.script.fails.all = 'unreachable';
    tv.set({ state: 'stopped', stopReason: 'stopped', url: null, positionSec: null });
    await pass(5);
    session.retry();
    await pass(1);
    expect(now().state).toBe('error');

    tv.script.fails = {};
    session.retry();
    await pass(0.6);
    expect(now()).toMatchObject({ state: 'playing', positionSec: 200 });
  });

  it('and is seen stopped before Retry still goes on with the film', async () => {
    const { tv, session, now } = await midFilm();
    tv.script.fails.all = 'unreachable';
    tv.set({ state: 'stopped', stopReason: 'stopped', url: null, positionSec: null });
    await pass(5);
    tv.script.fails = {};
    await pass(5);
    expect(now().state).toBe('error');
    session.retry();
    await pass(0.6);
    expect(now()).toMatchObject({ state: 'playing', positionSec: 200 });
  });

  it('is still waited for when the phone has slept in between', async () => {
    const { tv, now } = await midFilm();
    tv.script.fails.all = 'unreachable';
    await pass(1);
    vi.setSystemTime(Date.now() + 120_000);
    await pass(4);
    tv.script.fails = {};
    await pass(2);
    expect(now().state).toBe('playing');
  });

  it('is rejoined by itself when Wi-Fi returns, on another address too', async () => {
    const { tv, phone, now } = await midFilm();
    phone.setWifi(null);
    await pass(120);
    expect(now().errorCode).toBe('noWifi');
    phone.setWifi('192.0.2.99');
    await pass(1);
    expect(now().state).toBe('playing');
    expect(tv.callsTo('load')).toHaveLength(1);
  });
});

describe('after a restart', () => {
  it('the app rejoins the film and its queue', async () => {
    const room = await midFilm();
    room.queue.add([aFilm('next')]);
    await pass(1);
    await room.restart();
    expect(room.now()).toMatchObject({ state: 'playing', connection: 'connected' });
    expect(room.tv.callsTo('load')).toHaveLength(1);

    room.session.seek(599);
    await pass(4);
    expect(room.tv.read().url).toContain('next.mp4');
  });

  it('a TV that is off is no error, and is rejoined when the app next returns', async () => {
    const room = await midFilm();
    room.tv.script.fails.all = 'unreachable';
    await room.restart();
    expect(room.now()).toMatchObject({ state: 'idle', tv: null });

    room.tv.script.fails = {};
    room.phone.goTo('foreground');
    await pass(1);
    expect(room.now().state).toBe('playing');
  });

  it('picking the TV by hand rejoins too', async () => {
    const room = await midFilm();
    room.tv.script.fails.all = 'unreachable';
    await room.restart();
    room.tv.script.fails = {};
    await room.connect();
    expect(room.now().state).toBe('playing');
    expect(room.tv.callsTo('load')).toHaveLength(1);
  });

  it('a film that is rejoined while it buffers goes on from its saved position', async () => {
    const room = await midFilm();
    room.tv.set({ state: 'loading', positionSec: null });
    await room.restart();
    room.session.stop();
    room.session.play();
    await pass(0.6);
    expect(room.savedPosition()).toBe(200);
  });

  it('a film that the viewer had let go is not taken up again', async () => {
    const room = await midFilm();
    room.session.disconnect();
    await pass(1);
    await room.restart();
    expect(room.now().state).toBe('idle');
  });

  it('Previous returns to the item that was cut off', async () => {
    const room = await midFilm();
    room.tv.set({ state: 'stopped', stopReason: 'stopped' });
    await room.restart();
    room.session.step('previous');
    await pass(0.6);
    expect(room.now()).toMatchObject({ state: 'playing', positionSec: 200 });
  });

  it("someone else's film is left alone", async () => {
    const room = await midFilm();
    room.tv.set({ url: 'http://elsewhere.example/news.mp4', positionSec: 30 });
    await room.restart();
    await pass(10);
    expect(room.now()).toMatchObject({ state: 'idle', connection: 'connected' });
    expect(room.savedPosition()).toBe(200);
  });

  it('nothing connects with auto-connect off, until a cast asks for the last TV', async () => {
    const room = await inLivingRoom();
    await room.preferences.change({ autoConnect: false });
    await room.restart();
    expect(room.now().connection).toBe('none');
    expect(await room.session.ensureTv(false)).toBe(false);

    const ensured = room.session.ensureTv(true);
    await pass(0.1);
    expect(await ensured).toBe(true);
  });
});

describe('choosing a TV', () => {
  it('sends it nothing that would interrupt it', async () => {
    const { tv, now } = await inLivingRoom();
    expect(now()).toMatchObject({ state: 'idle', connection: 'connected', volume: 20 });
    expect([...tv.callsTo('load'), ...tv.callsTo('stop')]).toEqual([]);
  });

  it('during a film carries on there from the same position', async () => {
    const room = await midFilm();
    await room.connect(1);
    await pass(0.5);
    expect(room.tv.read().state).toBe('stopped');
    expect(room.other.read().positionSec).toBeCloseTo(200, 0);
    expect(room.savedDevices.lastTv().name).toBe('Bedroom');
  });

  it('again after letting it go rejoins the film that it still plays', async () => {
    const room = await midFilm();
    room.session.disconnect();
    await room.connect();
    expect(room.now().state).toBe('playing');
    expect(room.tv.callsTo('load')).toHaveLength(1);
  });

  it('and disconnecting leaves the film playing, and stays disconnected', async () => {
    const { tv, session, phone, now } = await midFilm();
    session.disconnect();
    phone.goTo('foreground');
    await pass(5);
    expect(now().tv).toBeNull();
    expect(tv.read().state).toBe('playing');
    expect(phone.notification).toBeNull();
  });
});
