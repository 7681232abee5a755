import { limits } from '../../../injected/detector/messages';
import type { Fetch } from '../../../ports/fetch';
import { readBounded } from '../../../shared/readBounded';
import { formatOfBytes, formatOfType, isStreamFormat, SNIFF_BYTES } from '../../../shared/videoFormats';
import { followLink } from './follow';
import { readManifest, type LinkFacts } from './manifests';
import { findMp4Length } from './mp4Length';

type Get = (headers?: Record<string, string>) => Promise<Response>;

async function lengthOfFile(start: Uint8Array, get: Get) {
  const { durationSec, nextBoxAt } = findMp4Length(start);
  if (nextBoxAt === undefined) return durationSec;
  const response = await get({ Range: `bytes=${nextBoxAt}-${nextBoxAt + SNIFF_BYTES - 1}` });
  return findMp4Length(await readBounded(response, response.status === 206 ? SNIFF_BYTES : 0)).durationSec;
}

async function readReply(response: Response, finalUrl: string, get: Get): Promise<LinkFacts> {
  const contentType = response.headers.get('content-type') ?? '';
  const isFile = contentType.startsWith('video/') && !/mpegurl|mp2t/i.test(contentType);
  const bytes = await readBounded(response, isFile ? SNIFF_BYTES : limits.manifest);
  const shown = formatOfBytes(bytes);
  if (isStreamFormat(shown)) {
    return {
      format: shown,
      ...readManifest(new TextDecoder().decode(bytes), finalUrl, bytes.length < limits.manifest),
    };
  }
  const format = shown && shown !== 'part' ? shown : formatOfType(contentType);
  // Without the page's cookies many links lead to one sign-in page, which does not make them one video.
  if (!format) return { isNoVideo: /^(text\/html|image|audio)/.test(contentType) };
  return { format, finalUrl, durationSec: await lengthOfFile(bytes, get) };
}

/** Requests the start of a link, as a TV would, to learn what it is. */
export async function lookUp(fetch: Fetch, link: string, pageUrl: string, signal: AbortSignal): Promise<LinkFacts> {
  const reached = await followLink(fetch, link, pageUrl, { signal });
  if (!reached) return {};
  const { response, url } = reached;
  const get: Get = (headers) => fetch(url, { headers, signal, redirect: 'manual' });
  if (response.ok) return readReply(response, response.url || url, get);
  await readBounded(response, 0);
  return { isNoVideo: [404, 410].includes(response.status) };
}
