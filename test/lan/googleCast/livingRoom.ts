import mime from 'mime';
import { expect, test, vi } from 'vitest';
import { createNodeServiceBrowser } from '../../../dev/node/serviceBrowser';
import { createNodeSockets } from '../../../dev/node/sockets';
import { startMdnsResponder } from '../../../dev/tv/googleCast/mdnsResponder';
import { startCastReceiver } from '../../../dev/tv/googleCast/receiver';
import { createPlayer } from '../../../dev/tv/player';
import { createGoogleCastDriver } from '../../../src/lan/googleCast/driver';
import { standardTimings } from '../../../src/shared/timings';
import { startOrigin } from './origin';

export const TV_ID = '0123456789abcdef0123456789abcdef';
export const details = { title: 'Harbour at Dawn', posterUrl: null, isLive: false, segmentFormat: null };

export const eventually = (check) => vi.waitFor(check, { timeout: 15_000, interval: 20 });

async function openRoom() {
  const [origin, mdns] = await Promise.all([startOrigin(), startMdnsResponder()]);
  const cleanUps = [origin.close, mdns.close];

  /** No scan outlives the responder's port. */
  function browse(type, listener) {
    const stop = createNodeServiceBrowser({ responder: mdns.endpoint }).browse(type, listener);
    cleanUps.unshift(stop);
    return stop;
  }

  async function addTv(options = {}) {
    const player = createPlayer();
    const identity = { id: TV_ID, name: 'Den TV', model: 'Cast Stick', address: '127.0.0.1' };
    const tv = await startCastReceiver({ ...identity, player, mdns, ...options });
    cleanUps.unshift(tv.close);
    return { ...tv, player };
  }

  function addPhone({ timings = {}, ...options } = {}) {
    const driver = createGoogleCastDriver({
      sockets: createNodeSockets('127.0.0.1'),
      serviceBrowser: { browse },
      timings: { ...standardTimings, ...timings },
      usualPort: tv.port(),
      ...options,
    });
    const statuses = [];
    driver.on('stateChanged', (status) => statuses.push(status));
    cleanUps.unshift(driver.disconnect);

    /** Waits for an event, without polling the TV. */
    const hears = (expected) => eventually(() => expect(statuses.at(-1)).toMatchObject(expected));
    async function load(name = 'film.m3u8', { startSec = 0, ...more } = {}) {
      await driver.connect(TV_ID);
      await driver.load(origin.url(name), mime.getType(name.split('?')[0]), startSec, { ...details, ...more });
    }
    async function cast(name?, options?) {
      await load(name, options);
      await hears({ state: 'playing' });
    }
    return { driver, statuses, hears, load, cast };
  }

  const tv = await addTv();
  return {
    ...addPhone(),
    tv,
    player: tv.player,
    url: origin.url,
    sent: (type) => tv.commands.filter((command) => command.type === type),
    addTv,
    addPhone,
    async close() {
      for (const cleanUp of [...cleanUps]) await cleanUp();
    },
  };
}

/** A test with its own site, stand-in TV and driver, on loopback. */
export function it(name, check) {
  test.concurrent(name, async ({ onTestFinished }) => {
    const room = await openRoom();
    onTestFinished(room.close);
    await check(room);
  });
}
