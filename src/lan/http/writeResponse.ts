import { noop } from 'es-toolkit/function/noop';
import type { TcpConnection } from '../../ports/sockets';
import type { Chunks, ResponseHeaders } from './exchange';

/** The phrase is optional, but some TVs match these whole. */
const PHRASES: Record<number, string> = {
  200: 'OK',
  206: 'Partial Content',
  404: 'Not Found',
  416: 'Range Not Satisfiable',
};

/** Keeps two writes under way, so that the network stays busy while the next chunk is read. */
export async function writeResponse(
  connection: TcpConnection,
  status: number,
  headers: ResponseHeaders,
  chunks: Chunks = [],
) {
  function startWriting(bytes: Uint8Array) {
    const writing = connection.write(bytes);
    // It may fail before its turn to be awaited.
    writing.catch(noop);
    return writing;
  }

  const fields = Object.entries({ ...headers, Date: new Date().toUTCString(), Connection: 'close' });
  const lines = [`HTTP/1.1 ${status} ${PHRASES[status] ?? ''}`, ...fields.map((field) => field.join(': '))];
  let previous = startWriting(new TextEncoder().encode(`${lines.join('\r\n')}\r\n\r\n`));
  for await (const chunk of chunks) {
    const latest = startWriting(chunk);
    await previous;
    previous = latest;
  }
  await previous;
}
