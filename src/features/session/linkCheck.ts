import type { CastProtocol } from '../../ports/castDriver';
import type { Fetch } from '../../ports/fetch';
import { readBounded } from '../../shared/readBounded';
import { followLink } from '../detection/links/follow';
import type { WebVideo } from '../detection/webVideo';
import { isStream } from '../devices/suitability';
import type { LinkCause } from './state';

const FIRST_BYTES = 512;
/** Where Google's default receiver runs. It is only named in a header, never contacted. */
const RECEIVER_ORIGIN = 'https://www.gstatic.com';
const WEB_PAGE = /^\s*<(!doctype html|html|head|body)/i;

function causeOfStatus(status: number): LinkCause | null {
  if (status === 404 || status === 410) return 'gone';
  if (status >= 500) return 'siteDown';
  return status >= 400 ? 'refused' : null;
}

async function examine(fetch: Fetch, video: WebVideo, protocol: CastProtocol, signal: AbortSignal) {
  const needsCors = protocol === 'cast' && isStream(video.mimeType);
  const headers = { Range: `bytes=0-${FIRST_BYTES - 1}`, ...(needsCors && { Origin: RECEIVER_ORIGIN }) };
  const request = async (init: RequestInit) =>
    (await followLink(fetch, video.mediaUrl, video.pageUrl, { ...init, signal }))?.response;
  const response = await request({ headers });
  if (!response) return null;
  if (!response.ok) return causeOfStatus(response.status);
  if (WEB_PAGE.test(new TextDecoder().decode(await readBounded(response, FIRST_BYTES)))) return 'notMedia';

  const allowedOrigin = response.headers.get('access-control-allow-origin');
  if (needsCors && allowedOrigin !== '*' && allowedOrigin !== RECEIVER_ORIGIN) return 'noCors';
  // Many renderers ask with HEAD first, and give up if that fails.
  if (protocol === 'dlna' && (await request({ method: 'HEAD' }))?.ok === false) return 'noHead';
  return null;
}

/** Asks for the link's first bytes as a TV would: no cookies, no Referer. Null when nothing is seen to be wrong. */
export async function checkLink(
  fetch: Fetch,
  video: WebVideo,
  protocol: CastProtocol,
  timeoutMs: number,
): Promise<LinkCause | null> {
  const request = new AbortController();
  const deadline = setTimeout(() => request.abort(), timeoutMs);
  try {
    return await examine(fetch, video, protocol, request.signal);
  } catch {
    // A site that is merely slow proves nothing.
    return request.signal.aborted ? null : 'siteDown';
  } finally {
    clearTimeout(deadline);
    request.abort();
  }
}
