import { Buffer } from 'buffer';
import { chunk as inGroupsOf } from 'es-toolkit/array/chunk';
import { HTTPParser } from 'http-parser-js';
import { MAX_HEAD_BYTES, type RequestHead } from './exchange';

type HeadOutcome = { head: RequestHead; rest: Uint8Array } | { errorStatus: 400 | 431 };

const STOP_AFTER_HEAD = 2;

function toHeaders(namesAndValues: string[]): RequestHead['headers'] {
  return Object.fromEntries(inGroupsOf(namesAndValues, 2).map(([name = '', value]) => [name.toLowerCase(), value]));
}

/** Feed it a connection's chunks until it gives an outcome. */
export function createHeadReader(): (chunk: Uint8Array) => HeadOutcome | null {
  const parser = new HTTPParser(HTTPParser.REQUEST);
  let head: RequestHead | undefined;
  let bytesLeft = MAX_HEAD_BYTES;

  parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers }) => {
    head = { method: HTTPParser.methods[method] ?? '', target: url, headers: toHeaders(headers) };
    return STOP_AFTER_HEAD;
  };
  parser.parseHeader = (line, headers) => {
    // Folded lines are obsolete, and a long blank one would take the parser seconds.
    if (/^\s/.test(line)) throw new Error('A header line is folded');
    HTTPParser.prototype.parseHeader(line, headers);
  };

  return (chunk) => {
    const used = parser.execute(Buffer.from(chunk.subarray(0, bytesLeft)));
    if (typeof used !== 'number') return { errorStatus: 400 };
    if (head) return { head, rest: chunk.subarray(used) };
    bytesLeft -= used;
    return bytesLeft > 0 ? null : { errorStatus: 431 };
  };
}
