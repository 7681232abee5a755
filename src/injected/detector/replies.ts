import {
  formatOfBytes,
  formatOfPath,
  formatOfType,
  isStreamFormat,
  MP4,
  withoutQuery,
} from '../../shared/videoFormats';
import type { Post } from './bridge';
import { limits } from './messages';
import type { Routes } from './routes';
import { decoded } from './text';
import type { Traffic } from './traffic';

/** The old view's player may refresh its live playlist once more before it is torn down. */
const TEARDOWN_MS = 2_000;

/** The answer to a fetch or an XHR. */
export interface Reply {
  url: string;
  finalUrl: string;
  requestedAt: number;
  status: number;
  contentType: string;
  /** The first bytes, and the whole text if `wantsText` says so of them. */
  read(wantsText: (head: Uint8Array) => boolean): Promise<{ head: Uint8Array; text?: string }>;
}

const NEVER_VIDEO_TYPE = /^(image|font)\/|^audio\/(?!.*mpegurl)|css|wasm|event-stream|mp2t|iso\.segment|vtt/i;
const NEVER_VIDEO_PATH = /\.(ts|m4s|m4a|cmf[av]|aac|vtt|key)$/i;
const DATA = /^\s*(\)]}',?\s*|[\w$.]+\()?[{["]|^https?:\S+\s*$|<VAST\b/;

const wantsText = (head: Uint8Array) => isStreamFormat(formatOfBytes(head)) || DATA.test(decoded(head));

/** Decides what each reply is: a video, a playlist, a piece of a stream, or data that names videos. */
export function createReplyReader(traffic: Traffic, routes: Routes, post: Post) {
  const liveStreams = new Map<string, { url: string; edge: string; at: number }>();

  /** A live playlist is reloaded for ever, often with a new query, and each time overlaps the last. */
  function isRefresh({ url, requestedAt }: Reply, text: string) {
    const isLiveHls = text.includes('#EXTINF') && !text.includes('#EXT-X-ENDLIST');
    if (!isLiveHls && !text.includes('type="dynamic"')) return false;
    const known = liveStreams.get(withoutQuery(url));
    const edge = isLiveHls ? (text.match(/^[^#\s].*/gm)?.pop() ?? '') : '';
    const isSame = known && (known.url === url || text.includes(known.edge));
    const isKnown = isSame && (routes.isCurrent(known.at) || requestedAt - routes.changedAt() < TEARDOWN_MS);
    liveStreams.set(withoutQuery(url), { url, edge, at: isKnown ? known.at : requestedAt });
    return isKnown;
  }

  return async (reply: Reply) => {
    const { url, finalUrl, requestedAt, status, contentType } = reply;
    const promised = formatOfPath(url);
    const note = (format: string) => traffic.noteRequest({ url, finalUrl, format, at: requestedAt });
    if (NEVER_VIDEO_PATH.test(withoutQuery(url))) return;
    if (status >= 400 || (NEVER_VIDEO_TYPE.test(contentType) && !isStreamFormat(promised))) {
      return promised && note('dead');
    }
    // A later range of a file says nothing that its first did not.
    if (status === 206 && traffic.requests.has(url)) return;

    const { head, text } = await reply.read(wantsText);
    const declared = formatOfType(contentType);
    // These show in their first bytes, so a body without the signs is something else, such as an encrypted segment.
    const isRefuted = head.length > 0 && (declared === MP4 || isStreamFormat(declared));
    const format = formatOfBytes(head) ?? (isRefuted ? undefined : declared) ?? (head.length ? undefined : promised);
    if (!format) {
      if (promised && status !== 206) note('dead');
      return text && traffic.noteText(url, text, 'data', requestedAt);
    }
    if (text && isRefresh(reply, text)) return;
    if (text && text.length <= limits.manifest) post({ kind: 'manifest', url, finalUrl, text });
    note(format);
  };
}
