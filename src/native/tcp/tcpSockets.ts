import pLimit from 'p-limit';
import type { Endpoint, Sockets, TcpConnection } from '../../ports/sockets';
import { adoptConnection } from './connection';
import { routeEvents } from './eventRoutes';
import { listen } from './listener';
import type { NativeTcp } from './nativeTcp';

/** Bypasses the library's own sockets, which convert base64 in JavaScript and make calls that crash Android. */
export function createTcpSockets(native: NativeTcp): Pick<Sockets, 'connectTls' | 'listen'> {
  const { module } = native;
  const routes = routeEvents(native);
  // Android connects, listens and closes on two threads. One must stay free to abort a stuck handshake.
  const oneAtATime = pLimit(1);
  let nextId = 0;

  function connectTls(to: Endpoint, deadline: number) {
    return new Promise<TcpConnection>((resolve, reject) => {
      const id = nextId++;
      const timeLeftMs = Math.max(deadline - Date.now(), 1);
      const timer = setTimeout(() => fail('timed out'), timeLeftMs);

      function fail(reason: string | null) {
        clearTimeout(timer);
        routes.delete(id);
        module.destroy(id);
        reject(new Error(`Cannot connect to ${to.address}:${to.port}: ${reason}`));
      }

      routes.set(id, {
        connect() {
          clearTimeout(timer);
          resolve(adoptConnection(native, routes, id, to.address));
        },
        error: ({ error }) => fail(error),
        close: () => fail('closed during the handshake'),
      });
      module.startTLS(id, { rejectUnauthorized: false });
      // iOS rounds down to whole seconds.
      module.connect(id, to.address, to.port, { connectTimeout: Math.ceil(timeLeftMs / 1000) * 1000 });
    });
  }

  return {
    connectTls: (to, timeoutMs) => oneAtATime(connectTls, to, Date.now() + timeoutMs),
    listen: (at, onConnection) => listen(native, routes, nextId++, at, onConnection),
  };
}
