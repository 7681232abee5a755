import { readBounded } from '../../shared/readBounded';
import { formatOfPath, formatOfType, SNIFF_BYTES, withoutQuery } from '../../shared/videoFormats';
import { after, listen, quietly, type Frame } from './hooks';
import type { Reply } from './replies';
import { absolute, decoded } from './text';
import { remember, type Traffic } from './traffic';

/** A copy of a body keeps its connection open, so an endless reply is let go of. */
const READ_MS = 5_000;
const MAX_TEXT = 2_000_000;

type Inspect = (reply: Reply) => void;
type Begin = (link: string) => { url: string; requestedAt: number } | undefined;

const readCopy =
  (copyOfBody: () => Response): Reply['read'] =>
  async (wantsText) => {
    const copy = copyOfBody();
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), READ_MS);
    try {
      const head = await readBounded(copy.clone(), SNIFF_BYTES, patience.signal);
      const rest = await readBounded(copy, wantsText(head) && !patience.signal.aborted ? MAX_TEXT : 0, patience.signal);
      return { head, text: decoded(rest) };
    } finally {
      clearTimeout(timer);
    }
  };

function watchFetch(frame: Frame, begin: Begin, inspect: Inspect) {
  frame.fetch = new Proxy(frame.fetch, {
    apply(original, self, args: Parameters<typeof fetch>) {
      const pending = Reflect.apply(original, self, args);
      const input = args[0] as string | Partial<Request & URL> | undefined;
      const request = begin(typeof input === 'string' ? input : String(input?.url ?? input?.href ?? ''));
      if (!request) return pending;
      const look = quietly((response: Response) =>
        inspect({
          ...request,
          finalUrl: response.url || request.url,
          status: response.status,
          contentType: response.headers.get('content-type') ?? '',
          read: readCopy(() => response.clone()),
        }),
      );
      // The page gets the chained promise, so a failure that it ignores is still reported as unhandled.
      return pending.then((response) => {
        look(response);
        return response;
      });
    },
  });
}

const readXhr =
  (xhr: XMLHttpRequest): Reply['read'] =>
  async (wantsText) => {
    const { responseType } = xhr;
    const body: unknown = xhr.response;
    if (responseType === 'blob') return readCopy(() => new Response(body as Blob))(wantsText);
    if (responseType === 'arraybuffer') {
      const bytes = new Uint8Array(body as ArrayBuffer);
      const head = bytes.slice(0, SNIFF_BYTES);
      return { head, text: wantsText(head) ? decoded(bytes.subarray(0, MAX_TEXT)) : undefined };
    }
    let text = body as string;
    if (responseType === 'json') text = JSON.stringify(body);
    if (responseType === 'document') text = new XMLSerializer().serializeToString(body as Document);
    const head = new TextEncoder().encode(text.slice(0, SNIFF_BYTES));
    return { head, text: wantsText(head) ? text : undefined };
  };

function watchXhr(frame: Frame, begin: Begin, inspect: Inspect) {
  const requests = new WeakMap<XMLHttpRequest, ReturnType<Begin>>();

  function look(xhr: XMLHttpRequest) {
    const request = requests.get(xhr);
    if (!request || xhr.readyState !== xhr.DONE || !xhr.status) return;
    inspect({
      ...request,
      finalUrl: xhr.responseURL || request.url,
      status: xhr.status,
      contentType: xhr.getResponseHeader('content-type') ?? '',
      read: readXhr(xhr),
    });
  }

  after(frame.XMLHttpRequest.prototype, 'open', (xhr, [, link]) => {
    // By `load`, a player may have handed the bytes to its worker or reused the object.
    if (!requests.has(xhr)) listen(xhr, 'readystatechange', () => look(xhr));
    requests.set(xhr, begin(String(link)));
  });
}

type Timing = PerformanceResourceTiming & { contentType?: string };

/** Resource timing shows what was requested before the detector started, or past its hooks. */
function watchTimings(frame: Frame, traffic: Traffic, isExplained: (url: string) => boolean) {
  function look({ name, initiatorType, contentType, responseStatus, startTime }: Timing) {
    if (!/^(video|fetch|xmlhttprequest|link|other)$/.test(initiatorType) || responseStatus >= 400) return;
    const format = /\.(m4[sa]|cmf[av])$/.test(withoutQuery(name)) ? undefined : formatOfType(contentType);
    const url = (format ?? formatOfPath(name)) && absolute(name);
    if (!url || isExplained(url)) return;
    traffic.noteRequest({ url, format, at: Date.now() - frame.performance.now() + startTime });
  }

  const observer = new frame.PerformanceObserver(quietly((list) => (list.getEntries() as Timing[]).forEach(look)));
  observer.observe({ type: 'resource', buffered: true });
}

/** `explained` holds the URLs of which more is known than resource timing could tell. */
export function watchRequests(frame: Frame, traffic: Traffic, explained: Set<string>, read: (reply: Reply) => unknown) {
  let requestedAt = 0;
  const begin: Begin = (link) => {
    const url = absolute(link, frame.document.baseURI);
    if (!url) return undefined;
    remember(explained, url);
    // Requests within one millisecond keep their order.
    requestedAt = Math.max(Date.now(), requestedAt + 0.01);
    return { url, requestedAt };
  };
  watchFetch(frame, begin, quietly(read));
  watchXhr(frame, begin, quietly(read));
  watchTimings(frame, traffic, (url) => explained.has(url));
}
