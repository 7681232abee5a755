import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';
import tls from 'node:tls';
import { generate } from 'selfsigned';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createPhoneTcp, phoneSystems } from '../../fakes/tcpSocketsModule';

const address = '127.0.0.1';
const MB = 1024 * 1024;
const eventually = (read) => expect.poll(read, { timeout: 10_000, interval: 10 });
const certificate = await generate([{ name: 'commonName', value: 'tv' }], { keyType: 'ec', algorithm: 'sha256' });

async function start(server) {
  await once(server.listen(0, address), 'listening');
  onTestFinished(() => void server.close());
  return { address, port: server.address().port };
}

const startEcho = () =>
  start(tls.createServer({ key: certificate.private, cert: certificate.cert }, (peer) => quiet(peer).pipe(peer)));

const quiet = (socket) => socket.on('error', () => {});

function record(connection) {
  const chunks = [];
  const onClose = vi.fn();
  connection.on('data', (chunk) => chunks.push(chunk));
  connection.on('close', onClose);
  return { onClose, received: () => Buffer.concat(chunks), closed: () => eventually(() => onClose).toBeCalled() };
}

describe.each(phoneSystems)('TCP on %s', (os) => {
  let sockets;
  let listeners;

  beforeEach(() => {
    sockets = createPhoneTcp(os);
    listeners = [];
  });

  afterEach(async () => {
    await Promise.all(listeners.map((listener) => listener.close()));
    await eventually(sockets.native.openSockets).toBe(0);
    expect(sockets.native.faults).toEqual([]);
  });

  async function listen(port = 0, onConnection = () => {}) {
    const listener = await sockets.listen({ address, port }, onConnection);
    listeners.push(listener);
    return listener;
  }

  async function connectedPair() {
    let accepted;
    const listener = await listen(0, (connection) => (accepted = { connection, ...record(connection) }));
    const peer = quiet(net.connect(listener.port, address));
    await eventually(() => accepted).toBeDefined();
    return { listener, peer, ...accepted };
  }

  test('takes a long upload whole, holding the reader back as it goes', async () => {
    const pause = vi.spyOn(sockets.native.module, 'pause');
    const { connection, peer, received, closed } = await connectedPair();
    const upload = randomBytes(24 * MB);
    peer.end(upload);
    await closed();
    expect(received().equals(upload)).toBe(true);
    expect(pause).toBeCalled();
    expect(connection.remoteAddress).toBe(address);
  });

  test('stays paused for its caller after the backlog has cleared', async () => {
    const { module } = sockets.native;
    const [pause, resume] = [vi.spyOn(module, 'pause'), vi.spyOn(module, 'resume')];
    const { connection, peer, received, closed } = await connectedPair();
    const stopPausing = connection.on('data', () => pause.mock.calls.length > 0 && connection.pause());
    peer.end(Buffer.alloc(32 * MB));
    await eventually(() => pause).toBeCalled();
    await new Promise((resolve) => setTimeout(resolve, 0));
    expect(resume).not.toBeCalled();

    stopPausing();
    connection.resume();
    await closed();
    expect(received().length).toBe(32 * MB);
  });

  test('ends only after the last write has gone out', async () => {
    const { connection, peer } = await connectedPair();
    const film = randomBytes(16 * MB);
    const writes = [connection.write(film.subarray(0, 5)), connection.write(film.subarray(5))];
    connection.end();
    await expect(connection.write(film)).rejects.toThrow('closed');
    expect((await buffer(peer)).equals(film)).toBe(true);
    await Promise.all(writes);
  });

  test('settles an empty write', async () => {
    const { connection } = await connectedPair();
    await expect(connection.write(new Uint8Array())).resolves.toBeUndefined();
  });

  test('rejects a waiting write when a TV drops the connection to seek', async () => {
    const { connection, peer, closed } = await connectedPair();
    const write = connection.write(new Uint8Array(32 * MB));
    peer.resetAndDestroy();
    await expect(write).rejects.toThrow('closed');
    await closed();
  });

  test.each([
    ['the peer hangs up', ({ peer }) => peer.end()],
    ['it is ended', ({ connection }) => connection.end()],
    ['it is destroyed while paused', ({ connection }) => [connection.pause(), connection.destroy()]],
    ['its listener closes', ({ listener }) => listener.close()],
  ])('closes once, and is safe to use, after %s', async (_, finish) => {
    const pair = await connectedPair();
    finish(pair);
    await pair.closed();
    await expect(pair.connection.write(Uint8Array.of(1))).rejects.toThrow('closed');
    for (const call of ['pause', 'resume', 'end', 'destroy']) pair.connection[call]();
    await pair.listener.close();
    expect(pair.onClose).toBeCalledTimes(1);
  });

  test('refuses a port that is taken, and has it again once it is closed', async () => {
    const first = await listen();
    await expect(listen(first.port)).rejects.toThrow(`Cannot listen on ${address}:${first.port}`);
    await Promise.all([first.close(), first.close()]);
    expect((await listen(first.port)).port).toBe(first.port);
  });

  test('drops a connection that arrives while its listener closes', async () => {
    const onConnection = vi.fn();
    const listener = await listen(0, onConnection);
    sockets.native.events.prependListener('connection', () => listener.close());
    await once(net.connect(listener.port, address).resume(), 'close');
    expect(onConnection).not.toBeCalled();
  });

  test('talks to a receiver that signs its own certificate', async () => {
    const connection = await sockets.connectTls(await startEcho(), 10_000);
    const { received } = record(connection);
    await connection.write(Buffer.from('ping'));
    await eventually(() => received().toString()).toBe('ping');
    connection.destroy();
  });

  test('rejects when nothing listens', async () => {
    const listener = await listen();
    await listener.close();
    await expect(sockets.connectTls({ address, port: listener.port }, 10_000)).rejects.toThrow('ECONNREFUSED');
  });

  test('gives up on a stuck handshake, then makes the attempt that waited for it', async () => {
    const [mute, echo] = [await start(net.createServer((peer) => quiet(peer).resume())), await startEcho()];
    const [stuck, next] = [sockets.connectTls(mute, 100), sockets.connectTls(echo, 10_000)];
    await expect(stuck).rejects.toThrow('timed out');
    (await next).destroy();
  });
});

test('the fake crashes where Android does', async () => {
  const { module, faults } = createPhoneTcp('android').native;
  for (const call of ['write', 'pause', 'resume', 'setNoDelay', 'close']) {
    expect(() => module[call](7, 'AA==', 0)).toThrow('Android crashed');
  }
  expect(faults).toHaveLength(5);
});
