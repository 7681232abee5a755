import { expect, test } from 'vitest';
import { stayAwakeWhileServing } from '../../../src/features/media/stayingAwake';
import { startStreaming } from '../../../src/features/media/streaming';
import { createStreamServer } from '../../../src/lan/stream/server';
import { createEmitter } from '../../../src/shared/emitter';
import { standardTimings } from '../../../src/shared/timings';
import { aFilm, aSong, inLivingRoom, pass } from '../session/livingRoom';

const aPhoto = (name) => aSong(name, { kind: 'photo', durationSec: null });

/** The real session and stream server. Only the sockets and the files are made up. */
async function serving({ canRunInBackground = true, locateSec = 0 } = {}) {
  let shareFile;
  const room = await inLivingRoom({ shareFile: (refId) => shareFile(refId) });
  const seen = { listening: 0, starts: 0, wakeLocks: 0 };
  const system = createEmitter();

  function launch() {
    const streamServer = createStreamServer({
      wifiAddress: async () => room.wifi.getState().address,
      randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
      fileAccess: { openForReading: async () => ({ close() {} }) },
      async listenHttp() {
        seen.listening++;
        seen.starts++;
        return { port: 4000, close: async () => seen.listening-- };
      },
    });
    function keepScreenAwake() {
      seen.wakeLocks++;
      return () => seen.wakeLocks--;
    }
    const platform = { timings: standardTimings, system: { on: system.on, canRunInBackground, keepScreenAwake } };
    stayAwakeWhileServing(platform, room.session);
    shareFile = startStreaming({
      ...room,
      streamServer,
      ...platform,
      pictures: { jpegForTv: async (uri) => `${uri}.jpg` },
      async locate(refId) {
        await new Promise((resolve) => setTimeout(resolve, locateSec * 1000));
        if (refId === 'gone') throw new Error('No such file');
        return { uri: `file:///${refId}`, mimeType: 'audio/mpeg' };
      },
    });
  }

  launch();
  return Object.assign(room, { seen, goTo: system.emit, launch, link: () => room.now().cast.url });
}

test('the server starts with the first file, lasts through the queue, and stops after it', async () => {
  const room = await serving();
  await room.cast(aFilm('valley'));
  expect(room.seen.listening).toBe(0);

  await room.cast(aSong('one'));
  room.queue.add([aSong('two')]);
  room.tv.push({ state: 'stopped', stopReason: 'finished' });
  await pass(3);
  expect(room.now()).toMatchObject({ state: 'playing', cast: { item: { refId: 'two' } } });
  expect(room.seen).toEqual({ listening: 1, starts: 1, wakeLocks: 0 });

  room.tv.push({ state: 'stopped', stopReason: 'finished' });
  await pass(3);
  expect(room.seen.listening).toBe(0);
});

test.each([
  ['Stop', (room) => room.session.stop()],
  ['Disconnect', (room) => room.session.disconnect()],
  ['a web video', (room) => room.cast(aFilm('valley'))],
  ['deleting the file', (room) => room.session.forgetFiles(['one'])],
])('%s ends the serving, and lets an iPhone sleep', async (_name, end) => {
  const room = await serving({ canRunInBackground: false });
  await room.cast(aSong('one'));
  expect(room.seen).toMatchObject({ listening: 1, wakeLocks: 1 });

  await end(room);
  await pass(2);
  expect(room.seen).toMatchObject({ listening: 0, wakeLocks: 0 });
});

test('a lost TV lets an iPhone sleep', async () => {
  const room = await serving({ canRunInBackground: false });
  await room.cast(aSong('one'));
  room.phone.setWifi(null);
  await pass(60);
  expect(room.seen.wakeLocks).toBe(0);
});

test('a download that ends after Stop starts no server', async () => {
  const room = await serving({ canRunInBackground: false, locateSec: 20 });
  await room.cast(aSong('one'));
  room.session.stop();
  await pass(30);
  expect(room.seen).toEqual({ listening: 0, starts: 0, wakeLocks: 0 });
  expect(room.now().state).toBe('stopped');
});

test('a photo goes as a JPEG, whatever type its file has', async () => {
  const room = await serving();
  await room.cast(aPhoto('lake.dng'));
  expect(room.link()).toMatch(/^http:\/\/192\.0\.2\.14:4000\/[\w-]+\.jpg$/);
});

test('a file that is gone says so', async () => {
  const room = await serving();
  await room.cast(aSong('gone'));
  expect(room.now()).toMatchObject({ state: 'error', errorCode: 'fileUnavailable' });
  expect(room.seen.starts).toBe(0);
});

test.each([
  ['Android', true, 1],
  ['iOS', false, 0],
])('after a spell in the background on %s the same link plays on', async (_os, canRunInBackground, meanwhile) => {
  const room = await serving({ canRunInBackground });
  await room.cast(aSong('one'));
  const link = room.link();
  room.goTo('background');
  await pass(5);
  expect(room.seen.listening).toBe(meanwhile);

  room.goTo('foreground');
  await pass(2);
  expect(room.seen.listening).toBe(1);
  expect(room.now()).toMatchObject({ state: 'playing', cast: { url: link, startSec: 0 } });
});

test.each(['playing', 'paused'])(
  'at a new address the TV gets a new link, at the same place and still %s',
  async (state) => {
    const room = await serving();
    await room.cast(aSong('one'));
    room.tv.push({ state, positionSec: 200 });
    room.phone.setWifi(null);
    room.phone.setWifi('192.0.2.99');
    await pass(2);

    expect(room.link()).toContain('//192.0.2.99:');
    expect(room.now()).toMatchObject({ state, cast: { startSec: 200 } });
  },
);

test('after a restart the TV gets a living link, at the place that it had reached', async () => {
  const room = await serving();
  await room.cast(aSong('one'));
  room.tv.push({ state: 'paused', positionSec: 200 });
  const deadLink = room.link();
  await room.restart();
  room.launch();
  await pass(2);

  expect(room.link()).not.toBe(deadLink);
  expect(room.now()).toMatchObject({ state: 'paused', cast: { startSec: 200 } });
});
