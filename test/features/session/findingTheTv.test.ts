import { describe, expect, it } from 'vitest';
import { groupIntoTvs } from '../../../src/features/devices/tvs';
import { aFilm, inLivingRoom, pass } from './livingRoom';

const sameTv = { otherDevice: { name: 'Living Room', address: '192.0.2.20' } };

describe('a TV that has sat idle since it was connected', () => {
  it('is looked for again by the next cast, with no error, if it has moved', async () => {
    const room = await inLivingRoom();
    const states = new Set();
    room.session.store.subscribe(({ state }) => states.add(state));
    const connects = () => room.tv.callsTo('connect').length;
    Object.defineProperty(room.tv.script.fails, 'load', { get: () => (connects() > 1 ? undefined : 'unreachable') });

    await room.cast(undefined, { startSec: 252 });
    expect(room.now()).toMatchObject({ state: 'playing', positionSec: 252 });
    expect([...states]).toEqual(['loading', 'playing']);
  });

  it('is an error, and no longer connected, if it is off', async () => {
    const room = await inLivingRoom();
    room.tv.script.fails.all = 'unreachable';
    await room.cast();
    expect(room.now()).toMatchObject({ errorCode: 'unreachable', connection: 'none' });
    expect(room.tv.callsTo('load')).toHaveLength(1);
  });
});

describe('a TV that speaks both protocols', () => {
  it('gains the one that answers only after the TV was picked', async () => {
    const room = await inLivingRoom(sameTv);
    room.session.disconnect();
    room.tvs = groupIntoTvs(room.tv.devices);
    await room.connect();

    const stopSearching = room.discovery.search();
    await pass(1);
    stopSearching();
    expect(room.now().tv.devices).toHaveLength(2);
    expect(room.savedDevices.lastTv().devices).toHaveLength(2);
  });

  it('goes on with a film by the one that played it', async () => {
    const room = await inLivingRoom(sameTv);
    room.tv.script.fails.load = 'unsupportedFormat';
    await room.cast();
    room.session.takeStep('otherProtocol');
    await pass(1);
    room.other.push({ state: 'paused', positionSec: 252 });
    room.other.push({ state: 'stopped', stopReason: 'receiverQuit' });

    room.session.play();
    await pass(0.6);
    expect(room.now()).toMatchObject({ state: 'playing', positionSec: 252 });
  });
});

it('of two films tapped while the last TV is being reached, the later one plays', async () => {
  const { session, tv } = await inLivingRoom();
  session.disconnect();
  for (const name of ['first', 'second']) void session.ensureTv(true).then(() => session.cast({ media: aFilm(name) }));
  await pass(1);
  expect(tv.read().url).toContain('second');
});

it('going back to the TV that is just being left keeps the film there', async () => {
  const room = await inLivingRoom();
  await room.cast(undefined, { startSec: 200 });
  room.tv.script.replyMs = () => 1000;
  void room.session.connect(room.tvs[1]);
  await pass(0.5);
  void room.session.connect(room.tvs[0]);
  await pass(6);
  expect(room.now()).toMatchObject({ state: 'playing', tv: { name: 'Living Room' } });
  expect(room.other.callsTo('load')).toEqual([]);
});
