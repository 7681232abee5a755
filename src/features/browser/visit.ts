import { debounce } from 'es-toolkit/function/debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { detectorScript } from '../../injected/bundled/detector';
import type { Unsubscribe } from '../../ports/events';
import type { Fetch } from '../../ports/fetch';
import type { PageFailure, PageNavigation, PageViewHandle, PageViewProps } from '../../ports/pageView';
import { createPageDetection, isDirectMediaLink, pausePlayersScript, type Findings } from '../detection/pageDetection';
import { isVideoDownload } from './downloads';
import { problemOf, type PageProblem } from './pageProblem';
import { isWebUrl, ruleOnNavigation, ruleOnNewWindow, type Ruling } from './requestRules';

export const START_PAGE = '';

/** Lets redirects pass and the title arrive before a page counts as seen. */
const SEEN_AFTER_MS = 500;

export interface BlockedRequest {
  kind: 'popUp' | 'otherApp';
  url: string;
}

export interface PageState extends PageNavigation {
  progress: number;
  problem: PageProblem | null;
  blocked: BlockedRequest | null;
}

/** What fills the Browser: the start page, a video's own link, or one page view with all the pages seen in it. */
export interface Visit extends Omit<PageViewHandle, 'run'> {
  kind: 'start' | 'link' | 'page';
  store: StoreApi<PageState>;
  findings: StoreApi<Findings>;
  viewProps: PageViewProps;
  addVideoLink(url: string): void;
  /** Until this is undone, videos whose page gives no length are asked for it. History knows a video by its length. */
  wantDurations(): Unsubscribe;
  pausePlayers(): void;
  dismiss(what: 'problem' | 'blocked'): void;
  end(): void;
}

interface Needs {
  fetch: Fetch;
  onSeen(page: PageNavigation): void;
  onVideoLink(): void;
  onOtherDownload(): void;
}

export function beginVisit(initialUrl: string, { fetch, onSeen, onVideoLink, onOtherDownload }: Needs): Visit {
  const kind = initialUrl === START_PAGE ? 'start' : isDirectMediaLink(initialUrl) ? 'link' : 'page';
  const detection = createPageDetection({ fetch });
  const store = createStore<PageState>(() => ({
    url: initialUrl,
    title: '',
    loading: kind === 'page',
    canGoBack: false,
    canGoForward: false,
    progress: 0,
    problem: null,
    blocked: null,
  }));
  const view: { current: PageViewHandle | null } = { current: null };
  let pageOfferedVideo = false;
  let wantingDurations = 0;

  const noteSeen = debounce(() => {
    const page = store.getState();
    if (!page.loading && !page.problem) onSeen(page);
  }, SEEN_AFTER_MS);

  function addVideoLink(url: string) {
    detection.addDirectLink(url);
    onVideoLink();
  }

  function obey(ruling: Ruling, url: string) {
    if (ruling === 'popUp' || ruling === 'otherApp') store.setState({ blocked: { kind: ruling, url } });
    if (ruling !== 'video') return;
    // A redirect may end in a video with no tap on it, but a page must not raise the sheet again and again.
    if (!pageOfferedVideo || detection.wasTapped(url)) addVideoLink(url);
    pageOfferedVideo = true;
    store.setState({ loading: false });
  }

  function onNavigation(navigation: PageNavigation) {
    const { url, loading, canGoBack, canGoForward } = navigation;
    const before = store.getState();
    // After a failed load, a page view may name its own error page or the page before. The failed address stays.
    const isAftermath = before.problem !== null && url !== before.url && !loading;
    if (isAftermath || !isWebUrl(url)) return store.setState({ canGoBack, canGoForward });
    if (loading && url !== before.url) pageOfferedVideo = false;
    detection.navigated(url);
    store.setState({ ...navigation, ...(url !== before.url && { problem: null, blocked: null }) });
    noteSeen();
  }

  function onFailure(failure: PageFailure) {
    const problem = problemOf(failure);
    const where = failure.kind === 'crashed' ? { canGoBack: false, canGoForward: false } : { url: failure.url };
    if (problem) store.setState({ problem, loading: false, ...where });
  }

  async function examineDownload(url: string) {
    store.setState({ loading: false });
    const isVideo = await isVideoDownload(fetch, url);
    if (!view.current) return;
    if (isVideo) obey('video', url);
    else onOtherDownload();
  }

  function steer(move: (handle: PageViewHandle) => void) {
    pageOfferedVideo = false;
    store.setState({ problem: null, blocked: null });
    if (view.current) move(view.current);
  }

  function open(url: string) {
    // A slow site may take seconds to bring the first event.
    store.setState({ loading: true, progress: 0 });
    steer((handle) => handle.open(url));
  }

  if (kind !== 'start') detection.navigated(initialUrl);
  if (kind === 'link') detection.addDirectLink(initialUrl);

  return {
    kind,
    store,
    findings: detection.store,
    addVideoLink,
    open,
    goBack: () => steer((handle) => handle.goBack()),
    goForward: () => steer((handle) => handle.goForward()),
    reload() {
      // After a failed load, the page view would reload the page before it.
      const { problem, url } = store.getState();
      if (problem) open(url);
      else steer((handle) => handle.reload());
    },
    stop() {
      view.current?.stop();
      store.setState({ loading: false });
    },
    wantDurations() {
      detection.readDurations(++wantingDurations > 0);
      return () => detection.readDurations(--wantingDurations > 0);
    },
    pausePlayers: () => view.current?.run(pausePlayersScript),
    dismiss: (what) => store.setState({ [what]: null }),
    end() {
      noteSeen.flush();
      detection.dispose();
    },
    viewProps: {
      ref: view,
      initialUrl,
      script: detectorScript,
      onMessage: detection.receive,
      onNavigation,
      onFailure,
      onDownload: (url) => void examineDownload(url),
      onProgress: (progress) => store.setState({ progress }),
      shouldLoad(request) {
        const ruling = ruleOnNavigation(request);
        obey(ruling, request.url);
        return ruling === 'load';
      },
      onOpenWindow(url) {
        const ruling = ruleOnNewWindow(url, detection.wasTapped(url));
        if (ruling === 'load') view.current?.open(url);
        else obey(ruling, url);
      },
    },
  };
}
