import { numberless } from '../../shared/videoFormats';
import { newId, type Post } from './bridge';
import { limits, type Requested, type TextSeen } from './messages';
import type { Routes } from './routes';
import { absolute, excerptsOf } from './text';

const MAX_REMEMBERED = 500;

export function remember(memory: Set<string>, url: string) {
  memory.add(url);
  const [oldest = ''] = memory;
  if (memory.size > MAX_REMEMBERED) memory.delete(oldest);
}

export type Traffic = ReturnType<typeof createTraffic>;

/** Keeps the requests and the texts that have to do with video. */
export function createTraffic(document: Document, routes: Routes, post: Post, changed: () => void) {
  const requests = new Map<unknown, Requested>();
  const texts = new Map<unknown, TextSeen>();

  function keep<Seen extends { at: number }>(kept: Map<unknown, Seen>, key: unknown, seen: Seen, limit: number) {
    if (kept.set(key, seen).size > limit) {
      // A view's first entries hold its main video, and its latest what is on screen now.
      const all = [...kept];
      kept.delete((all.find(([, { at }]) => !routes.isCurrent(at)) ?? all[limit / 2])?.[0]);
    }
    changed();
  }

  return {
    requests,
    texts,
    noteRequest(request: Requested) {
      // One segment stands for all that are numbered like it.
      const key = request.format === 'part' ? numberless(request.url) : request.url;
      const known = requests.get(key);
      if (known?.format !== 'part' || !routes.isCurrent(known.at)) keep(requests, key, request, limits.requests);
    },
    /** A later text from the same `origin`, a URL or a script element, replaces this one. */
    noteText(origin: unknown, text: string, via: TextSeen['via'], at = Date.now()) {
      const excerpts = excerptsOf(text);
      if (excerpts.length === 0) return;
      const id = newId();
      post({ kind: 'text', id, base: absolute(document.baseURI), excerpts });
      keep(texts, origin, { id, via, at }, limits.texts);
    },
  };
}
