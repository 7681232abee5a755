import { orderBy } from 'es-toolkit/array/orderBy';
import { z } from 'zod';
import type { Repository } from '../../ports/repository';
import { openCollection, type Collection } from '../storage/collection';
import { LONGEST_ADDRESS, siteName } from './address';

const MOST_SITES = 8;
const LONGEST_TITLE = 200;

const recentSiteSchema = z.object({ id: z.string(), url: z.string(), title: z.string(), visitedAt: z.number() });

/** The page last seen on a site. `id` is the site's name. */
export type RecentSite = z.infer<typeof recentSiteSchema>;

export interface RecentSites extends Pick<Collection<RecentSite>, 'all' | 'subscribe' | 'remove'> {
  visit(page: { url: string; title: string }): Promise<void>;
  clear(): Promise<void>;
}

export const newestSitesFirst = (sites: readonly RecentSite[]) => orderBy(sites, ['visitedAt'], ['desc']);

export async function openRecentSites(repository: Repository): Promise<RecentSites> {
  const sites = await openCollection(repository, 'recentSites', recentSiteSchema);

  return {
    all: sites.all,
    subscribe: sites.subscribe,
    remove: sites.remove,
    clear: () => sites.remove(sites.all().map(({ id }) => id)),
    async visit({ url, title }) {
      if (url.length > LONGEST_ADDRESS || !URL.canParse(url)) return;
      const { href } = Object.assign(new URL(url), { username: '', password: '' });
      const site = { id: siteName(url), url: href, title: title.slice(0, LONGEST_TITLE), visitedAt: Date.now() };
      const others = newestSitesFirst(sites.all()).filter(({ id }) => id !== site.id);
      await Promise.all([sites.put([site]), sites.remove(others.slice(MOST_SITES - 1).map(({ id }) => id))]);
    },
  };
}
