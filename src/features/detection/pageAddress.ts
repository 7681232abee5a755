import { isSameLink } from '../../shared/sameLink';
import { withoutQuery } from '../../shared/videoFormats';

const MAX_VISITS = 10;

/** The page view's latest URLs, newest first. */
export const withVisit = (visited: string[], url: string) =>
  visited[0] === url ? visited : [url, ...visited].slice(0, MAX_VISITS);

/**
 * The page view's URL for the document that reported `address`, or undefined if the view has left that page.
 * Navigation events and messages arrive in either order, and a page can claim any address, so the claim only chooses
 * among URLs that the view itself has given.
 */
export function pageUrlFor(address: string | undefined, visited: string[]): string | undefined {
  const [current = ''] = visited;
  const claimed = visited.find((url) => address && isSameLink(url.replace(/#.*/, ''), address)) ?? current;
  // Players write their position into the query, which must not make the list blink.
  return withoutQuery(claimed) === withoutQuery(current) ? claimed : undefined;
}
