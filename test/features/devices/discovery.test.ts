import { describe, expect, it } from 'vitest';
import { inLivingRoom, pass } from '../session/livingRoom';

async function searching(arrange = () => {}, options = {}) {
  const room = await inLivingRoom(options);
  arrange(room);
  const stop = room.discovery.search();
  await pass(0.1);
  const found = () => room.discovery.store.getState();
  return { ...room, stop, found, names: () => found().tvs.map(({ name }) => name) };
}

describe('the search for TVs', () => {
  it('lists them as they answer, and goes on quietly until it is stopped', async () => {
    const { found, names, stop, tv } = await searching();
    expect([found().phase, names()]).toEqual(['scanning', ['Living Room', 'Bedroom']]);
    await pass(8);
    expect(found().phase).toBe('listening');
    stop();
    await pass(60);
    expect(tv.callsTo('scan')).toHaveLength(2);
  });

  it('leaves the list alone when a TV merely answers again', async () => {
    const { found, tv } = await searching();
    const { tvs } = found();
    tv.devices[0] = { ...tv.devices[0], lastSeen: new Date().toISOString() };
    await pass(70);
    expect(found().tvs).toBe(tvs);

    tv.devices[0] = { ...tv.devices[0], name: 'Lounge' };
    await pass(8);
    expect(found().tvs[0].name).toBe('Lounge');
  });

  it('shows a TV that speaks both protocols once', async () => {
    const { found } = await searching(undefined, { otherDevice: { name: '[TV] living room', address: '192.0.2.20' } });
    expect(found().tvs).toMatchObject([{ name: 'Living Room', devices: [{ protocol: 'dlna' }, { protocol: 'cast' }] }]);
  });

  it('drops a TV not seen for 60 s from the list, but not from storage', async () => {
    const { names, tv, savedDevices } = await searching();
    tv.devices.length = 0;
    await pass(59);
    expect(names()).toContain('Living Room');
    await pass(2);
    expect(names()).toEqual(['Bedroom']);
    expect(savedDevices.lastTv().name).toBe('Living Room');
  });

  it('waits for the local-network permission, and reads it again when the app returns', async () => {
    const { found, names, phone, tv } = await searching((room) => (room.phone.permission = 'denied'));
    expect([found().phase, tv.callsTo('scan')]).toEqual(['denied', []]);
    phone.permission = 'granted';
    phone.goTo('foreground');
    await pass(0.1);
    expect(names()).toHaveLength(2);
  });

  it('says which protocol is blocked, and still lists the other', async () => {
    const { found, names } = await searching((room) => (room.other.script.fails.scan = 'scanBlocked'));
    await pass(8);
    expect([found().blocked, names()]).toEqual([['cast'], ['Living Room']]);
  });

  it('asks TVs used before directly, for networks that block the search', async () => {
    const { names } = await searching((room) => (room.tv.script.fails.scan = 'scanBlocked'));
    expect(names()).toContain('Living Room');
  });

  it('does not dial a Google Cast TV that a search found, which would hold up the one being picked', async () => {
    const room = await inLivingRoom();
    await room.connect(1);
    room.discovery.search();
    await pass(20);
    expect(room.other.callsTo('findAt')).toEqual([]);
  });

  it('lists a TV that was added by address after a restart, even from another subnet', async () => {
    const room = await inLivingRoom({ otherDevice: { address: '198.51.100.7' } });
    room.other.script.fails.scan = 'scanBlocked';
    void room.discovery.findAt({ address: '198.51.100.7', port: 8010 });
    await room.connect(1);
    await room.restart();

    room.discovery.search();
    await pass(0.1);
    expect(room.other.callsTo('findAt')).toEqual(Array(2).fill(['198.51.100.7', 8010]));
    expect(room.discovery.store.getState().tvs.map(({ name }) => name)).toContain('Bedroom');
  });
});
