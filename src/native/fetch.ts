import { fetch } from 'expo/fetch';
import type { Fetch } from '../ports/fetch';

/** Asks as a TV would. By default it would send cookies, and a cached reply could make a dead link or TV look alive. */
export const plainFetch: Fetch = (url, init) => {
  const headers = new Headers(init?.headers);
  headers.set('Cache-Control', 'no-cache');
  const isCacheable = init?.body == null;
  return fetch(url, { ...init, ...(isCacheable && { headers }), credentials: 'omit' });
};
