import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { connectRaw, eventually, listeners, occupyPort, setUpServers } from '../serverRig';

const film = randomBytes(700_000);
const GB = 1024 ** 3;
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());
const statusOf = async (url, method = 'HEAD') => (await fetch(url, { method })).status;

async function shareFilm(listener, options) {
  const rig = await setUpServers(listener, options);
  await fs.writeFile(rig.pathOf('film.mp4'), film);
  const share = () => rig.streamServer.share(rig.uriOf('film.mp4'), 'video/mp4');
  return { ...rig, share, file: rig.pathOf('film.mp4'), url: await share() };
}

async function requestRaw(url, method = 'GET', version = '1.1') {
  const client = await connectRaw(url);
  client.socket.write(`${method} ${new URL(url).pathname} HTTP/${version}\r\nHost: phone\r\n\r\n`);
  return client;
}

describe.each(listeners)('on the %s listener', (listener) => {
  test('serves a file with the headers that TVs need', async () => {
    const { url } = await shareFilm(listener);

    const response = await fetch(`${url}?added-by-the-tv`);

    expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[\da-f]{32}\.mp4$/);
    expect(response.status).toBe(200);
    expect((await bytesOf(response)).equals(film)).toBe(true);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'access-control-allow-origin': '*',
      'content-type': 'video/mp4',
      'contentfeatures.dlna.org': 'DLNA.ORG_OP=01;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=01700000000000000000000000000000',
      'transfermode.dlna.org': 'Streaming',
    });
  });

  test('answers HEAD with the length and no body, and a preflight with Range allowed', async () => {
    const { url, world } = await shareFilm(listener);

    const reply = await (await requestRaw(url, 'HEAD', '1.0')).closed;
    const preflight = await fetch(url, { method: 'OPTIONS' });

    expect(reply).toMatch(/^HTTP\/1.1 200 OK\r\n.*Content-Length: 700000\r\n.*\r\n\r\n$/s);
    expect(world.bytesRead).toBe(0);
    expect(preflight.headers.get('access-control-allow-headers')).toContain('Range');
  });

  test.each([
    ['bytes=10-19', 206, 'bytes 10-19/700000', 10, 20],
    ['bytes=300000-', 206, 'bytes 300000-699999/700000', 300_000, 700_000],
    ['bytes=699990-9999999', 206, 'bytes 699990-699999/700000', 699_990, 700_000],
    ['bytes=-5', 206, 'bytes 699995-699999/700000', 699_995, 700_000],
    ['bytes=-9999999', 206, 'bytes 0-699999/700000', 0, 700_000],
    ['bytes=700000-', 416, 'bytes */700000', 0, 0],
    ['bytes=-0', 416, 'bytes */700000', 0, 0],
    ['bytes=0-1,50-60', 200, null, 0, 700_000],
    ['bytes=first-last', 200, null, 0, 700_000],
    ['seconds=1-2', 200, null, 0, 700_000],
  ])('answers %s with %i', async (header, status, contentRange, start, end) => {
    const response = await fetch((await shareFilm(listener)).url, { headers: { range: header } });

    expect([response.status, response.headers.get('content-range')]).toEqual([status, contentRange]);
    expect((await bytesOf(response)).equals(film.subarray(start, end))).toBe(true);
  });

  test('reaches offsets past 4 GB', async () => {
    const { url, file } = await shareFilm(listener);
    await fs.truncate(file, 5 * GB);
    await fs.appendFile(file, 'the end');

    const response = await fetch(url, { headers: { range: `bytes=${5 * GB}-` } });

    expect(response.headers.get('content-range')).toBe('bytes 5368709120-5368709126/5368709127');
    expect(await response.text()).toBe('the end');
  });

  test('serves an empty file', async () => {
    const { url, file } = await shareFilm(listener);
    await fs.truncate(file);

    const response = await fetch(url);

    expect([response.status, await response.text()]).toEqual([200, '']);
  });

  test('answers anything else with 404', async () => {
    const { url, file } = await shareFilm(listener);
    const others = ['/', '/film.mp4', file, url.replace('.mp4', ''), `${url}/more`, `/${'0'.repeat(32)}.mp4`, '/%'];

    for (const other of others) expect(await statusOf(new URL(other, url)), other).toBe(404);
    expect(await statusOf(url, 'DELETE')).toBe(404);
    await fs.rm(file);
    expect(await statusOf(url)).toBe(404);
  });

  test('serves others while one TV reads nothing, and lets go of the file when that TV drops', async () => {
    const { url, file, world } = await shareFilm(listener);
    await fs.truncate(file, 4 * GB);
    const stuck = await requestRaw(url);
    stuck.socket.pause();

    const parts = await Promise.all(
      range(7).map(async (n) => bytesOf(await fetch(url, { headers: { range: `bytes=${n}00000-${n}99999` } }))),
    );

    expect(Buffer.concat(parts).equals(film)).toBe(true);
    await eventually(() => expect(world.openFiles).toBe(1));
    expect(world.bytesRead).toBeLessThan(32e6);
    stuck.socket.resetAndDestroy();
    await eventually(() => expect(world.openFiles).toBe(0));
  });

  test('breaks off, rather than hang, when the file shrinks in mid-reply', async () => {
    const { url, file } = await shareFilm(listener);
    await fs.truncate(file, GB);
    const response = await fetch(url);

    await fs.truncate(file);

    await expect(response.arrayBuffer()).rejects.toThrow();
  });

  test.each([
    ['endless headers', `GET / HTTP/1.1\r\n${'X-More: and more\r\n'.repeat(1500)}`, 431],
    ['a TLS handshake', '\x16\x03\x01\x02\x00\x01\r\n\r\n', 400],
    ['a folded header', 'GET / HTTP/1.1\r\nHost: phone\r\n folded\r\n\r\n', 400],
    ['two lengths', 'POST / HTTP/1.1\r\nHost: phone\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\n', 400],
  ])('cuts off %s', async (_, bytes, status) => {
    const client = await connectRaw((await shareFilm(listener)).url);

    client.socket.write(bytes);

    expect(await client.closed).toMatch(`HTTP/1.1 ${status} `);
  });

  test('cuts off a connection that never finishes asking', async () => {
    const client = await connectRaw((await shareFilm(listener, { headTimeoutMs: 40 })).url);

    client.socket.write('GET / HT');

    expect(await client.closed).toMatch(/^(HTTP\/1.1 408|$)/);
  });

  test('keeps its port and tokens across a suspension, and forgets them when it stops', async () => {
    const { url, streamServer, share } = await shareFilm(listener);

    await streamServer.suspend();
    await expect(fetch(url)).rejects.toThrow();
    expect(await streamServer.resume()).toBe('unchanged');
    expect([await statusOf(url), await share()]).toEqual([200, url]);

    await streamServer.stop();
    await streamServer.resume();
    await expect(fetch(url)).rejects.toThrow();
    expect(await statusOf(new URL(new URL(url).pathname, await share()))).toBe(404);
  });

  test('says that it has moved when its port was taken meanwhile', async () => {
    const { url, streamServer, share } = await shareFilm(listener);
    await streamServer.suspend();
    await occupyPort(Number(new URL(url).port));

    expect(await streamServer.resume()).toBe('moved');
    expect(await statusOf(await share())).toBe(200);
  });
});

test('follows the phone off Wi-Fi and to a new address', async () => {
  const { url, streamServer, share, world } = await shareFilm('android');

  world.address = null;
  expect(await streamServer.resume()).toBe('noWifi');
  await expect(share()).rejects.toMatchObject({ code: 'noWifi' });

  world.address = 'localhost';
  expect(await streamServer.resume()).toBe('moved');
  expect(await share()).toBe(url.replace('127.0.0.1', 'localhost'));
  expect([await statusOf(await share()), await streamServer.resume()]).toEqual([200, 'unchanged']);
});

test('neither resuming nor a crowd of silent connections disturbs a TV', async () => {
  const { url, file, streamServer } = await shareFilm('android');
  await fs.truncate(file, 30e6);
  const playing = await fetch(url);

  await streamServer.resume();
  const silent = await Promise.all(range(40).map(() => connectRaw(url)));

  await eventually(() => expect(silent.filter(({ socket }) => socket.closed)).toHaveLength(8));
  expect(await statusOf(url)).toBe(200);
  expect((await playing.arrayBuffer()).byteLength).toBe(30e6);
});

test('a stop made during a share leaves nothing listening', async () => {
  const { streamServer, share } = await shareFilm('android');

  const [, url] = await Promise.all([streamServer.stop(), share(), streamServer.stop()]);

  await expect(fetch(url)).rejects.toThrow();
});

test('refuses to share a missing file or a folder', async () => {
  const { streamServer, uriOf } = await setUpServers('android');

  for (const name of ['gone.mp4', '.']) {
    await expect(streamServer.share(uriOf(name), 'video/mp4')).rejects.toMatchObject({ code: 'fileUnavailable' });
  }
});

test.each([
  ['IMG_0001.MOV', 'video/quicktime', 'mov', 'video/quicktime', 'Streaming'],
  ['100% #1? 🎬.final.mkv', 'video/x-matroska', 'mkv', 'video/x-matroska', 'Streaming'],
  ['no extension', 'Audio/MPEG; rate=44100', 'mp3', 'audio/mpeg', 'Streaming'],
  ['converted.heic', 'image/png', 'png', 'image/png', 'Interactive'],
  ['odd', 'video/mp4\r\nSet-Cookie: a=b', 'bin', 'application/octet-stream', 'Streaming'],
])('gives %s a real extension and a clean type', async (name, mime, extension, type, mode) => {
  const { streamServer, pathOf, uriOf } = await setUpServers('android');
  await fs.writeFile(pathOf(name), 'bytes');

  const url = await streamServer.share(uriOf(name), mime);
  const { headers } = await fetch(url);

  expect(url.split('.').at(-1)).toBe(extension);
  expect([headers.get('content-type'), headers.get('transfermode.dlna.org')]).toEqual([type, mode]);
});
