import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Emits } from '../../ports/events';
import type { Platform } from '../../ports/platform';
import { createEmitter } from '../../shared/emitter';
import { isDirectMediaLink } from '../detection/pageDetection';
import type { WebVideo } from '../detection/webVideo';
import type { Notices } from '../notices/notices';
import type { RecentSites } from './recentSites';
import { beginVisit, START_PAGE, type BlockedRequest, type Visit } from './visit';

export interface BrowserState {
  visit: Visit;
  /** Changes with the visit, which needs a page view of its own. */
  visitKey: number;
  /** Where other visits ended. Back and forward go on to these once the page view's own list runs out. */
  behind: string[];
  ahead: string[];
  /** What is in the address bar while the viewer types in it. */
  draft: string | null;
  isSheetOpen: boolean;
}

interface BrowserEvents {
  /** The viewer asked for another address, or left the visit. */
  movedOn: [];
}

export interface Browser extends Emits<BrowserEvents> {
  store: StoreApi<BrowserState>;
  recentSites: RecentSites;
  open(url: string): void;
  /** Opens the page unless it is showing already. */
  show(url: string): void;
  /** In a new page view, so that nothing found earlier is taken for this page's. */
  openAfresh(url: string): Visit;
  showStartPage(): void;
  /** Leaves the sheet, the address bar or the page. False when there is nothing to go back to. */
  goBack(): boolean;
  goForward(): void;
  reload(): void;
  allow(request: BlockedRequest): void;
  setDraft(draft: string | null): void;
  setSheetOpen(isOpen: boolean): void;
  /** The TV has taken over this video, so its page falls silent. */
  handOver(video: WebVideo): void;
  /** Forgets recent sites and earlier visits. The open page stays. */
  forgetPast(): Promise<void>;
}

type Needs = Pick<Platform, 'fetch' | 'system'> & { notices: Notices; recentSites: RecentSites };

export function createBrowser({ fetch, system, notices, recentSites }: Needs): Browser {
  const events = createEmitter<BrowserEvents>();
  const setSheetOpen = (isSheetOpen: boolean) => store.setState({ isSheetOpen });
  const begin = (url: string): Visit =>
    beginVisit(url, {
      fetch,
      onSeen: (page) => notices.watch(recentSites.visit(page)),
      onVideoLink: () => setSheetOpen(true),
      onOtherDownload: () => notices.show({ message: t('browser.blocked.download') }),
    });
  const store = createStore<BrowserState>(() => ({
    visit: begin(START_PAGE),
    visitKey: 0,
    behind: [],
    ahead: [],
    draft: null,
    isSheetOpen: false,
  }));
  const now = () => ({ ...store.getState(), page: store.getState().visit.store.getState() });

  function replaceVisit(url: string, trail?: Pick<BrowserState, 'behind' | 'ahead'>): Visit {
    const visit = begin(url);
    events.emit('movedOn');
    now().visit.end();
    store.setState({ visit, visitKey: now().visitKey + 1, draft: null, isSheetOpen: false, ...trail });
    return visit;
  }

  function openAfresh(url: string): Visit {
    const { behind, page } = now();
    return replaceVisit(url, { behind: page.url === url ? behind : [...behind, page.url], ahead: [] });
  }

  function open(url: string) {
    const { visit, page } = now();
    const isVideo = isDirectMediaLink(url);
    events.emit('movedOn');
    if (isVideo || visit.kind !== 'page' || page.problem === 'crashed') openAfresh(url);
    else visit.open(url);
    store.setState({ ahead: [], draft: null, isSheetOpen: isVideo });
  }

  return {
    store,
    recentSites,
    open,
    openAfresh,
    setSheetOpen,
    on: events.on,
    setDraft: (draft) => store.setState({ draft }),
    showStartPage: () => void openAfresh(START_PAGE),

    show(url) {
      const { page } = now();
      if (page.url !== url || page.problem) open(url);
      else store.setState({ draft: null });
    },

    goBack() {
      const { visit, page, behind, ahead, draft, isSheetOpen } = now();
      const earlier = behind.at(-1);
      if (draft !== null || isSheetOpen) store.setState({ draft: null, isSheetOpen: false });
      else if (page.canGoBack) visit.goBack();
      else if (earlier === undefined) return false;
      else replaceVisit(earlier, { behind: behind.slice(0, -1), ahead: [page.url, ...ahead] });
      return true;
    },

    goForward() {
      const { visit, page, behind, ahead } = now();
      const [later, ...furtherOn] = ahead;
      if (page.canGoForward) visit.goForward();
      else if (later !== undefined) replaceVisit(later, { behind: [...behind, page.url], ahead: furtherOn });
    },

    reload() {
      const { visit, page } = now();
      if (visit.kind !== 'page' || page.problem === 'crashed') replaceVisit(page.url);
      else visit.reload();
    },

    allow({ kind, url }) {
      const { visit } = now();
      visit.dismiss('blocked');
      if (kind === 'otherApp')
        system.openInOtherApp(url).catch(() => notices.show({ message: t('browser.blocked.noApp') }));
      else if (isDirectMediaLink(url)) visit.addVideoLink(url);
      else open(url);
    },

    handOver({ mediaUrl, pageUrl }) {
      const { visit, page } = now();
      const listsIt = visit.findings.getState().videos.some((video) => video.mediaUrl === mediaUrl);
      if (listsIt || page.url === pageUrl) visit.pausePlayers();
    },

    forgetPast() {
      store.setState({ behind: now().visit.kind === 'start' ? [] : [START_PAGE], ahead: [] });
      return recentSites.clear();
    },
  };
}
