import { once } from 'node:events';
import net from 'node:net';
import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { announcedDevice } from '../../../src/lan/googleCast/devices';
import { eventually, it, TV_ID } from './livingRoom';

const blockedBrowser = {
  browse(_, { onBlocked }) {
    onBlocked();
    return noop;
  },
};

it('lists each receiver as it answers, and drops one that says goodbye', async ({ driver, addTv, tv }) => {
  const speaker = await addTv({ id: 'kitchen', name: 'Küche = 台所', quirks: { audioOnly: true } });
  const listed = new Map();
  driver.on('deviceFound', (device) => listed.set(device.id, device));
  driver.on('deviceLost', (id) => listed.delete(id));
  void driver.scan(15_000);
  await eventually(() => expect(listed.size).toBe(2));
  const controlUrl = `tls://127.0.0.1:${tv.port()}`;
  expect(listed.get(TV_ID)).toMatchObject({ name: 'Den TV', model: 'Cast Stick', controlUrl, audioOnly: false });
  expect(listed.get('kitchen')).toMatchObject({ name: 'Küche = 台所', protocol: 'cast', audioOnly: true });
  await speaker.close();
  await eventually(() => expect([...listed.keys()]).toEqual([TV_ID]));
});

it('tells a blocked scan from an empty one, and still reaches a remembered TV', async ({ driver, addPhone }) => {
  const remembered = await driver.connect(TV_ID);
  const blocked = addPhone({ serviceBrowser: blockedBrowser }).driver;
  await expect(blocked.scan(60_000)).rejects.toMatchObject({ code: 'scanBlocked' });
  expect(await blocked.connect(TV_ID, remembered)).toMatchObject({ name: 'Den TV' });
});

it('does not cast to a TV that has taken over the remembered address', async ({ driver, addPhone, addTv, player }) => {
  const neighbour = await addTv({ id: 'bedroom' });
  const stale = { ...(await driver.connect(TV_ID)), controlUrl: `tls://127.0.0.1:${neighbour.port()}` };
  const tomorrow = addPhone();
  await tomorrow.driver.connect(TV_ID, stale);
  await tomorrow.cast();
  expect([player.snapshot().state, neighbour.player.snapshot().state]).toEqual(['playing', 'idle']);
});

it('adds a TV that does not describe itself under its address', async ({ driver, addTv }) => {
  const hidden = await addTv({ quirks: { undiscoverable: true, anonymous: true } });
  const [found] = await driver.findAt('127.0.0.1', hidden.port());
  expect(await driver.connect(found.id)).toMatchObject({
    name: '127.0.0.1',
    controlUrl: `tls://127.0.0.1:${hidden.port()}`,
  });
});

it('does not list such a TV twice when discovery knows it', async ({ driver, tv }) => {
  tv.setQuirks({ anonymous: true });
  await driver.connect(TV_ID);
  expect(await driver.findAt('127.0.0.1', null)).toMatchObject([{ id: TV_ID, name: 'Den TV' }]);
});

it('finds nothing where something else is listening', async ({ driver }) => {
  const server = net.createServer((socket) => socket.on('error', noop).end('HTTP/1.1 400 Bad Request\r\n\r\n'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  expect(await driver.findAt('127.0.0.1', server.address().port)).toEqual([]);
  server.close();
});

test.each([
  [{ id: '01234567-89AB-CDEF-0123-456789ABCDEF' }, { id: TV_ID }],
  [{ fn: '  ', md: 'Cast Stick' }, { name: 'Cast Stick' }],
  [{}, { id: 'instance', name: '192.0.2.7', audioOnly: false }],
  [{ ca: '4101' }, { audioOnly: false }],
  [{ ca: '2084' }, { audioOnly: true }],
  [{ ca: 'many' }, { audioOnly: false }],
])('reads the announcement %j as %j', (txt, expected) => {
  expect(announcedDevice({ name: 'instance', address: '192.0.2.7', port: 32_187, txt })).toMatchObject(expected);
});
