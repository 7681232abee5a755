import type { Post } from './bridge';
import { watchElements } from './elements';
import type { Frame } from './hooks';
import { createHeadReader, isPlayButton, tagOf } from './markup';
import { limits, type Embed, type Tag, type View } from './messages';
import { createPlayers } from './players';
import { createReplyReader } from './replies';
import { watchRequests } from './requests';
import { watchRoutes } from './routes';
import { surroundingsOf } from './surroundings';
import { absolute } from './text';
import { createTraffic } from './traffic';
import { watchWorkers } from './workers';

interface Listeners {
  /** The report is out of date. */
  changed(): void;
  /** There is something to `catchUp` on. */
  wake(): void;
  foundFrame(iframe: HTMLIFrameElement): void;
}

/** The first items, as far as they fit in their share of a message. */
function fitting<Item>(items: Item[]): Item[] {
  let left = limits.message / 6;
  return items.filter((item) => (left -= JSON.stringify(item).length) > 0);
}

/** Sets every watcher on one frame. */
export function observe(frame: Frame, post: Post, { changed, wake, foundFrame }: Listeners) {
  const explained = new Set<string>();
  const iframes = new Set<HTMLIFrameElement>();
  const playButtons = new Set<Element>();
  const tags = new Map<Element, Tag>();
  const scripts = new WeakMap<Element, string>();
  const routes = watchRoutes(frame, changed);
  const traffic = createTraffic(frame.document, routes, post, changed);
  const players = createPlayers(routes, explained, changed);
  const readHead = createHeadReader(frame.document, routes);

  function inspectScript(script: Element) {
    const text = script.textContent;
    if (scripts.get(script) === text) return;
    scripts.set(script, text);
    traffic.noteText(script, text, script.matches('[type*="ld+json"]') ? 'metadata' : 'data');
  }

  function inspect(element: Element) {
    const video = element.closest('video');
    if (video) return players.adopt(video);
    if (element.matches('script')) return inspectScript(element);
    if (element.matches('iframe')) {
      iframes.add(element);
      foundFrame(element);
    }
    if (playButtons.size < limits.players && isPlayButton(element) && playButtons.add(element)) changed();
    const tag = (tags.size < limits.tags || tags.has(element)) && tagOf(element);
    if (tag) tags.set(element, tag);
    if (tag || tags.delete(element) || element.matches('title,h1,meta,iframe')) changed();
  }

  function embedOf(iframe: HTMLIFrameElement): Embed[] {
    const url = absolute(iframe.src);
    return url ? [{ url, ...surroundingsOf(iframe) }] : [];
  }

  const searchChanges = watchElements(frame, inspect, wake);
  watchRequests(frame, traffic, explained, createReplyReader(traffic, routes, post));
  watchWorkers(frame, traffic);

  return {
    pause: players.pause,
    catchUp() {
      routes.check();
      for (const kept of [iframes, playButtons, tags, traffic.texts] as (Set<unknown> | Map<unknown, unknown>)[]) {
        for (const key of kept.keys()) if ((key as Partial<Node>).isConnected === false && kept.delete(key)) changed();
      }
      searchChanges();
      if (players.hasLeavers()) changed();
    },
    view(): View {
      const playersNow = players.all();
      // A player that carries on across views keeps the stream that feeds it.
      const feedsPlayer = (at: number) => playersNow.some((one) => one.scripted && routes.isSame(one.since, at));
      const requests = [...traffic.requests.values()].filter(({ at }) => routes.isCurrent(at) || feedsPlayer(at));
      return {
        ...readHead(),
        hasPlayButton: [...playButtons].some((button) => button.getClientRects()[0]),
        players: fitting(playersNow),
        tags: fitting([...tags.values()]),
        embeds: fitting([...iframes].slice(0, limits.frames).flatMap(embedOf)),
        requests: fitting(requests),
        texts: [...traffic.texts.values()].map((text) => ({ ...text, stale: !routes.isCurrent(text.at) })),
      };
    },
  };
}
