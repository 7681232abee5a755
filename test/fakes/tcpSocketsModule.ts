import { EventEmitter } from 'node:events';
import net from 'node:net';
import { setImmediate } from 'node:timers';
import tls from 'node:tls';
import { createTcpSockets } from '../../src/native/tcp/tcpSockets';

export const phoneSystems = ['android', 'ios'] as const;

const ANDROID_READ_BYTES = 16_384;

/** Like quick-base64, it gives a plain Uint8Array and never a Buffer. */
const base64 = {
  fromByteArray: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64'),
  toByteArray(text) {
    const bytes = Buffer.from(text, 'base64');
    return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  },
};

/**
 * react-native-tcp-socket's native module on Node's sockets. It throws wherever Android would crash, and notes that
 * and each leaked thread in `faults`, since a promise could swallow the throw.
 */
function createFakeTcpModule(os: (typeof phoneSystems)[number]) {
  const android = os === 'android';
  const events = new EventEmitter();
  const clients = new Map<number, net.Socket>();
  const servers = new Map<number, net.Server>();
  const tlsOptions = new Map();
  const paused = new Set<number>();
  const connecting = new Set<number>();
  const faults: string[] = [];
  let acceptedCount = 0;

  // Each event is its own turn, and one that is on its way cannot be called back.
  const send = (name, event) => setImmediate(() => events.emit(name, event));

  function find<Socket>(sockets: Map<number, Socket>, id, call) {
    if (sockets.has(id)) return sockets.get(id);
    if (!android) return void send('error', { id, error: `no client found with id ${id}` });
    faults.push(`${call} on the dead id ${id}`);
    throw new Error(`Android crashed: ${faults.at(-1)}`);
  }

  function adopt(id, socket: net.Socket) {
    clients.set(id, socket);
    socket.on('data', (chunk: Buffer) => {
      const step = android ? ANDROID_READ_BYTES : chunk.length;
      for (let at = 0; at < chunk.length; at += step) {
        send('data', { id, data: chunk.toString('base64', at, at + step) });
      }
    });
    socket.on('end', () => (android ? send('end', { id }) : socket.destroy()));
    // Android swallows read errors, so a reset gives no event there.
    socket.on('error', ({ message }) => (!android || connecting.has(id)) && send('error', { id, error: message }));
    socket.on('close', (hadError) => {
      connecting.delete(id);
      if (!android && clients.delete(id)) send('close', { id, hadError });
    });
  }

  const module = {
    listen(id, { host, port }) {
      const server = net.createServer({ allowHalfOpen: true }, (socket) => {
        const info = { id: -++acceptedCount, connection: { remoteAddress: socket.remoteAddress } };
        send('connection', { id, info });
        adopt(info.id, socket);
      });
      server.on('error', ({ message }) => send('error', { id, error: message }));
      server.listen(port, host, () => {
        servers.set(id, server);
        send('listening', { id, connection: { localPort: (server.address() as net.AddressInfo).port } });
      });
    },

    close(id) {
      find(servers, id, 'close')?.close();
      if (servers.delete(id)) send('close', { id, hadError: false });
    },

    startTLS(id, options) {
      tlsOptions.set(id, options);
    },

    connect(id, host, port, { connectTimeout }) {
      if (android && connecting.size > 0) faults.push('both shared threads are held by handshakes');
      if (!android && !(connectTimeout >= 1000)) faults.push('the timeout rounds down to no time at all');
      connecting.add(id);
      const socket = (tlsOptions.has(id) ? tls : net).connect({ host, port, ...tlsOptions.get(id) }, () => {
        connecting.delete(id);
        send('connect', { id });
      });
      adopt(id, socket);
    },

    setNoDelay(id, noDelay) {
      find(clients, id, 'setNoDelay')?.setNoDelay(noDelay);
    },

    write(id, text, msgId) {
      if (!android && text === '') return;
      const socket = find(clients, id, 'write');
      socket?.write(Buffer.from(text, 'base64'), (error) => {
        if (!error && !socket.destroyed) return send('written', android ? { id, msgId, err: null } : { id, msgId });
        if (!android) return;
        send('written', { id, msgId, err: 'Broken pipe' });
        send('error', { id, error: 'Broken pipe' });
      });
    },

    pause(id) {
      if (find(clients, id, 'pause')?.pause()) paused.add(id);
    },

    resume(id) {
      find(clients, id, 'resume')?.resume();
      paused.delete(id);
    },

    destroy(id) {
      if (!android) return void find(clients, id, 'destroy')?.destroy();
      if (paused.has(id)) faults.push(`the reader thread of ${id} waits for ever`);
      connecting.delete(id);
      clients.get(id)?.destroy();
      if (clients.delete(id)) send('close', { id, hadError: false });
    },
  };

  return { module, events, base64, faults, openSockets: () => clients.size + servers.size };
}

/** The phone's real `listen` and `connectTls`, over the fake. `native.faults` must stay empty. */
export function createPhoneTcp(os: (typeof phoneSystems)[number] = 'android') {
  const native = createFakeTcpModule(os);
  return { ...createTcpSockets(native), native };
}
