import type { Fetch } from '../../ports/fetch';
import { lookUp } from '../detection/links/lookUp';
import { isDirectMediaLink } from '../detection/pageDetection';

const LOOK_MS = 5_000;

/** Whether a link that the page view cannot show is a video, by its path or else by its first bytes. */
export async function isVideoDownload(fetch: Fetch, url: string): Promise<boolean> {
  if (isDirectMediaLink(url)) return true;
  const request = new AbortController();
  const deadline = setTimeout(() => request.abort(), LOOK_MS);
  // The page view has requested this address already, so it stands as its own page.
  const facts = await lookUp(fetch, url, url, request.signal).catch(() => null);
  clearTimeout(deadline);
  // On iOS a body that is no longer read goes on downloading until its request is aborted.
  request.abort();
  return Boolean(facts?.format);
}
