import { clamp } from 'es-toolkit/math/clamp';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DetectorMessage } from '../../injected/detector/messages';
import type { Fetch } from '../../ports/fetch';
import { isSameLink } from '../../shared/sameLink';
import { withoutQuery } from '../../shared/videoFormats';
import type { Findings } from './findings';
import { mergeFrames, withReport, type Frames } from './frames';
import { createInbox } from './inbox';
import { keepLatest } from './keepLatest';
import { createLinkReader } from './links/linkReader';
import { readManifest } from './links/manifests';
import { webUrl } from './links/urls';
import { pageUrlFor, withVisit } from './pageAddress';
import type { Clue } from './reading/clue';
import { readFrame } from './reading/frameEvidence';
import { readText, type TextReading } from './reading/mentions';
import { listVideos } from './rows/listVideos';

export type { Findings, FoundVideo } from './findings';
export { isDirectMediaLink } from './links/urls';
export { pausePlayersScript } from './pausePlayers';

export interface PageDetection {
  store: StoreApi<Findings>;
  /** Anything that a page posted. */
  receive(rawMessage: string): void;
  /** The page view's top URL, on every navigation event. */
  navigated(url: string): void;
  /** A video's own address, typed or tapped. It is listed first. */
  addDirectLink(url: string): void;
  /** While on, the app requests the header of each listed file that the page has not loaded, for its duration. */
  readDurations(isOn: boolean): void;
  /** Whether the viewer has just tapped a link to this URL, in any frame. */
  wasTapped(url: string): boolean;
  dispose(): void;
}

/** The rest after each turn of reading. A long turn earns a longer one, so no page can keep the app busy. */
const REST_MS = 30;
const REST_PER_BUSY_MS = 3;
const LONGEST_REST_MS = 1_000;
const TAP_MS = 2_000;
const MAX_TEXTS = 200;
const noFrames: Frames = { below: [] };

/** Keeps the list of videos for one page view. */
export function createPageDetection({ fetch }: { fetch: Fetch }): PageDetection {
  const store = createStore<Findings>(() => ({ videos: [], uncastable: null, hasPlayer: false, settling: false }));
  const inbox = createInbox();
  const links = createLinkReader(fetch, changed);
  const texts = new Map<string, TextReading>();
  let frames = noFrames;
  let visited: string[] = [];
  let directLinks: Clue[] = [];
  let tap = { url: '', at: 0 };
  let rest: ReturnType<typeof setTimeout> | undefined;
  let wantsDurations = false;
  let isDue = false;
  let isDisposed = false;

  function handle(message: DetectorMessage) {
    if (message.kind === 'tap') tap = { url: message.url, at: Date.now() };
    if (message.kind === 'manifest') links.learn(message.url, readManifest(message.text, message.finalUrl));
    if (message.kind === 'text') keepLatest(texts, message.id, readText(message.excerpts, message.base), MAX_TEXTS);
    if (message.kind !== 'report') return;
    if (message.isTop && frames.top && message.frame !== frames.top.report.frame) leavePage();
    frames = withReport(
      frames,
      readFrame(message, (id) => texts.get(id)),
    );
  }

  function leavePage() {
    links.leavePage();
    directLinks = [];
  }

  function publish() {
    const framesUrl = pageUrlFor(frames.top?.report.address, visited);
    const pageUrl = framesUrl ?? visited[0] ?? '';
    const evidence = mergeFrames(framesUrl === undefined ? noFrames : frames);
    const clues = [...directLinks, ...evidence.clues];
    const { unread, untimed, ...listing } = listVideos({ ...evidence, clues }, links.factsOf, pageUrl);
    for (const url of [...unread, ...(wantsDurations || directLinks.length > 0 ? untimed : [])])
      links.want(url, pageUrl);
    const findings = { ...listing, settling: links.isBusy() };
    if (!isEqual(findings, store.getState())) store.setState(findings);
  }

  function changed() {
    isDue = true;
    if (rest !== undefined || isDisposed) return;
    const began = Date.now();
    inbox.take().forEach(handle);
    isDue = !inbox.isEmpty();
    publish();
    rest = setTimeout(
      () => {
        rest = undefined;
        if (isDue) changed();
      },
      clamp((Date.now() - began) * REST_PER_BUSY_MS, REST_MS, LONGEST_REST_MS),
    );
  }

  return {
    store,
    receive(rawMessage) {
      if (inbox.add(rawMessage)) changed();
    },
    navigated(url) {
      const next = withVisit(visited, url);
      if (next === visited) return;
      if (withoutQuery(url) !== withoutQuery(visited[0] ?? '')) leavePage();
      visited = next;
      publish();
    },
    addDirectLink(link) {
      const url = webUrl(link);
      if (!url) return;
      directLinks = [{ url, via: 'direct', setting: { isTop: true } }];
      publish();
    },
    readDurations(isOn) {
      wantsDurations = isOn;
      if (!isDisposed) publish();
    },
    wasTapped(url) {
      inbox.take().forEach(handle);
      return Date.now() - tap.at < TAP_MS && isSameLink(url, tap.url);
    },
    dispose() {
      isDisposed = true;
      clearTimeout(rest);
      leavePage();
    },
  };
}
