import { expect, test } from './support/fixture';
import {
  button,
  entryNamed,
  expectPlayFrom,
  leaveAt,
  onBothProtocols,
  openHistory,
  openSheet,
} from './support/watching';

const VALLEY = 'Valley of the Long Light';
const addressOf = (page) => page.getByLabel('Search or enter address');
const heading = (page, name) => page.getByRole('heading', { name });

onBothProtocols(() => {
  test('Acceptance 2: a web video picked in the Browser plays on the TV and enters History', async ({
    world,
    app,
    page,
    site,
  }) => {
    await app.connect();
    await app.browse('/valley');
    const player = (await app.webPage()).locator('video');
    await player.evaluate((video) => video.play());
    await openSheet(page);
    await expect(page.getByText('mp4', { exact: true })).toBeVisible();

    const onTv = await expectPlayFrom(world, 0, () => button(page, `Cast: ${VALLEY}`).click());

    expect(onTv).toMatchObject({ url: `${site.url}/media/valley.mp4`, title: VALLEY });
    await expect(player).toHaveJSProperty('paused', true);
    await openHistory(world);
    await expect(entryNamed(page, VALLEY)).toContainText('/valley');
    expect(await app.records('history')).toHaveLength(1);
  });
});

test('Acceptance 3: casting a video again updates its one History entry', async ({ world, app, page }) => {
  await app.connect();
  await app.cast('/valley');
  await leaveAt(world, 250);
  const [before] = await app.records('history');

  await app.openTab('Browser');
  await openSheet(page);
  await expectPlayFrom(world, 250, () => button(page, `Resume at 4:10: ${VALLEY}`).click());
  await app.openTab('Browser');
  await openSheet(page);
  await expectPlayFrom(world, 0, () => button(page, `Start over: ${VALLEY}`).click());

  const entries = await app.records('history');
  expect(entries).toMatchObject([{ id: before.id }]);
  expect(Date.parse(entries[0].playedAt)).toBeGreaterThan(Date.parse(before.playedAt));
});

test('a pasted video link goes straight to the sheet, and a TV is picked on the way', async ({
  world,
  app,
  context,
  page,
  site,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), ` ${site.url}/media/valley.mp4\n`);
  await app.openTab('Browser');
  await button(page, 'Paste and go').click();
  await button(page, /^Cast: /).click();

  const onTv = await expectPlayFrom(world, 0, () => button(page, /^Living Room/).click());

  expect(onTv.url).toBe(`${site.url}/media/valley.mp4`);
});

test('the list follows the viewer from page to page, and a page outlives a change of tab', async ({
  app,
  page,
  site,
}) => {
  await app.openTab('Browser');
  await button(page, /^Open Films/).click();
  await app.tapInPage((web) => web.getByRole('link', { name: 'Live', exact: true }));
  await openSheet(page);
  await expect(page.getByText('m3u8', { exact: true })).toBeVisible();
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible();
  await button(page, 'Close').click();

  const web = await app.webPage();
  const loadedAt = await web.evaluate(() => performance.timeOrigin);
  await app.openTab('Cast');
  await page.setViewportSize({ width: 844, height: 390 });
  await app.openTab('Browser');
  await expect(button(page, 'Videos found (1)')).toBeVisible();
  expect(await web.evaluate(() => performance.timeOrigin)).toBe(loadedAt);

  await button(page, 'Previous page').click();
  await expect(addressOf(page)).toHaveValue(`${site.url}/`);
  await expect(button(page, /^Videos found/)).toBeHidden();
  await button(page, 'Next page').click();
  await expect(button(page, 'Videos found (1)')).toBeVisible();
  await expect(button(page, 'Reload')).toBeVisible();

  await addressOf(page).click();
  await button(page, 'Start page').click();
  await expect(button(page, /^Harbour Camera/)).toBeVisible();
});

test('pop-ups and other apps wait for "Open", and a tapped link opens in place', async ({ app, page, phone, site }) => {
  await app.browse('/festival');
  await expect(page.getByText('Pop-up blocked')).toBeVisible();

  await app.tapInPage((web) => web.getByRole('link', { name: 'Open in our app' }));
  await expect(page.getByText('Link to another app blocked')).toBeVisible();
  expect(phone.state().openedLinks).toEqual([]);
  await button(page, 'Open').click();
  await expect.poll(() => phone.state().openedLinks).toEqual(['openfilms://festival']);

  await app.tapInPage((web) => web.getByRole('link', { name: 'Watch the opening film' }));
  await expect(addressOf(page)).toHaveValue(`${site.url}/valley`);

  await app.browse('/festival');
  await button(page, 'Open').click();
  await expect(addressOf(page)).toHaveValue(`${site.url}/offer`);
});

test('a missing page, no connection, a crash and an uncastable video each say so', async ({ app, page, phone }) => {
  await app.browse('/nowhere');
  await expect(heading(page, 'Page not found')).toBeVisible();

  phone.setWifi(false);
  await app.browse('/aurora');
  await expect(heading(page, "You're offline")).toBeVisible();
  phone.setWifi(true);
  await button(page, 'Retry').click();
  await expect(button(page, "This video can't be cast")).toBeVisible();

  await app.crashWebPage();
  await button(page, 'Reload the page').click();
  await button(page, "This video can't be cast").click();
  await expect(page.getByText('there is no link for a TV to open')).toBeVisible();
  await button(page, 'Try screen mirroring').click();
  await expect(heading(page, 'Mirroring Guide')).toBeVisible();
});
