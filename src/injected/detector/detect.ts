import { joinFrames, newId, posterFor, senderFor, type Send } from './bridge';
import { listen, quietly, type Frame } from './hooks';
import { limits, type View } from './messages';
import { observe } from './observe';
import { absolute } from './text';

/** The least time between two looks at the page. The first look after a quiet spell is immediate. */
const PACE_MS = 120;
const FRAME_CHECK_MS = 500;
/** After a tap, time for whatever it opens to appear. */
const REVEAL_MS = 400;
const started = Symbol.for('sofabeam.detector');

/** A detector above, for a frame that the web view gave none of its own. */
interface Guardian {
  send: Send;
  admit(frame: Window, id: string): void;
}

function tappedLink(event: Event): string | undefined {
  const link = event.composedPath().find((node) => (node as Partial<Element>).matches?.('a[href],area[href]'));
  const href: unknown = (link as HTMLAnchorElement | undefined)?.href;
  return event.isTrusted && typeof href === 'string' && href.length <= limits.url ? href : undefined;
}

/** Watches one frame and reports to the app whenever what it sees has changed. */
export function detect(frame: Frame, guardian?: Guardian) {
  const { document } = frame;
  // The mark is on the document, since a new frame's first page takes over the window of its blank one.
  if (started in document) return;
  Object.defineProperty(document, started, {});

  const later = setTimeout.bind(window);
  const isTop = frame.top === frame;
  const send = guardian?.send ?? senderFor(frame);
  const post = posterFor(send);
  let life = { id: newId(), startedAt: Date.now() - (isTop ? frame.performance.now() : 0), sent: '' };
  let closedFrames: string[] = [];
  let isHidden = false;
  let isStale = true;
  let isAwake = false;
  let lookedAt = 0;
  let frameCheck: number | undefined;

  function wake() {
    if (isAwake) return;
    isAwake = true;
    later(quietly(look), Math.max(0, PACE_MS - Math.abs(Date.now() - lookedAt)));
  }

  function changed() {
    isStale = true;
    wake();
  }

  function foundFrame({ contentDocument }: HTMLIFrameElement) {
    const inner = contentDocument?.defaultView;
    if (inner) detect(inner, guardian ?? { send, admit: frames.admit });
  }

  function report(view: View) {
    const { id, startedAt, sent } = life;
    // Most frames are adverts and widgets, of which the app need never hear.
    if (
      !isTop &&
      !sent &&
      !(view.players[0] ?? view.tags[0] ?? view.requests[0] ?? view.texts[0] ?? view.hasPlayButton)
    )
      return;
    const place = { address: absolute(frame.location.href), base: absolute(document.baseURI) };
    const message = { frame: id, isTop, ...place, startedAt, width: frame.innerWidth, closedFrames, ...view };
    const text = JSON.stringify(message);
    if (text === sent) return;
    if (!post({ kind: 'report', ...message })) return void later(changed, PACE_MS);
    life.sent = text;
    if (guardian) guardian.admit(frame, id);
    else if (!isTop && !sent) frames.announce(id);
  }

  function look() {
    lookedAt = Date.now();
    quietly(watcher.catchUp)();
    isAwake = false;
    if (isHidden || frame.document !== document) return;
    frames.keepListening();
    clearTimeout(frameCheck);
    if (frames.hasFrames()) frameCheck = later(wake, FRAME_CHECK_MS);
    if (!isStale && closedFrames === frames.closed()) return;
    isStale = false;
    closedFrames = frames.closed();
    report(watcher.view());
  }

  const frames = joinFrames(frame, send, { pause: () => watcher.pause(), joined: wake });
  const watcher = observe(frame, post, { changed, wake, foundFrame });

  listen(frame, 'click', (event) => {
    const url = tappedLink(event);
    if (url) post({ kind: 'tap', url });
    later(changed, REVEAL_MS);
  });
  listen(frame, 'resize', changed);
  listen(frame, 'pagehide', () => {
    isHidden = true;
    report({ meta: [], players: [], tags: [], embeds: [], requests: [], texts: [] });
  });
  listen(frame, 'pageshow', ({ persisted }: PageTransitionEvent) => {
    isHidden = false;
    // Back from the browser's page cache. The top frame counts as older than the frames that wake with it.
    if (persisted) life = { id: newId(), startedAt: Date.now() - (isTop ? 1_000 : 0), sent: '' };
    changed();
  });
}
