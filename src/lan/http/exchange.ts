import type { Endpoint, TcpListener } from '../../ports/sockets';

export const MAX_HEAD_BYTES = 16 * 1024;
export const HEAD_TIMEOUT_MS = 10_000;

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
export type ResponseHeaders = Record<string, string | number>;

export interface RequestHead {
  method: string;
  /** The path with its query. */
  target: string;
  /** With lower-case names. */
  headers: Record<string, string | undefined>;
}

/** One request and the means to answer it. Each has a connection of its own, which closes after the answer. */
export interface Exchange extends RequestHead {
  /** Throws if the connection ends early. The sender is held back while nobody reads. */
  body: AsyncIterable<Uint8Array>;
  /** Pulls chunks only as fast as the client reads, and none for HEAD. Rejects if the client leaves. */
  respond(status: number, headers: ResponseHeaders, chunks?: Chunks): Promise<void>;
  hangUp(): void;
}

/** When it rejects, the connection is dropped. */
export type Route = (exchange: Exchange) => Promise<void>;

/** Port 0 takes a free one. Rejects when the port is taken. */
export type ListenHttp = (at: Endpoint, route: Route) => Promise<TcpListener>;

export const pathOf = ({ target }: RequestHead) => target.replace(/^http:\/\/[^/]*|\?.*/g, '');

/** Null when the sender does not say. */
export const bodyLengthOf = ({ headers }: RequestHead) =>
  /^\d+$/.test(headers['content-length'] ?? '') && !headers['transfer-encoding']
    ? Number(headers['content-length'])
    : null;

export function respondWithText(exchange: Exchange, status: number, headers: ResponseHeaders = {}, text = '') {
  const bytes = new TextEncoder().encode(text);
  return exchange.respond(status, { ...headers, 'Content-Length': bytes.length }, [bytes]);
}
