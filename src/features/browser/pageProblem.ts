import type { PageFailure } from '../../ports/pageView';

export type PageProblem = 'offline' | 'unreachable' | 'insecure' | 'notFound' | 'siteError' | 'crashed';

/** Null when the site's own page must show: sign-ins and "are you human?" checks come as 401, 403, 429 or 503. */
export function problemOf(failure: PageFailure): PageProblem | null {
  if (failure.kind !== 'status') return failure.kind;
  if ([404, 410].includes(failure.status)) return 'notFound';
  return [500, 502, 504].includes(failure.status) ? 'siteError' : null;
}
