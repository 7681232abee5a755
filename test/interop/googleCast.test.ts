import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { Server } from 'castv2';
import { Client, DefaultMediaReceiver } from 'castv2-client';
import { expect, test } from 'vitest';
import { castCertificate } from '../../dev/tv/googleCast/senders';
import { details, eventually, it } from '../lan/googleCast/livingRoom';

/** Debian's own, which sees Debian's packages. */
const PYTHON = '/usr/bin/python3';
const run = promisify(execFile);
const helper = (name) => path.join(import.meta.dirname, 'googleCast', name);
const call = (target, method, ...args) => promisify(target[method]).apply(target, args);

it('pychromecast drives the stand-in', async ({ tv, player, url }) => {
  const { stdout } = await run(PYTHON, [helper('sender.py'), tv.port(), url('song.wav')]);
  expect(JSON.parse(stdout)).toEqual({
    idleApp: 'E8C28D3C',
    loaded: { title: 'Café 日本語', duration: 600, canSeek: true },
    resumed: true,
    joined: { url: url('song.wav'), state: 'PAUSED' },
    idleReason: 'CANCELLED',
  });
  expect(player.snapshot()).toMatchObject({ state: 'stopped', volume: 40, muted: true });
});

it('castv2-client drives the stand-in, and the driver follows', async ({ tv, player, url, driver, hears }) => {
  const client = new Client();
  await call(client, 'connect', { host: '127.0.0.1', port: tv.port() });
  const app = await call(client, 'launch', DefaultMediaReceiver);
  const media = { contentId: url('song.wav'), contentType: 'audio/wav', streamType: 'BUFFERED' };
  const loaded = await call(app, 'load', media, { autoplay: true, currentTime: 120 });
  expect(loaded).toMatchObject({ playerState: 'PLAYING', media: { duration: 600 } });

  await driver.connect((await driver.findAt('127.0.0.1', tv.port()))[0].id);
  expect(await driver.getPosition()).toMatchObject({ state: 'playing', url: url('song.wav') });
  await call(app, 'pause');
  expect(await call(app, 'seek', 300)).toMatchObject({ playerState: 'PAUSED', currentTime: 300 });
  expect(await call(client, 'setVolume', { level: 0.4 })).toMatchObject({ level: 0.4 });
  await hears({ state: 'paused', positionSec: 300, volume: 40 });

  await call(client, 'stop', app);
  client.close();
  expect(player.snapshot().state).toBe('stopped');
});

/** A receiver that shares no code with the driver or the stand-in. */
async function startCastv2Server() {
  const server = new Server({ ...(await castCertificate()), maxVersion: 'TLSv1.2' });
  const heard = [];
  const receiver = { applications: [], volume: { level: 1, muted: false } };
  const session = { mediaSessionId: 41, playerState: 'PLAYING', currentTime: 0 };
  server.on('message', (client, source, destination, namespace, payload) => {
    const { requestId, ...request } = JSON.parse(payload);
    const send = (on, message) => server.send(client, destination, source, on, JSON.stringify(message));
    heard.push({ destination, ...request });
    if (namespace === 'urn:x-cast:com.google.cast.receiver') {
      if (request.type === 'LAUNCH')
        receiver.applications = [{ appId: request.appId, sessionId: 's', transportId: 'web-5' }];
      Object.assign(receiver.volume, request.volume);
      send('urn:x-cast:com.google.cast.tp.heartbeat', { type: 'PING' });
      send(namespace, { type: 'RECEIVER_STATUS', requestId, status: receiver });
    } else if (namespace === 'urn:x-cast:com.google.cast.media') {
      session.currentTime = request.currentTime ?? session.currentTime + 1;
      send(namespace, { type: 'MEDIA_STATUS', requestId, status: [{ ...session, media: request.media }] });
    }
  });
  server.server.on('secureConnection', (socket) => socket.on('error', () => socket.destroy()));
  await call(server, 'listen', 0, '127.0.0.1');
  return { heard, port: server.server.address().port, close: () => server.close() };
}

it('the driver casts to castv2’s server', async ({ driver, hears, url }) => {
  const { heard, port, close } = await startCastv2Server();
  const [link, title] = [url(`film.mp4?${'a=é&'.repeat(6_000)}`), 'Café & <b>"日本語"</b> 🎬'];
  await driver.connect((await driver.findAt('127.0.0.1', port))[0].id);
  await driver.load(link, 'video/mp4', 300, { ...details, title });
  await hears({ state: 'playing', url: link, positionSec: 301 });
  await driver.seek(42);
  await driver.setVolume(40);
  expect(await driver.getPosition()).toMatchObject({ positionSec: 43, volume: 40 });

  expect(heard).toContainEqual({ destination: 'receiver-0', type: 'LAUNCH', appId: 'CC1AD845' });
  expect(heard.filter(({ destination, type }) => destination === 'web-5' && type !== 'GET_STATUS')).toMatchObject([
    { type: 'CONNECT' },
    { type: 'LOAD', currentTime: 300, media: { contentId: link, metadata: { title } } },
    { type: 'SEEK', mediaSessionId: 41, currentTime: 42 },
  ]);
  await eventually(() => expect(heard).toContainEqual({ destination: 'receiver-0', type: 'PONG' }));
  close();
});

test('a multicast scan finds what python-zeroconf announces, in a network namespace', async () => {
  const withLoopbackOnly = 'ip link set lo up multicast on && ip route add 224.0.0.0/4 dev lo && exec "$@"';
  const scan = [process.execPath, '--import', 'tsx', fileURLToPath(new URL('./googleCast/scan.ts', import.meta.url))];
  const { stdout } = await run('unshare', [
    '--net',
    'sh',
    '-c',
    withLoopbackOnly,
    'sh',
    PYTHON,
    helper('announce.py'),
    ...scan,
  ]);
  expect(JSON.parse(stdout)).toMatchObject({
    id: 'downstairs',
    name: 'Küche & 居間',
    model: 'Speaker Group',
    controlUrl: 'tls://127.0.0.9:32187',
    audioOnly: true,
  });
});
