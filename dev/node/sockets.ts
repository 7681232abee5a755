import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { noop, once as onlyOnce } from 'es-toolkit';
import type { Endpoint, Sockets, TcpConnection } from '../../src/ports/sockets';
import { createEmitter } from '../../src/shared/emitter';

function toConnection(socket: net.Socket): TcpConnection {
  const events = createEmitter<{ data: [chunk: Uint8Array]; close: [] }>();
  socket.setNoDelay();
  socket.on('data', (chunk) => events.emit('data', chunk));
  // Every error is followed by `close`, which is all that the port reports.
  socket.on('error', noop);
  socket.once('close', () => events.emit('close'));

  return {
    on: events.on,
    remoteAddress: socket.remoteAddress ?? '',
    write: (data) =>
      new Promise((resolve, reject) => {
        socket.write(data, (error) => {
          if (error || socket.destroyed) reject(error ?? new Error('The connection closed'));
          else resolve();
        });
      }),
    pause: () => void socket.pause(),
    resume: () => void socket.resume(),
    end: () => socket.destroySoon(),
    destroy: () => void socket.destroy(),
  };
}

/** `bindAddress` stands for the phone's Wi-Fi address: searches leave through its interface and no other. */
export function createNodeSockets(bindAddress: string): Sockets {
  return {
    async openUdp() {
      const events = createEmitter<{ message: [data: Uint8Array, from: Endpoint] }>();
      const socket = dgram.createSocket('udp4', (data, { address, port }) =>
        events.emit('message', data, { address, port }),
      );
      const close = onlyOnce(() => void socket.close());
      try {
        await once(socket.bind(0, bindAddress), 'listening');
        socket.on('error', noop).setMulticastInterface(bindAddress);
      } catch (error) {
        close();
        throw error;
      }
      return {
        on: events.on,
        send: (data, to) =>
          new Promise((resolve, reject) => {
            socket.send(data, to.port, to.address, (error) => (error ? reject(error) : resolve()));
          }),
        close,
      };
    },

    async connectTls({ address, port }, timeoutMs) {
      const socket = tls.connect({ host: address, port, rejectUnauthorized: false });
      try {
        await once(socket, 'secureConnect', { signal: AbortSignal.timeout(timeoutMs) });
      } catch (error) {
        socket.on('error', noop).destroy();
        throw error;
      }
      return toConnection(socket);
    },

    async listen({ address, port }, onConnection) {
      const accepted = new Set<net.Socket>();
      const server = net.createServer((socket) => {
        accepted.add(socket);
        socket.once('close', () => accepted.delete(socket));
        onConnection(toConnection(socket));
      });
      await once(server.listen(port, address), 'listening');
      return {
        port: (server.address() as net.AddressInfo).port,
        close: () =>
          new Promise((resolve) => {
            server.close(() => resolve());
            accepted.forEach((socket) => socket.destroy());
          }),
      };
    },
  };
}
