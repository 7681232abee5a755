import { once } from 'es-toolkit/function/once';
import type { Endpoint, TcpConnection, TcpListener } from '../../ports/sockets';
import { adoptConnection } from './connection';
import type { EventRoutes } from './eventRoutes';
import type { NativeTcp } from './nativeTcp';

export function listen(
  native: NativeTcp,
  routes: EventRoutes,
  id: number,
  at: Endpoint,
  onConnection: (connection: TcpConnection) => void,
): Promise<TcpListener> {
  const accepted = new Set<TcpConnection>();

  // Android crashes when a server is closed twice, and neither system closes what it accepted.
  const close = once(async () => {
    accepted.forEach((connection) => connection.destroy());
    await new Promise((resolve) => {
      routes.set(id, { close: resolve, error: resolve });
      native.module.close(id);
    });
    routes.delete(id);
  });

  function serve() {
    routes.set(id, {
      connection({ info }) {
        const connection = adoptConnection(native, routes, info.id, info.connection.remoteAddress);
        accepted.add(connection);
        connection.on('close', () => accepted.delete(connection));
        onConnection(connection);
      },
    });
  }

  return new Promise((resolve, reject) => {
    routes.set(id, {
      listening({ connection }) {
        serve();
        resolve({ port: connection.localPort, close });
      },
      error({ error }) {
        routes.delete(id);
        reject(new Error(`Cannot listen on ${at.address}:${at.port}: ${error}`));
      },
    });
    native.module.listen(id, { host: at.address, port: at.port });
  });
}
