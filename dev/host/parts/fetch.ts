import type { HostContext, HostPart } from '../part';
import { createRadio } from '../radio';

export function fetchPart(context: HostContext) {
  return {
    forApp(signal) {
      const { fetch } = createRadio(context, signal);
      return {
        /** The body is read only as the app asks for it. */
        prepare(url: string, init: Pick<RequestInit, 'method' | 'headers' | 'body' | 'redirect'>) {
          const request = new AbortController();
          let body: ReadableStreamDefaultReader<Uint8Array> | undefined;
          return {
            async send() {
              const response = await fetch(url, { ...init, signal: request.signal });
              const { status, statusText, redirected } = response;
              body = response.body?.getReader();
              const head = { status, statusText, headers: [...response.headers] };
              return { head, url: response.url, redirected, hasBody: body !== undefined };
            },
            read: async () => (await body?.read())?.value ?? null,
            abort: () => request.abort(),
          };
        },
      };
    },
  } satisfies HostPart;
}
