import { quietly, type Frame } from './hooks';
import { limits, PAUSE_REQUEST, TOPIC_KEY, type DetectorMessage } from './messages';

interface Port {
  postMessage(text: string): void;
}

interface Bridges {
  ReactNativeWebView?: Port;
  webkit?: { messageHandlers: { ReactNativeWebView?: Port } };
}

/** Both say whether there was anything to post to. */
export type Send = (text: string) => boolean;
export type Post = (message: DetectorMessage) => boolean;

const RELAY = 'sofabeam:relay:';
const FRAME = 'sofabeam:frame:';

export const newId = () => crypto.getRandomValues(new Uint32Array(2)).join('');

/** Android gives every frame `ReactNativeWebView`. iOS gives subframes only the handler behind it. */
export const senderFor =
  (frame: Frame & Bridges): Send =>
  (text) => {
    // A frame that its parent wrote shows the parent's address, though the web view may know none for it.
    if (frame.frameElement) return senderFor(frame.parent as Frame)(text);
    if (!/^https?:/.test(frame.location.href)) {
      // The iOS web view cannot take a message from a frame that has no URL.
      if (frame.parent !== frame) frame.parent.postMessage(RELAY + text, '*');
      return true;
    }
    const port = frame.ReactNativeWebView ?? frame.webkit?.messageHandlers.ReactNativeWebView;
    port?.postMessage(text);
    return !!port;
  };

export const posterFor =
  (send: Send): Post =>
  (message) =>
    send(JSON.stringify({ [TOPIC_KEY]: message.kind === 'report' ? message.frame : newId(), ...message }));

/** What the detectors of a page's frames tell each other. The page's own listeners hear none of it. */
export function joinFrames(frame: Frame, send: Send, on: { pause(): void; joined(): void }) {
  const below = new Map<Window, string>();
  let closed: string[] = [];

  function close(source: Window) {
    const id = below.get(source);
    if (id) closed = [id, ...closed].slice(0, limits.frames);
    below.delete(source);
  }

  function admit(source: Window, id: string) {
    if (below.get(source) !== id) close(source);
    below.set(source, id);
    on.joined();
  }

  const hear = quietly((event: MessageEvent<unknown>) => {
    const { data, source } = event;
    if (typeof data !== 'string' || !data.startsWith('sofabeam:')) return;
    event.stopImmediatePropagation();
    if (data.startsWith(RELAY)) send(data.slice(RELAY.length));
    if (data.startsWith(FRAME) && source) admit(source as Window, data.slice(FRAME.length));
    if (data !== PAUSE_REQUEST) return;
    on.pause();
    for (const other of below.keys()) if (other !== frame) other.postMessage(PAUSE_REQUEST, '*');
  });

  const keepListening = () => frame.addEventListener('message', hear, true);
  keepListening();

  return {
    /** `document.open()` drops every listener. */
    keepListening,
    admit,
    announce: (id: string) => frame.top?.postMessage(FRAME + id, '*'),
    hasFrames: () => below.size > 0,
    /** The same array until another frame goes. */
    closed() {
      for (const source of below.keys()) if (source.closed) close(source);
      return closed;
    },
  };
}
