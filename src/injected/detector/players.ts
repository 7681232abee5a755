import { listen } from './hooks';
import { limits, type Player, type Source } from './messages';
import type { Routes } from './routes';
import { surroundingsOf } from './surroundings';
import { absolute, tidy, videoAttributesOf } from './text';
import { remember } from './traffic';

const MAX_FORMER = 6;
const MAX_WATCHED = 500;

interface Watch {
  /** What the element holds, to tell when that changes. */
  content?: unknown;
  since: number;
  encrypted?: boolean;
  wasOnPage?: boolean;
  last?: Player;
}

function sourcesOf(video: HTMLVideoElement, failed: WeakSet<EventTarget>): Source[] {
  const children = [...video.querySelectorAll('source')];
  const read = (elements: Element[], ...attributes: string[]) =>
    elements.flatMap((element): Source[] => {
      const pick = (...names: string[]) => names.map((name) => element.getAttribute(name)).find(Boolean);
      const url = absolute(pick(...attributes), video.baseURI);
      const label = tidy(pick('size', 'res', 'label', 'data-res', 'data-quality'));
      return url ? [{ url, label, type: tidy(pick('type')), failed: !!video.error || failed.has(element) }] : [];
    });
  const [own] = read([video], 'src');
  const offered = read(children, 'src');
  // A src attribute overrides the children, which may then be another video altogether.
  if (own && !offered.some(({ url }) => url === own.url)) return [own];
  return offered.length > 0 ? offered : read([video, ...children], 'data-src', 'data-lazy-src');
}

function look(video: HTMLVideoElement, { since, encrypted }: Watch, failed: WeakSet<EventTarget>): Player {
  const { duration, currentSrc } = video;
  return {
    ...surroundingsOf(video),
    sources: sourcesOf(video, failed).slice(0, limits.sources),
    current: absolute(currentSrc),
    attributes: videoAttributesOf(video),
    poster: absolute(video.poster || video.dataset.poster, video.baseURI),
    since,
    width: Math.min(video.offsetWidth, innerWidth),
    height: video.videoHeight || undefined,
    durationSec: (duration < Infinity && duration) || undefined,
    endless: duration === Infinity,
    scripted: !!video.srcObject || /^(blob|data):/.test(video.src || currentSrc),
    loaded: video.readyState > 0,
    encrypted,
    controls: video.controls,
    started: video.played.length > 0 || !video.paused,
    muted: video.muted,
    loop: video.loop,
  };
}

const comesAfter = (one: Node, other: Node) => one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_PRECEDING;

/** Follows the frame's video elements. Their URLs go into `explained`. */
export function createPlayers(routes: Routes, explained: Set<string>, changed: () => void) {
  const watched = new Map<HTMLVideoElement, Watch>();
  const listening = new WeakSet<HTMLVideoElement>();
  const failed = new WeakSet<EventTarget>();
  let formers: Player[] = [];

  function retire({ last }: Watch) {
    if (last?.loaded) formers = [{ ...last, former: true }, ...formers].slice(0, MAX_FORMER);
  }

  function follow(video: HTMLVideoElement): Watch {
    const content = video.srcObject ?? (video.src || video.querySelector('source')?.src);
    const known = watched.get(video);
    remember(explained, absolute(video.currentSrc, video.baseURI) ?? '');
    if (known && known.content === content) return known;
    if (known) retire(known);
    const watch = { content, since: Date.now(), wasOnPage: known?.wasOnPage };
    watched.set(video, watch);
    return watch;
  }

  function adopt(video: HTMLVideoElement) {
    if (watched.size >= MAX_WATCHED) return;
    follow(video);
    changed();
    if (listening.has(video)) return;
    listening.add(video);
    listen(video, 'loadstart emptied loadedmetadata durationchange resize play volumechange error', (event) => {
      if (event.target && event.target !== video) failed.add(event.target);
      if (watched.has(video)) follow(video);
      changed();
    });
    // Only encrypted media raises these. Asking for a key system, or even attaching one, proves nothing.
    listen(video, 'encrypted waitingforkey webkitneedkey', () => {
      follow(video).encrypted = true;
      changed();
    });
  }

  function current(video: HTMLVideoElement): Player[] {
    const watch = follow(video);
    watch.wasOnPage ||= video.isConnected;
    // An element that was never on the page may be drawn to a canvas.
    if (!video.isConnected && (watch.wasOnPage || !watch.content)) {
      retire(watch);
      watched.delete(video);
      return [];
    }
    watch.last = look(video, watch, failed);
    // Some routers hide the old view and keep it.
    return watch.last.width > 0 || routes.isCurrent(watch.since) ? [watch.last] : [];
  }

  return {
    adopt,
    hasLeavers: () => [...watched].some(([video, { wasOnPage }]) => wasOnPage && !video.isConnected),
    pause: () => watched.forEach((_, video) => video.pause()),
    all(): Player[] {
      // In page order, but where there are more than fit in a report, the loops give way.
      const players = [...watched.keys()]
        .sort((one, other) => Number(one.loop) - Number(other.loop) || (comesAfter(one, other) ? 1 : -1))
        .flatMap(current);
      return [...players, ...formers.filter(({ since }) => routes.isCurrent(since))].slice(0, limits.players);
    },
  };
}
