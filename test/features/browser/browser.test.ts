import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createBrowser } from '../../../src/features/browser/browser';
import { openRecentSites } from '../../../src/features/browser/recentSites';
import { createNotices } from '../../../src/features/notices/notices';
import '../../../src/i18n';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { mountPage } from './scriptedPage';

const HOME = 'https://films.example/';
const VALLEY = 'https://films.example/valley';
const CLIP = 'https://cdn.example/clip.mp4';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const fetch = vi.fn(
  async (url) => new Response('bytes', { headers: { 'content-type': new URL(url).searchParams.get('type') ?? '' } }),
);

async function browsing(url = HOME) {
  const [notices, messages] = [createNotices(), []];
  notices.on('shown', ({ message }) => messages.push(message));
  const system = { openInOtherApp: vi.fn(async () => {}) };
  const recentSites = await openRecentSites(createMemoryRepository());
  const browser = createBrowser({ fetch, system, notices, recentSites });
  browser.open(url);
  const page = mountPage(browser);
  page.navigate({ title: 'Open Films' });
  const address = () => browser.store.getState().visit.store.getState().url;
  return { browser, page, system, messages, recentSites, address, now: browser.store.getState };
}

describe('back and forward', () => {
  it("walk the page view's own list, then on to the start page and back again", async () => {
    const { browser, page, address, now } = await browsing();
    page.navigate({ url: VALLEY, canGoBack: true });
    browser.goBack();
    expect(page.handle.goBack).toHaveBeenCalledOnce();

    page.navigate({ url: HOME, canGoBack: false });
    expect(browser.goBack()).toBe(true);
    expect(now().visit.kind).toBe('start');
    expect(browser.goBack()).toBe(false);

    browser.goForward();
    expect(address()).toBe(HOME);
  });

  it('first leave the address bar, keeping the page', async () => {
    const { browser, address, now } = await browsing();
    browser.setDraft('sunse');
    browser.goBack();
    expect([now().draft, address()]).toEqual([null, HOME]);
  });

  it('forget earlier visits when history is cleared', async () => {
    const { browser, recentSites, now } = await browsing();
    browser.openAfresh(VALLEY);
    expect(recentSites.all()).toHaveLength(1);
    await browser.forgetPast();
    browser.goBack();
    expect([now().visit.kind, recentSites.all()]).toEqual(['start', []]);
  });
});

it('does not reload a page that is asked for while it shows', async () => {
  const { browser, page } = await browsing();
  browser.show(HOME);
  browser.show(VALLEY);
  expect(page.handle.open.mock.calls).toEqual([[VALLEY]]);
});

describe("a video's own link", () => {
  it('goes straight to the sheet when typed, and belongs to no page', async () => {
    const { browser, address, now } = await browsing();
    browser.open(CLIP);
    expect(now()).toMatchObject({ isSheetOpen: true, visit: { kind: 'link' } });
    expect(now().visit.findings.getState().videos).toMatchObject([{ mediaUrl: CLIP, pageUrl: CLIP }]);

    browser.setSheetOpen(false);
    browser.goBack();
    expect(address()).toBe(HOME);
  });

  it('raises the sheet only once when the page keeps asking for it', async () => {
    const { browser, page, now } = await browsing();
    expect(page.shouldLoad({ url: CLIP, isTopFrame: true })).toBe(false);
    expect(now().isSheetOpen).toBe(true);
    expect(page.videos()).toMatchObject([{ mediaUrl: CLIP, pageUrl: HOME }]);

    browser.setSheetOpen(false);
    page.navigate({ url: `${HOME}#again` });
    page.shouldLoad({ url: CLIP, isTopFrame: true });
    expect(now().isSheetOpen).toBe(false);
  });
});

it.each([
  ['video/mp4', 1, []],
  ['application/zip', 0, [expect.stringContaining('is a download')]],
])('lists a download of %s only if it is a video', async (type, listed, said) => {
  const { page, messages, now } = await browsing();
  page.onDownload(`${HOME}get?type=${type}`);
  await vi.advanceTimersByTimeAsync(200);
  expect([page.videos().length, now().isSheetOpen, messages]).toEqual([listed, listed > 0, said]);
  expect(fetch.mock.calls.filter(([, { signal }]) => !signal.aborted)).toEqual([]);
});

describe('what is blocked', () => {
  it('opens a pop-up only when allowed', async () => {
    const { browser, page } = await browsing();
    page.onOpenWindow(VALLEY);
    expect(page.handle.open).not.toHaveBeenCalled();

    browser.allow(page.now().blocked);
    expect(page.handle.open).toHaveBeenCalledWith(VALLEY);
    expect(page.now().blocked).toBeNull();
  });

  it('opens a tapped link in place, but not an advert that rides on the tap', async () => {
    const { page } = await browsing();
    page.onMessage(JSON.stringify({ sofabeam: 'tap', kind: 'tap', url: VALLEY }));
    page.onOpenWindow('https://adverts.example/');
    page.onOpenWindow(VALLEY);
    expect(page.handle.open.mock.calls).toEqual([[VALLEY]]);
  });

  it('reaches another app only when allowed, and says when none takes the link', async () => {
    const { browser, page, system, messages } = await browsing();
    expect(page.shouldLoad({ url: 'openfilms://festival', isTopFrame: true })).toBe(false);
    expect(system.openInOtherApp).not.toHaveBeenCalled();

    system.openInOtherApp.mockRejectedValue(new Error('No activity found'));
    browser.allow(page.now().blocked);
    await vi.advanceTimersByTimeAsync(0);
    expect(messages).toEqual(['No app on this phone opens that link.']);
  });
});

describe('a page that fails', () => {
  it.each([
    [404, 'notFound'],
    [410, 'notFound'],
    [502, 'siteError'],
    [401, null],
    [403, null],
    [503, null],
  ])('with status %i has the problem %s', async (status, problem) => {
    const { page } = await browsing();
    page.onFailure({ kind: 'status', url: VALLEY, status });
    // Android tells of the status before it tells of the navigation.
    page.navigate({ url: VALLEY, loading: true });
    page.navigate();
    expect(page.now().problem).toBe(problem);
  });

  it('keeps its address, retries it, and is not a recent site', async () => {
    const { browser, page, recentSites } = await browsing();
    await vi.advanceTimersByTimeAsync(1000);
    page.navigate({ url: 'https://gone.example/', loading: true });
    page.navigate();
    page.onFailure({ kind: 'unreachable', url: 'https://gone.example/' });
    page.navigate({ url: HOME });
    await vi.advanceTimersByTimeAsync(1000);
    expect(page.now()).toMatchObject({ url: 'https://gone.example/', problem: 'unreachable' });
    expect(recentSites.all()).toMatchObject([{ url: HOME, title: 'Open Films' }]);

    browser.reload();
    expect(page.handle.open).toHaveBeenCalledWith('https://gone.example/');
    expect(page.now().problem).toBeNull();
  });

  it('gets a new page view after a crash', async () => {
    const { browser, page, now } = await browsing();
    page.navigate({ url: VALLEY, canGoBack: true });
    const { visitKey } = now();
    page.onFailure({ kind: 'crashed' });
    browser.reload();
    expect(now().visitKey).not.toBe(visitKey);
    expect(now().visit.viewProps.initialUrl).toBe(VALLEY);
  });
});

it("pauses the page's player for its own video, and not for one from elsewhere", async () => {
  const { browser, page } = await browsing(VALLEY);
  browser.handOver({ mediaUrl: CLIP, pageUrl: 'https://docs.example/' });
  expect(page.handle.run).not.toHaveBeenCalled();
  browser.handOver({ mediaUrl: CLIP, pageUrl: VALLEY });
  expect(page.handle.run).toHaveBeenCalledOnce();
});
