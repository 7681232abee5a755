import { noop } from 'es-toolkit/function/noop';
import type { TcpConnection } from '../../ports/sockets';

const MAX_BACKLOG_BYTES = 2 * 1024 * 1024;

/** The next `length` bytes of a connection, which is paused while too many of them wait to be read. */
export function receiveBody(connection: TcpConnection, length: number, firstBytes: Uint8Array) {
  let backlog: Uint8Array[] = [];
  let backlogBytes = 0;
  let bytesToCome = length;
  let isClosed = false;
  let wake = noop;

  function take(chunk: Uint8Array) {
    const wanted = chunk.length > bytesToCome ? chunk.subarray(0, bytesToCome) : chunk;
    if (wanted.length === 0) return;
    backlog.push(wanted);
    backlogBytes += wanted.length;
    bytesToCome -= wanted.length;
    if (backlogBytes > MAX_BACKLOG_BYTES) connection.pause();
    wake();
  }

  function drain() {
    const drained = backlog;
    if (backlogBytes > MAX_BACKLOG_BYTES) connection.resume();
    backlog = [];
    backlogBytes = 0;
    return drained;
  }

  async function* chunks() {
    while (backlogBytes > 0 || bytesToCome > 0) {
      if (backlogBytes > 0) for (const chunk of drain()) yield chunk;
      else if (isClosed) throw new Error('The connection closed before the body ended');
      else await new Promise<void>((resolve) => (wake = resolve));
    }
  }

  const stopTaking = connection.on('data', take);
  connection.on('close', () => {
    isClosed = true;
    wake();
  });
  take(firstBytes);

  return {
    chunks: chunks(),
    hasArrived: () => bytesToCome === 0 || isClosed,
    discard() {
      stopTaking();
      drain();
    },
  };
}
