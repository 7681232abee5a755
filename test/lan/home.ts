import mime from 'mime';
import { expect, test, vi } from 'vitest';
import { createNodeServiceBrowser } from '../../dev/node/serviceBrowser';
import { createNodeSockets } from '../../dev/node/sockets';
import { startTvNetwork } from '../../dev/tv/tvNetwork';
import { createLan } from '../../src/lan/lan';
import { standardTimings } from '../../src/shared/timings';
import { startOrigin } from './googleCast/origin';

const details = { title: 'Harbour at Dawn', posterUrl: null, isLive: false, segmentFormat: null };

export const eventually = (check) => vi.waitFor(check, { timeout: 15_000, interval: 40 });
export const between = (low, high) => expect.toSatisfy((value) => value !== null && value >= low && value <= high);

async function openHome(protocol, quirks, onFinished) {
  const [origin, network] = await Promise.all([startOrigin(), startTvNetwork()]);
  onFinished(() => Promise.all([origin.close(), network.close()]));
  const addTv = (options) => network.addTv({ name: 'Den TV', model: 'Vista 55', protocols: [protocol], ...options });
  const tv = await addTv({ quirks });
  const id = tv.ids[protocol];

  // A scan that outlives its test must not go on sending to a port that is no longer ours.
  const nodeSockets = createNodeSockets('127.0.0.1');
  let isOver = false;
  onFinished(() => (isOver = true));
  async function openUdp() {
    const socket = await nodeSockets.openUdp();
    return { ...socket, send: async (data, to) => isOver || socket.send(data, to) };
  }
  const sockets = { ...nodeSockets, openUdp };

  function addPhone({ timings = {}, ...options } = {}) {
    const driver = createLan({
      sockets,
      serviceBrowser: createNodeServiceBrowser({ responder: network.discovery.mdns }),
      fetch,
      timings: { ...standardTimings, ...timings },
      ssdpTarget: network.discovery.ssdp,
      castPort: tv.cast?.port(),
      ...options,
    }).drivers[protocol];
    onFinished(driver.disconnect);
    const [statuses, found] = [[], new Map()];
    driver.on('stateChanged', (status) => statuses.push(status));
    driver.on('deviceFound', (device) => found.set(device.id, device));

    /** Waits for an event, without polling the TV. */
    const hears = (expected) => eventually(() => expect(statuses.at(-1)).toMatchObject(expected));
    /** Polls, as the session does. */
    const reads = (expected) => eventually(async () => expect(await driver.getPosition()).toMatchObject(expected));

    async function finds(wanted = id) {
      await eventually(async () => {
        await driver.scan(100);
        expect([...found.keys()]).toContain(wanted);
      });
      return found.get(wanted);
    }
    async function load(file = 'film.m3u8', { startSec = 0, type = mime.getType(file.split('?')[0]), ...more } = {}) {
      await driver.connect(id);
      statuses.length = 0;
      await driver.load(file.includes('://') ? file : origin.url(file), type, startSec, { ...details, ...more });
    }
    async function cast(file?, options?) {
      await load(file, options);
      await hears({ state: 'playing' });
      return statuses.find(({ state }) => state === 'playing');
    }
    return { driver, statuses, found, hears, reads, finds, load, cast };
  }

  return {
    ...addPhone(),
    tv,
    id,
    network,
    sockets,
    addTv,
    addPhone,
    onFinished,
    url: origin.url,
    screen: tv.player.snapshot,
    shows: (expected) => eventually(() => expect(tv.player.snapshot()).toMatchObject(expected)),
    sent: (type) => tv.commands.filter((command) => command.type === type),
  };
}

/** Runs each `[name, quirks, check]` row with a site, a stand-in TV and a driver of its own, on loopback. */
export function testEachHome(protocol, rows) {
  for (const [name, quirks, check] of rows) {
    test.concurrent(name, async ({ onTestFinished }) => check(await openHome(protocol, quirks, onTestFinished)));
  }
}
