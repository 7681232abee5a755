import { vi } from 'vitest';
import { createPageDetection } from '../../../src/features/detection/pageDetection';

export const PAGE = 'https://films.example/watch';
export const CDN = 'https://cdn.example';
let topics = 0;

export const wire = (message) => JSON.stringify({ sofabeam: message.frame ?? `${++topics}`, ...message });

export const report = (view = {}) => ({
  kind: 'report',
  frame: 'top',
  isTop: true,
  address: PAGE,
  base: PAGE,
  startedAt: 100,
  width: 390,
  closedFrames: [],
  meta: [],
  players: [],
  tags: [],
  embeds: [],
  requests: [],
  texts: [],
  ...view,
});

export const player = (urls, state = {}) => ({
  sources: urls.map((url) => ({ url })),
  labels: [],
  markers: '<video>',
  attributes: [],
  since: 100,
  width: 390,
  controls: true,
  ...state,
});

export const mediaPlaylist = (seconds, end = '#EXT-X-ENDLIST') =>
  ['#EXTM3U', '#EXT-X-TARGETDURATION:10', ...seconds.map((one, n) => `#EXTINF:${one},\n${n}.ts`), end].join('\n');

/** Detection on an open page, over a network that has only `replies`. Needs fake timers. */
export function openPage(replies = {}, pageUrl = PAGE) {
  const fetch = vi.fn(async (url, init) => {
    const reply = replies[url] ?? (() => new Response(null, { status: 403 }));
    return typeof reply === 'string' ? new Response(reply) : reply(init);
  });
  const detection = createPageDetection({ fetch });
  detection.navigated(pageUrl);
  return {
    detection,
    fetched: () => fetch.mock.calls.map(([url]) => url),
    async after(...messages) {
      messages.forEach((message) => detection.receive(typeof message === 'string' ? message : wire(message)));
      await vi.runAllTimersAsync();
      return detection.store.getState();
    },
  };
}
