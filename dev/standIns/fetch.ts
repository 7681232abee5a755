import type { Fetch } from '../../src/ports/fetch';
import type { Connection } from './connection';

/** The host makes the request, so that neither CORS nor the browser's cookies play a part. */
export function createFetch({ host }: Connection): Fetch {
  return async (url, { method, headers, body, redirect, signal } = {}) => {
    const request = await host.fetch.prepare(url, {
      method,
      redirect,
      headers: [...new Headers(headers)],
      body: body ? new Uint8Array(await new Response(body).arrayBuffer()) : undefined,
    });
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => void request.abort());

    const answer = await request.send();
    const chunks: UnderlyingDefaultSource<Uint8Array> = {
      async pull(controller) {
        const chunk = await request.read();
        if (chunk) controller.enqueue(chunk);
        else controller.close();
      },
      cancel: () => request.abort(),
    };
    const response = new Response(answer.hasBody ? new ReadableStream(chunks) : null, answer.head);
    return Object.defineProperties(response, { url: { value: answer.url }, redirected: { value: answer.redirected } });
  };
}
