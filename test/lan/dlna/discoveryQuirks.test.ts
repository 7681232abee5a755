import { describe, expect } from 'vitest';
import { CastError } from '../../../src/shared/castError';
import { between, eventually, testEachHome } from '../home';

const isFoundAndWorks = async ({ finds, cast, driver, reads }) => {
  expect(await finds()).toMatchObject({ name: 'Den TV', model: 'Vista 55' });
  await cast('film.m3u8?a=1&b=2', { startSec: 66 });
  await driver.setVolume(15);
  await reads({ state: 'playing', positionSec: between(66, 90), durationSec: 600, volume: 15 });
};

/** The same sockets, but a send rejects whenever `fails` says so. */
function failingSockets(real, fails) {
  async function openUdp() {
    const socket = await real.openUdp();
    let isDead = false;
    const send = (data, to) => ((isDead ||= fails()) ? Promise.reject(new Error('No route')) : socket.send(data, to));
    return { ...socket, send };
  }
  return { ...real, openUdp };
}

const onLinux = (row) => (process.platform === 'linux' ? [row] : []);

describe('finding a DLNA TV that', () =>
  testEachHome('dlna', [
    ...['relative', 'colons', 'query', 'urlBase'].map((servicePaths) => [
      `has ${servicePaths} service paths`,
      { servicePaths },
      isFoundAndWorks,
    ]),
    ['has version 2 services', { serviceVersion: 2 }, isFoundAndWorks],
    ['is embedded in another device', { embedded: true }, isFoundAndWorks],
    ['sends an empty description the first time', { emptyFirstDescription: true }, isFoundAndWorks],
    ['writes sloppy XML', { sloppyXml: true }, isFoundAndWorks],
    ['has its own SOAP prefixes and attributes', { oddSoap: true }, isFoundAndWorks],
    [
      'sends faults with HTTP 200',
      { oddSoap: true, refusesHls: true },
      ({ load }) => expect(load()).rejects.toMatchObject({ code: 'unsupportedFormat' }),
    ],
    [
      'has a bare & and markup in its name',
      {},
      async ({ addTv, finds }) => {
        const name = `B&O <b>Zoë's</b> 居間`;
        const tv = await addTv({ name, model: '007', quirks: { sloppyXml: true } });
        expect(await finds(tv.ids.dlna)).toMatchObject({ name, model: '007' });
      },
    ],
    [
      'misses the first ten searches',
      { missesSearches: 10 },
      async ({ driver, found }) => {
        void driver.scan(8_000);
        await eventually(() => expect(found.size).toBe(1));
      },
    ],
    [
      'answers after the scan has ended',
      { searchDelayMs: 800 },
      async ({ driver, found }) => {
        await driver.scan(10);
        await eventually(() => expect(found.size).toBe(1));
      },
    ],
    [
      'is slow to list its formats',
      { replyDelayMs: 1_500, audioOnly: true },
      async ({ driver, found, id }) => {
        const first = new Promise((resolve) => driver.on('deviceFound', resolve));
        await driver.scan(10);
        expect(await first).toMatchObject({ formats: [] });
        await eventually(() => expect(found.get(id)).toMatchObject({ audioOnly: true }));
      },
    ],
    [
      'also answers as a second device',
      { secondDevice: true },
      async ({ finds, driver, found, id }) => {
        const mirrorOnly = [];
        driver.on('mirrorOnlyFound', (device) => mirrorOnly.push(device));
        await finds();
        await driver.findAt('127.0.0.1', null);
        expect([...found.keys(), ...mirrorOnly]).toEqual([id]);
      },
    ],
    [
      'can only mirror',
      { mirrorOnly: true },
      async ({ driver, found }) => {
        const recognised = new Promise((resolve) => driver.on('mirrorOnlyFound', resolve));
        await driver.scan(10);
        expect(await recognised).toMatchObject({ name: 'Den TV', model: 'Vista 55', address: '127.0.0.1' });
        expect(found.size).toBe(0);
      },
    ],
    [
      'makes up a new id for every search',
      { changesId: true },
      async ({ driver, found, sent, addPhone }) => {
        void driver.scan(8_000);
        await eventually(() => expect(sent('GetProtocolInfo').length).toBeGreaterThan(1));
        const [remembered] = found.values();
        expect(await addPhone().driver.connect(remembered.id, remembered)).toMatchObject({ id: remembered.id });
        expect(found.size).toBe(1);
      },
    ],
    [
      'answers no search, but is where it was',
      {},
      async ({ finds, tv, addPhone, id }) => {
        const remembered = await finds();
        tv.setQuirks({ undiscoverable: true });
        expect(await addPhone().driver.connect(id, remembered)).toMatchObject({ controlUrl: remembered.controlUrl });
      },
    ],
    [
      'has left its old place to another TV',
      {},
      async ({ finds, addTv, addPhone, id }) => {
        const [ours, other] = [await finds(), await finds((await addTv({ name: 'Bedroom TV' })).ids.dlna)];
        const remembered = { ...ours, descriptionUrl: other.descriptionUrl, controlUrl: other.controlUrl };
        expect(await addPhone().driver.connect(id, remembered)).toMatchObject({ controlUrl: ours.controlUrl });
      },
    ],
    ...onLinux([
      'comes back on another address',
      {},
      async ({ cast, tv, driver, id }) => {
        await cast();
        await tv.restart({ address: '127.0.0.2' });
        expect(await driver.connect(id)).toMatchObject({ address: '127.0.0.2' });
        await cast();
      },
    ]),
    ...onLinux([
      'hears no multicast, and changes its port',
      {},
      async ({ addTv, driver, addPhone }) => {
        const tv = await addTv({ name: 'Guest TV', address: '127.0.0.3', quirks: { undiscoverable: true } });
        const [remembered] = await driver.findAt('127.0.0.3', null);
        await tv.restart();
        expect(await addPhone().driver.connect(tv.ids.dlna, remembered)).toMatchObject({ name: 'Guest TV' });
      },
    ]),
    [
      'is switched off',
      {},
      async ({ finds, tv, addPhone, id }) => {
        const remembered = await finds();
        tv.setCondition('unplugged');
        const { driver } = addPhone({ timings: { commandMs: 600 } });
        await expect(driver.connect(id, remembered)).rejects.toMatchObject({ code: 'unreachable' });
        expect(await driver.findAt('127.0.0.1', null)).toEqual([]);
      },
    ],
  ]));

describe('scanning from a phone that', () =>
  testEachHome('dlna', [
    [
      'may not send',
      {},
      ({ addPhone, sockets }) =>
        expect(addPhone({ sockets: failingSockets(sockets, () => true) }).driver.scan(8_000)).rejects.toMatchObject({
          code: 'scanBlocked',
        }),
    ],
    [
      'has no Wi-Fi',
      {},
      async ({ addPhone }) => {
        const { driver } = addPhone({ sockets: { openUdp: () => Promise.reject(new CastError('noWifi')) } });
        await expect(driver.scan(8_000)).rejects.toMatchObject({ code: 'noWifi' });
      },
    ],
    [
      'loses its socket to one failed send',
      { missesSearches: 2 },
      async ({ addPhone, sockets }) => {
        let sends = 0;
        const { driver, found } = addPhone({ sockets: failingSockets(sockets, () => ++sends === 4) });
        void driver.scan(8_000);
        await eventually(() => expect(found.size).toBe(1));
      },
    ],
  ]));
