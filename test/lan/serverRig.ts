import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, vi } from 'vitest';
import { createNodeFileAccess } from '../../dev/node/fileAccess';
import { createNodeHttpListener } from '../../dev/node/httpListener';
import { createSocketHttpListener } from '../../src/lan/http/socketListener';
import { createServers } from '../../src/lan/servers';
import { createPhoneTcp, phoneSystems } from '../fakes/tcpSocketsModule';

export const listeners = ['node', ...phoneSystems];

export const eventually = (check) => vi.waitFor(check, { timeout: 10_000, interval: 5 });

/** Both servers on loopback over a temporary folder. The test fails if it ends with a file or socket left open. */
export async function setUpServers(listener, { headTimeoutMs, stallMs } = {}) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'sofabeam-servers-'));
  const phone = listener === 'node' ? null : createPhoneTcp(listener);
  const disk = createNodeFileAccess();
  const world = { address: '127.0.0.1', openFiles: 0, bytesRead: 0, beforeAppend: async () => {} };

  async function tracked(opening) {
    const file = await opening;
    world.openFiles++;
    return {
      sizeBytes: file.sizeBytes,
      read: (offset, length) => file.read(offset, length).finally(() => (world.bytesRead += length)),
      append: (bytes) => world.beforeAppend().then(() => file.append(bytes)),
      close: () => file.close().finally(() => world.openFiles--),
    };
  }

  const servers = createServers({
    listenHttp: phone ? createSocketHttpListener(phone, headTimeoutMs) : createNodeHttpListener(headTimeoutMs),
    fileAccess: {
      openForReading: (uri) => tracked(disk.openForReading(uri)),
      openForWriting: (uri) => tracked(disk.openForWriting(uri)),
    },
    wifiAddress: async () => world.address,
    randomBytes,
    stallMs,
  });

  onTestFinished(async () => {
    await Promise.all([servers.streamServer.stop(), servers.transferServer.stop()]);
    await fs.rm(folder, { recursive: true });
    await eventually(() => expect([world.openFiles, phone?.native.openSockets() ?? 0]).toEqual([0, 0]));
    expect(phone?.native.faults ?? []).toEqual([]);
  });

  const pathOf = (name) => path.join(folder, name);
  return { ...servers, world, folder, pathOf, uriOf: (name) => pathToFileURL(pathOf(name)).href };
}

/** A client that sends exactly the bytes it is given. `closed` resolves with all that it received. */
export async function connectRaw(url) {
  const { hostname, port } = new URL(url);
  const socket = net.connect({ host: hostname, port: Number(port), noDelay: true });
  await once(socket, 'connect');
  onTestFinished(() => void socket.destroy());
  let received = '';
  socket.on('data', (chunk) => (received += chunk.toString('latin1'))).on('error', () => {});
  return {
    socket,
    received: () => received,
    closed: new Promise((resolve) => socket.on('close', () => resolve(received))),
  };
}

export async function occupyPort(port = 0) {
  const server = net.createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}
