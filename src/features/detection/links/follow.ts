import type { Fetch } from '../../../ports/fetch';
import { readBounded } from '../../../shared/readBounded';
import { mayRequest, webUrl } from './urls';

const MAX_REDIRECTS = 5;

/** Requests a link that a page gave, checking each redirect. Null when it leads where that page may not send the app. */
export async function followLink(fetch: Fetch, link: string, pageUrl: string, init: RequestInit) {
  let url = webUrl(link);
  for (let step = 0; url && step <= MAX_REDIRECTS && mayRequest(url, pageUrl); step++) {
    const response = await fetch(url, { ...init, redirect: 'manual' });
    if (response.ok || response.status >= 400) return { response, url };
    await readBounded(response, 0);
    url = webUrl(response.headers.get('location') ?? undefined, url);
  }
  return null;
}
