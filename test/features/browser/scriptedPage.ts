import { vi } from 'vitest';

let documents = 0;

/** Plays the part of the page view that the Browser has mounted, and of the detector inside it. */
export function mountPage(browser) {
  const { viewProps, store, findings } = browser.store.getState().visit;
  const handle = Object.fromEntries(
    ['open', 'goBack', 'goForward', 'reload', 'stop', 'run'].map((name) => [name, vi.fn()]),
  );
  let navigation = { url: viewProps.initialUrl, title: '', loading: true, canGoBack: false, canGoForward: false };
  let frame = `frame${++documents}`;
  viewProps.ref.current = handle;
  viewProps.onNavigation(navigation);

  return {
    ...viewProps,
    handle,
    now: store.getState,
    videos: () => findings.getState().videos,
    navigate(changes = {}) {
      if (changes.url) frame = `frame${++documents}`;
      navigation = { ...navigation, loading: false, ...changes };
      viewProps.onNavigation(navigation);
    },
    /** Each is a video element: `{ url, durationSec }`, either of which it may lack. */
    async show(...elements) {
      const players = elements.map(({ url, ...details }) => ({
        sources: url ? [{ url }] : [],
        current: url,
        labels: [],
        markers: 'video',
        attributes: [],
        since: 0,
        width: 390,
        controls: true,
        ...details,
      }));
      const view = { title: 'valley', meta: [], players, tags: [], embeds: [], requests: [], texts: [] };
      const report = { kind: 'report', frame, isTop: true, address: navigation.url, startedAt: documents, width: 390 };
      viewProps.onMessage(JSON.stringify({ sofabeam: frame, ...report, ...view, closedFrames: [] }));
      await vi.advanceTimersByTimeAsync(200);
    },
  };
}
