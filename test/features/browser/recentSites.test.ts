import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { newestSitesFirst, openRecentSites } from '../../../src/features/browser/recentSites';
import { createMemoryRepository } from '../../fakes/memoryRepository';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function afterVisiting(...pages) {
  const repository = createMemoryRepository();
  const sites = await openRecentSites(repository);
  for (const page of pages) {
    vi.advanceTimersByTime(1000);
    await sites.visit({ title: 'A page', ...page });
  }
  return newestSitesFirst((await openRecentSites(repository)).all());
}

it('keeps the last page of each site across a restart, newest first', async () => {
  const sites = await afterVisiting(
    { url: 'https://www.films.example/' },
    { url: 'https://docs.example/north' },
    { url: 'https://films.example/valley', title: 'Valley' },
  );
  expect(sites).toMatchObject([
    { id: 'films.example', url: 'https://films.example/valley', title: 'Valley' },
    { id: 'docs.example' },
  ]);
});

it('drops the oldest site for a ninth', async () => {
  const sites = await afterVisiting(...[...'abcdefghi'].map((name) => ({ url: `https://${name}.example/` })));
  expect(sites.map(({ id }) => id[0]).join('')).toBe('ihgfedcb');
});

it('stores no password and no endless title', async () => {
  const [site] = await afterVisiting({ url: 'http://me:secret@192.0.2.5/films', title: 'x'.repeat(1e6) });
  expect(site.url).toBe('http://192.0.2.5/films');
  expect(site.title).toHaveLength(200);
});
