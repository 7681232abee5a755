import { debounce } from 'es-toolkit/function/debounce';
import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Emits, Unsubscribe } from '../../ports/events';
import { createEmitter } from '../../shared/emitter';
import type { Timings } from '../../shared/timings';
import type { Browser } from '../browser/browser';
import type { Visit } from '../browser/visit';
import { isDirectMediaLink, type FoundVideo } from '../detection/pageDetection';
import type { WebHistoryEntry } from '../history/entry';
import type { WatchHistory } from '../history/history';
import type { Notices } from '../notices/notices';
import type { ExpiredLink } from '../session/nextSteps';
import type { CastSession } from '../session/session';
import { carryOnPoint } from '../session/state';
import { freshVideo, phaseOf, type RenewalPhase } from './verdict';

export interface RenewalAttempt extends ExpiredLink {
  /** Where the failed cast was to start: the saved position, or 0 after "Start over". */
  startSec: number;
  phase: RenewalPhase;
}

interface RenewalEvents {
  /** The Browser is opening the entry's page. */
  started: [];
  /** The fresh link is on its way to the TV. */
  renewed: [];
}

/** Gets a fresh link for a cast that failed on a dead one. It casts that entry's video or the viewer's pick, once. */
export interface Renewal extends Emits<RenewalEvents> {
  store: StoreApi<{ attempt: RenewalAttempt | null }>;
  start(link: ExpiredLink): void;
  resumeWith(video: FoundVideo): void;
  /** Gives up on the cast. The entry and its position stay. */
  cancel(): void;
}

interface Needs {
  browser: Browser;
  history: WatchHistory;
  notices: Notices;
  session: Pick<CastSession, 'store' | 'dismissFailure'>;
  timings: Timings;
}

/** Pressing play may add to a page's query or hash. */
function isStillOn(pageUrl: string, url: string): boolean {
  const page = pageUrl.replace(/#.*/, '');
  return url.startsWith(page) && /^([?&#]|$)/.test(url.slice(page.length));
}

export function createRenewal({ browser, history, notices, session, timings }: Needs): Renewal {
  const store = createStore<{ attempt: RenewalAttempt | null }>(() => ({ attempt: null }));
  const events = createEmitter<RenewalEvents>();
  let watching: Unsubscribe[] = [];

  function end() {
    store.setState({ attempt: null });
    watching.forEach((stop) => stop());
    watching = [];
  }

  function resumeWith(video: FoundVideo) {
    const { attempt } = store.getState();
    if (!attempt) return;
    end();
    browser.setSheetOpen(false);
    attempt.resumeWith(video, browser.store.getState().visit.findings.getState().videos);
    events.emit('renewed');
  }

  function watch(visit: Visit, entry: WebHistoryEntry): Unsubscribe[] {
    const time = { hasRested: false, hasWaited: false };
    let landedOn = entry.pageUrl;

    const rest = debounce(() => {
      const { loading, problem } = visit.store.getState();
      time.hasRested ||= !loading && !problem && !visit.findings.getState().settling;
      review();
    }, timings.renewalMs / 4);
    const patience = setTimeout(() => {
      time.hasWaited = true;
      review();
    }, timings.renewalMs);

    function review() {
      const { attempt } = store.getState();
      if (!attempt) return;
      const page = visit.store.getState();
      const mayBeRedirect = !time.hasRested && attempt.phase === 'looking';
      if (mayBeRedirect) landedOn = page.url;
      if (!isStillOn(landedOn, page.url) && !isStillOn(entry.pageUrl, page.url)) return end();

      const evidence = { entry, entries: history.all(), page, findings: visit.findings.getState(), ...time };
      const [video, phase] = [freshVideo(evidence), phaseOf(evidence)];
      if (video) resumeWith(video);
      else if (phase !== attempt.phase) store.setState({ attempt: { ...attempt, phase } });
    }

    function pageChanged() {
      rest();
      review();
    }

    return [
      visit.wantDurations(),
      rest.cancel,
      () => clearTimeout(patience),
      visit.store.subscribe(pageChanged),
      visit.findings.subscribe(pageChanged),
      browser.on('movedOn', end),
      // The failure goes when the viewer dismisses it, disconnects or casts something else.
      session.store.subscribe(({ failure }) => !failure && end()),
      history.subscribe(() => !history.get(entry.id) && end()),
    ];
  }

  return {
    store,
    resumeWith,
    on: events.on,

    start(link) {
      const { entry } = link;
      const { cast } = session.store.getState();
      if (!cast) return;
      if (isDirectMediaLink(entry.pageUrl)) return notices.show({ message: t('browser.renewal.noPage') });
      end();
      store.setState({ attempt: { ...link, startSec: carryOnPoint(cast), phase: 'looking' } });
      watching = watch(browser.openAfresh(entry.pageUrl), entry);
      events.emit('started');
    },

    cancel() {
      end();
      session.dismissFailure();
    },
  };
}
