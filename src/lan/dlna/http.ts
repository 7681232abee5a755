import axios, { type AxiosRequestConfig } from 'axios';
import type { Fetch } from '../../ports/fetch';
import { CastError } from '../../shared/castError';
import { readBounded } from '../../shared/readBounded';

/** The longest real replies, lists of formats, are about a tenth of this. */
const MAX_REPLY_BYTES = 256 * 1024;

export interface Reply {
  status: number;
  text: string;
}

export type Http = (request: AxiosRequestConfig<string>, signal: AbortSignal) => Promise<Reply>;

async function readText(response: Response): Promise<string> {
  const bytes = await readBounded(response, MAX_REPLY_BYTES + 1);
  if (bytes.length > MAX_REPLY_BYTES) throw new CastError('badReply', `The reply is over ${MAX_REPLY_BYTES} bytes`);
  return new TextDecoder().decode(bytes);
}

export function createHttp(fetch: Fetch): Http {
  // React Native's Response has no body stream, so there axios would buffer a whole reply before it checked
  // `maxContentLength`. With no Request class axios passes a plain URL, as the port wants, but no `credentials`.
  const env = {
    Request: null,
    Response: null,
    async fetch(url: string, init: RequestInit) {
      // On iOS a download goes on after its reader is cancelled, until its request is aborted.
      const download = new AbortController();
      const hangUp = () => download.abort();
      init.signal?.addEventListener('abort', hangUp);
      if (init.signal?.aborted) hangUp();
      const response = await fetch(url, { ...init, signal: download.signal, credentials: 'omit' });
      return { status: response.status, headers: response.headers, text: () => readText(response).finally(hangUp) };
    },
  };
  const client = axios.create({
    adapter: 'fetch',
    // axios documents `null` for these classes, but its types leave it out.
    env: env as unknown as AxiosRequestConfig['env'],
    // TVs close idle connections without a word, and the next request on one is lost.
    headers: { Accept: '*/*', Connection: 'close', 'User-Agent': 'Sofabeam/1.0 UPnP/1.0 DLNADOC/1.50' },
    responseType: 'text',
    maxRedirects: 0,
    validateStatus: null,
  });

  return async (request, signal) => {
    try {
      const { status, data } = await client.request<string>({ ...request, signal });
      return { status, text: data };
    } catch (error) {
      if (error instanceof Error && error.cause instanceof CastError) throw error.cause;
      throw new CastError(signal.aborted ? 'timeout' : 'unreachable', String(error));
    }
  };
}
