import type { Sockets, TcpConnection } from '../../ports/sockets';
import { bodyLengthOf, HEAD_TIMEOUT_MS, type ListenHttp, type RequestHead, type Route } from './exchange';
import { createHeadReader } from './headReader';
import { receiveBody } from './incomingBody';
import { writeResponse } from './writeResponse';

/** Each connection costs a thread on Android. */
const MAX_IDLE_CONNECTIONS = 32;
const LINGER_MS = 2_000;

/** Connections that no route is serving. Each has a deadline, and the oldest gives way when there are too many. */
function createIdlePool() {
  const deadlines = new Map<TcpConnection, ReturnType<typeof setTimeout>>();

  function remove(connection: TcpConnection) {
    clearTimeout(deadlines.get(connection));
    deadlines.delete(connection);
  }

  function drop(connection: TcpConnection) {
    remove(connection);
    connection.destroy();
  }

  function add(connection: TcpConnection, forMs: number) {
    const [oldest] = deadlines.keys();
    if (oldest && deadlines.size >= MAX_IDLE_CONNECTIONS) drop(oldest);
    deadlines.set(connection, setTimeout(drop, forMs, connection));
    connection.on('close', () => remove(connection));
  }

  return { add, remove };
}

/** HTTP/1.1 over plain sockets, as the phone has them. */
export function createSocketHttpListener(
  sockets: Pick<Sockets, 'listen'>,
  headTimeoutMs = HEAD_TIMEOUT_MS,
): ListenHttp {
  const idle = createIdlePool();

  /** Closing on a client that is still sending resets the connection, which can wipe out our answer. */
  const linger = (connection: TcpConnection) => idle.add(connection, LINGER_MS);

  async function serve(connection: TcpConnection, head: RequestHead, firstBytes: Uint8Array, route: Route) {
    const body = receiveBody(connection, bodyLengthOf(head) ?? 0, firstBytes);
    await route({
      ...head,
      body: body.chunks,
      respond: (status, headers, chunks) =>
        writeResponse(connection, status, headers, head.method === 'HEAD' ? [] : chunks),
      hangUp: connection.destroy,
    });
    body.discard();
    if (body.hasArrived() && !head.headers['transfer-encoding']) connection.end();
    else linger(connection);
  }

  async function refuse(connection: TcpConnection, status: number) {
    await writeResponse(connection, status, { 'Content-Length': 0 });
    connection.end();
  }

  return (at, route) =>
    sockets.listen(at, (connection) => {
      const readHead = createHeadReader();
      idle.add(connection, headTimeoutMs);
      const stopReading = connection.on('data', (chunk) => {
        const outcome = readHead(chunk);
        if (!outcome) return;
        stopReading();
        idle.remove(connection);
        const answering =
          'head' in outcome
            ? serve(connection, outcome.head, outcome.rest, route)
            : refuse(connection, outcome.errorStatus);
        answering.catch(() => connection.destroy());
      });
    });
}
