import { noop, retry } from 'es-toolkit';
import type { CDPSession, Page, Request } from 'playwright-core';
import type { TabListener } from './tab';

/** Puts each request for a document, redirects included, to `shouldLoad`. */
export async function guardNavigation(cdp: CDPSession, topFrameId: string, listener: TabListener) {
  async function decide(requestId: string, url: string, isTopFrame: boolean) {
    if (await listener.shouldLoad({ url, isTopFrame })) await cdp.send('Fetch.continueRequest', { requestId });
    else await cdp.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' });
  }
  cdp.on('Fetch.requestPaused', ({ requestId, request, frameId }) => {
    decide(requestId, request.url + (request.urlFragment ?? ''), frameId === topFrameId).catch(noop);
  });
  await cdp.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }] });
}

function failureKind(errorText: string) {
  if (errorText.includes('INTERNET_DISCONNECTED')) return 'offline';
  return /CERT|SSL/.test(errorText) ? 'insecure' : 'unreachable';
}

export function reportFailures(page: Page, { onFailure }: TabListener) {
  const isTopDocument = (request: Request) => request.isNavigationRequest() && request.frame() === page.mainFrame();
  page.on('crash', () => onFailure({ kind: 'crashed' }));
  page.on('requestfailed', (request) => {
    const errorText = request.failure()?.errorText ?? '';
    if (!isTopDocument(request) || /ABORTED|RESPONSE_CODE_FAILURE/.test(errorText)) return;
    onFailure({ kind: failureKind(errorText), url: request.url() });
  });
  page.on('response', (response) => {
    const status = response.status();
    if (status >= 400 && isTopDocument(response.request())) onFailure({ kind: 'status', url: response.url(), status });
  });
}

/** A tab answers nothing for an instant while one document replaces another. */
const whileSwapping = { retries: 20, delay: 10 };

export function followNavigation(cdp: CDPSession, topFrameId: string, listener: TabListener) {
  let isLoading = false;
  let told = Promise.resolve();

  /** The entry this many steps from the current one. The blank page that a tab starts on does not count. */
  async function readHistory() {
    const { entries, currentIndex } = await retry(() => cdp.send('Page.getNavigationHistory'), whileSwapping);
    return (steps: number) => {
      const entry = entries[currentIndex + steps];
      return entry?.url === 'about:blank' ? undefined : entry;
    };
  }

  /** Reading the history takes a moment, and a page's messages must not overtake the news that it has opened. */
  function inTurn(tell: () => void | Promise<void>) {
    told = told.then(tell).catch(noop);
  }

  function report() {
    const loading = isLoading;
    inTurn(async () => {
      const entryAt = await readHistory();
      const current = entryAt(0);
      if (!current) return;
      const { url, title } = current;
      listener.onNavigation({ url, title, loading, canGoBack: !!entryAt(-1), canGoForward: !!entryAt(1) });
    });
  }

  function advance(frameId: string, progress: number) {
    if (frameId !== topFrameId) return;
    isLoading = progress < 1;
    listener.onProgress(progress);
    report();
  }

  cdp.on('Page.frameStartedLoading', ({ frameId }) => frameId === topFrameId && listener.onProgress(0.1));
  cdp.on('Page.frameNavigated', ({ frame }) => frame.unreachableUrl ?? advance(frame.id, 0.5));
  cdp.on('Page.frameStoppedLoading', ({ frameId }) => advance(frameId, 1));
  cdp.on('Page.navigatedWithinDocument', ({ frameId }) => frameId === topFrameId && report());

  return {
    inTurn,
    report,
    async go(steps: number) {
      const entry = (await readHistory())(steps);
      if (entry) await cdp.send('Page.navigateToHistoryEntry', { entryId: entry.id });
    },
  };
}
