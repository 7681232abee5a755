import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type { Fetch } from '../../../ports/fetch';
import { keepLatest } from '../keepLatest';
import { lookUp } from './lookUp';
import type { LinkFacts } from './manifests';

const AT_ONCE = 4;
const MAX_PER_PAGE = 24;
const MAX_KNOWN = 300;
const TIMEOUT_MS = 4_000;

/** Keeps what is known about links, and looks up those that the page has not read itself. */
export function createLinkReader(fetch: Fetch, changed: () => void) {
  const fromPage = new Map<string, LinkFacts>();
  const newVisit = () => ({
    lookedUp: new Map<string, LinkFacts | undefined>(),
    underWay: new Set<AbortController>(),
    limit: pLimit(AT_ONCE),
  });
  let visit = newVisit();

  async function read(url: string, pageUrl: string) {
    const { lookedUp, underWay, limit } = visit;
    const request = new AbortController();
    lookedUp.set(url, undefined);
    underWay.add(request);
    const attempt = () => pTimeout(lookUp(fetch, url, pageUrl, request.signal), { milliseconds: TIMEOUT_MS });
    // A link that cannot be read is listed all the same, with less known about it.
    lookedUp.set(url, await limit(attempt).catch(() => undefined));
    request.abort();
    underWay.delete(request);
    changed();
  }

  return {
    factsOf: (url: string) => fromPage.get(url) ?? visit.lookedUp.get(url),
    learn: (url: string, facts: LinkFacts) => keepLatest(fromPage, url, facts, MAX_KNOWN),
    want(url: string, pageUrl: string) {
      if (!visit.lookedUp.has(url) && visit.lookedUp.size < MAX_PER_PAGE) void read(url, pageUrl);
    },
    isBusy: () => visit.underWay.size > 0,
    leavePage() {
      visit.limit.clearQueue();
      visit.underWay.forEach((request) => request.abort());
      visit = newVisit();
    },
  };
}
