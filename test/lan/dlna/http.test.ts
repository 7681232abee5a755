import { afterEach, expect, test, vi } from 'vitest';
import { createHttp } from '../../../src/lan/dlna/http';

afterEach(() => vi.unstubAllGlobals());

// React Native's Request and Response have no body stream, so nothing may pass through them.
test('gives the port a plain URL and body, with no cookies and no redirects', async () => {
  const fetch = vi.fn().mockResolvedValue(new Response('\ufeff<é/>', { status: 500 }));
  const unusable = vi.fn();
  vi.stubGlobal('Request', unusable).stubGlobal('Response', unusable);

  const request = { url: 'http://192.0.2.7/a?control=uuid:1+urn:x', method: 'POST', data: '<日本語/>' };
  expect(await createHttp(fetch)(request, new AbortController().signal)).toEqual({ status: 500, text: '<é/>' });
  expect(fetch.mock.calls).toMatchObject([
    [request.url, { method: 'POST', body: request.data, credentials: 'omit', redirect: 'manual' }],
  ]);
  expect(unusable).not.toHaveBeenCalled();
});

test('aborts the request behind an endless reply', async () => {
  const endless = new ReadableStream({ pull: (body) => body.enqueue(new Uint8Array(65_536)) });
  const fetch = vi.fn().mockResolvedValue(new Response(endless));

  const asking = createHttp(fetch)({ url: 'http://192.0.2.7/tv.xml' }, new AbortController().signal);
  await expect(asking).rejects.toMatchObject({ code: 'badReply' });
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
