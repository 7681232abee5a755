import { expect, test } from './support/fixture';
import { entryFor, someEvenings } from './support/historyEntries';
import {
  button,
  entryNamed,
  expectPlayFrom,
  leaveAt,
  onBothProtocols,
  openHistory,
  openSheet,
  remoteShows,
  shownPosition,
  skipTo,
} from './support/watching';

const VALLEY = 'Valley of the Long Light';
const timings = { pollMs: 200, pausedPollMs: 200, slowStartMs: 1000, renewalMs: 800 };
const savedPositions = async (app) => (await app.records('history')).map(({ lastPositionSec }) => lastPositionSec);

function journeys() {
  test('Journey 0: resume after a restart', async ({ world, app, page }) => {
    await app.connect();
    await app.cast('/valley');
    await leaveAt(world, 300);

    await app.restart();
    await openHistory(world);

    await expect(entryNamed(page, VALLEY)).toContainText('5 min left');
    await expectPlayFrom(world, 300, () => entryNamed(page, VALLEY).click());
  });

  test('Journey 1: one tap renews an expired link and resumes', async ({ world, app, page, site }) => {
    await app.connect();
    await app.cast('/salt-road');
    await leaveAt(world, 250);
    const [before] = await app.records('history');
    site.expireLinks();

    await app.openTab('Cast');
    const { url } = await expectPlayFrom(world, 250, () => entryNamed(page, 'The Salt Road').click());

    expect(url).not.toBe(before.mediaUrl);
    expect(await app.records('history')).toMatchObject([{ id: before.id, mediaUrl: url }]);
  });

  test('Journey 2: a page that needs a tap on play says so, then goes on by itself', async ({
    world,
    app,
    page,
    site,
  }) => {
    await app.seed({ history: [entryFor(site, 'lighthouse')] });
    await app.connect();
    await entryNamed(page, 'The Last Lighthouse').click();
    await expect(page.getByText('Press play on the page', { exact: true })).toBeVisible();

    await expectPlayFrom(world, 250, () => app.tapInPage((web) => button(web, 'Play')));

    expect(await app.records('history')).toHaveLength(1);
    await expect((await app.webPage()).locator('video')).toHaveJSProperty('paused', true);
  });

  test('Journey 3: a page or video that is gone is named, and nothing plays in its place', async ({
    app,
    page,
    site,
    tv,
  }) => {
    const history = [entryFor(site, 'valley'), entryFor(site, 'salt-road')];
    await app.seed({ history });
    await app.connect();
    const loaded = new Set();
    tv.player.on('changed', ({ url }) => url && loaded.add(url));
    site.takeDown('valley');
    site.replaceVideo('salt-road');

    await entryNamed(page, VALLEY).click();
    await expect(page.getByRole('alert')).toContainText("The video's page is gone");
    await app.openTab('Cast');
    await entryNamed(page, 'The Salt Road').click();
    await expect(page.getByRole('alert')).toContainText('This page no longer has the video');
    await expect(button(page, 'Videos found (1)')).toBeVisible();

    expect([...loaded]).toEqual(history.map(({ mediaUrl }) => mediaUrl));
    expect(tv.player.snapshot().state).toBe('stopped');
    expect(await savedPositions(app)).toEqual([250, 250]);
  });

  test('Journey 4: two episodes on one page keep their own entries and positions', async ({
    world,
    app,
    page,
    site,
  }) => {
    await app.connect();
    await app.browse('/northern-passage');
    for (const positionSec of [100, 200]) {
      await app.openTab('Browser');
      await openSheet(page, 2);
      await expectPlayFrom(world, 0, () =>
        button(page, /^Cast: /)
          .first()
          .click(),
      );
      await leaveAt(world, positionSec);
    }
    site.expireLinks();

    await app.openTab('Cast');
    const first = await expectPlayFrom(world, 100, () => button(page, /6 min left$/).click());
    await app.openTab('Browser');
    await openSheet(page, 2);
    const second = await expectPlayFrom(world, 200, () => button(page, /^Resume at 3:20/).click());

    expect([first.url, second.url]).toEqual([expect.stringMatching(/-1\.mp4$/), expect.stringMatching(/-2\.mp4$/)]);
    expect(await app.records('history')).toHaveLength(2);
  });

  test('Journey 5: after a kill, the app rejoins the film that the TV is still playing', async ({ app, page, tv }) => {
    await app.connect();
    await app.cast('/valley');
    await app.kill();
    tv.player.seek(400);

    await app.launch();
    await button(page, `Open the Remote: ${VALLEY}`).click();
    await remoteShows(page, 'Playing');
    await button(page, 'Pause').click();

    await expect.poll(tv.player.snapshot).toMatchObject({ state: 'paused', loadCount: 1 });
    const { positionSec } = tv.player.snapshot();
    expect(positionSec).toBeGreaterThan(400);
    await expect.poll(async () => Math.abs((await shownPosition(page)) - positionSec)).toBeLessThanOrEqual(1);
  });

  test('Journey 6: after a kill with the TV switched off, resume is at most 5 s behind', async ({
    world,
    app,
    page,
    tv,
  }) => {
    await app.connect();
    await app.cast('/valley');
    for (const positionSec of [200, 203, 206, 209]) await skipTo(world, positionSec);
    const lastSeenSec = await shownPosition(page);
    await app.kill();
    await tv.restart();

    await app.launch();
    const [savedSec] = await savedPositions(app);
    const { positionSec } = await expectPlayFrom(world, savedSec, () => entryNamed(page, VALLEY).click());

    expect(Math.round(positionSec)).toBeGreaterThanOrEqual(lastSeenSec - 5);
  });

  test('Journey 7: a TV that ignores or refuses the seek does not cost the saved position', async ({
    world,
    app,
    page,
    site,
    tv,
  }) => {
    await app.seed({ history: [entryFor(site, 'valley')] });
    await app.connect();

    tv.setQuirks({ cannotSeek: true, ignoresStartPosition: true });
    await entryNamed(page, VALLEY).click();
    await expect(page.getByRole('alert')).toContainText("wouldn't skip to where you left off");
    expect(tv.player.snapshot()).toMatchObject({ state: 'playing', positionSec: expect.closeTo(0, -2) });
    await leaveAt(world, 60);
    expect(await savedPositions(app)).toEqual([250]);

    tv.setQuirks({ cannotSeek: false, ignoresSeeks: 1 });
    await app.openTab('Cast');
    await expectPlayFrom(world, 250, () => entryNamed(page, VALLEY).click());
    expect((await savedPositions(app))[0]).toBeGreaterThanOrEqual(250);
  });

  test("Journey 8: someone else's cast leaves our position alone", async ({ world, app, page, site, tv }) => {
    await app.connect();
    await app.cast('/valley');
    await skipTo(world, 250);

    const leftAtSec = tv.player.snapshot().positionSec;
    await tv.castFromElsewhere(`${site.url}/media/night-train.mp4`);

    await expect(page.getByText('Something else is on the TV now')).toBeVisible();
    await expect.poll(tv.player.snapshot).toMatchObject({ state: 'playing', durationSec: expect.closeTo(420, 0) });
    const [savedSec] = await savedPositions(app);
    expect(savedSec).toBeGreaterThanOrEqual(250);
    expect(savedSec).toBeLessThanOrEqual(leftAtSec + 1);
  });

  test('Journey 9: a film watched to the end shows as watched and casts from the start', async ({
    world,
    app,
    page,
    tv,
  }) => {
    await app.connect();
    await app.cast('/valley');
    await skipTo(world, 580);
    tv.player.seek(599);
    await remoteShows(page, 'Stopped');

    await openHistory(world);
    await expect(entryNamed(page, VALLEY)).toContainText('Watched');
    await expectPlayFrom(world, 0, () => entryNamed(page, VALLEY).click());
  });
}

onBothProtocols(journeys, { timings });

async function swipeAway(page, title) {
  await entryNamed(page, title).hover();
  const { x, y, width, height } = await entryNamed(page, title).boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await entryNamed(page, title).waitFor({ state: 'detached' });
}

async function choose(page, title, action) {
  await button(page, `More for ${title}`).click();
  await button(page, action).click();
}

test('History is grouped by day, searches, queues, opens a page and clears everywhere', async ({
  world,
  app,
  page,
  site,
}) => {
  const rows = button(page, /^More for /);
  await app.seed({
    history: someEvenings(site),
    recentSites: [{ id: 'films', url: site.url, title: 'Films', visitedAt: 0 }],
  });
  await button(page, 'Show all of History').click();
  await expect(page.getByRole('heading')).toContainText(['History', 'Today', 'Yesterday']);
  await expect(button(page, /^LIVE.*Harbour Camera/)).toBeVisible();

  await page.getByLabel('Search history').fill('LIGHT valley');
  await expect(rows).toHaveCount(1);
  await choose(page, VALLEY, 'Add to queue');
  await expect.poll(() => app.records('queue')).toMatchObject([{ video: { title: VALLEY } }]);
  await choose(page, VALLEY, 'Open page');
  await expect(page.getByLabel('Search or enter address')).toHaveValue(`${site.url}/valley`);
  await button(page, 'Previous page').click();
  await expect(page.getByRole('heading', { name: /Continue watching|Recent sites/ })).toHaveCount(2);

  await openHistory(world);
  await swipeAway(page, VALLEY);
  await swipeAway(page, 'Northern Passage');
  await expect(rows).toHaveCount(4);
  await button(page, 'Clear all').click();
  await button(page.getByLabel('Clear all history?'), 'Clear all').click();
  await button(page, 'Find a video').click();
  await expect(button(page, 'Paste and go')).toBeVisible();
  await expect(page.getByRole('heading', { name: /Continue watching|Recent sites/ })).toHaveCount(0);
  expect([await app.records('history'), await app.records('recentSites')]).toEqual([[], []]);
});

test('a deleted entry comes back by Undo, but not because its video is still playing', async ({ world, app, page }) => {
  await app.connect();
  await app.cast('/valley');
  await openHistory(world);

  await swipeAway(page, VALLEY);
  await button(page, 'Undo').click();
  await choose(page, VALLEY, 'Delete');

  await button(page, `Open the Remote: ${VALLEY}`).click();
  await leaveAt(world, 250);
  expect(await app.records('history')).toEqual([]);
  expect(world.tv.player.snapshot().loadCount).toBe(1);
});
