import { expect, homeTvs, test } from './support/fixture';
import { expectOnTv, heading, listed, openItem } from './support/media';
import { button, expectPlayFrom, remoteShows, shownPosition } from './support/watching';

const timings = { pollMs: 200, pausedPollMs: 200 };
const soon = (read) => expect.poll(read, { intervals: [50] });

async function letFinish({ page, tv }, title) {
  await expectOnTv(tv, { title, kind: 'audio' });
  await expect(heading(page, title)).toBeVisible();
  await button(page, 'Pause').waitFor();
  tv.player.seek(tv.player.snapshot().durationSec - 1.2);
}

test.use({ setup: { timings } });

test('Acceptance 7: the queue moves on to its second song, then stops', async ({ world, app, page, tv }) => {
  await app.connect();
  await button(page, 'Music').click();
  await listed(page, 'Kettle On').hover();
  await page.mouse.down();
  await page.getByText('Added to the queue').waitFor();
  await page.mouse.up();
  await button(page, 'More for Lamplight').click();
  await button(page, 'Add to queue').click();
  await button(page, 'Back').click();
  await app.openTab('Remote');
  await button(page, 'Play the queue').click();

  await letFinish(world, 'Kettle On');
  await letFinish(world, 'Lamplight');

  await remoteShows(page, 'Stopped');
  const { url, ...ended } = tv.player.snapshot();
  expect(ended).toMatchObject({ state: 'stopped', stopReason: 'ended', loadCount: 2 });
  await soon(() =>
    fetch(url, { method: 'HEAD' }).then(
      ({ status }) => status,
      () => 'closed',
    ),
  ).toBe('closed');
});

test('a song moves to the TV, where the Music Player’s controls go on driving it', async ({ world, page, tv }) => {
  await openItem(page, 'Music', 'Kettle On');
  await button(page, 'Cast').click();
  await listed(page, tv.name).click();
  await expectOnTv(tv, { title: 'Kettle On' });

  await button(page, 'Pause').click();
  await expectOnTv(tv, { state: 'paused' });
  await button(page, 'Next').click();
  await expect(button(page, 'Next')).toBeDisabled();
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await expect(page.getByText('Up next: Lamplight')).toBeVisible();
  await letFinish(world, 'Last Train Home');
  await expectOnTv(tv, { title: 'Lamplight' });
});

test('the TV follows a swipe and the slideshow, and a zoomed photo stays', async ({ app, page, tv }) => {
  async function swipeLeft() {
    await page.mouse.move(340, 400);
    await page.mouse.down();
    await page.mouse.move(40, 400, { steps: 6 });
    await page.mouse.up();
  }
  const shown = () => page.getByRole('img', { name: 'Lighthouse' }).boundingBox();

  await app.connect();
  await openItem(page, 'Photos', 'Valley');
  await expectOnTv(tv, { title: 'Valley', mime: 'image/jpeg' });
  await swipeLeft();
  await expectOnTv(tv, { title: 'Lighthouse' });

  await soon(async () => Math.round((await shown()).x)).toBe(0);
  const { width } = await shown();
  await page.mouse.dblclick(width / 2, 420);
  await soon(async () => (await shown()).width / width).toBeCloseTo(2.5);
  await swipeLeft();
  await soon(async () => (await shown()).x).toBeLessThan(-width);
  await expect(heading(page, 'Lighthouse')).toBeVisible();

  await page.getByRole('radio', { name: '3 s' }).click();
  await button(page, 'Start slideshow').click();
  await expectOnTv(tv, { title: 'Orchard' });
});

test.describe('as an iPhone, with Google Cast', () => {
  test.use({ setup: { timings, canRunInBackground: false, tvs: [homeTvs.bedroom] } });

  test('a video plays on the phone, and goes on from there on the TV with the screen kept on', async ({
    world,
    page,
    phone,
    tv,
  }) => {
    await openItem(page, 'Videos', 'Apple harvest');
    const video = page.locator('video');
    await soon(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
    await video.evaluate((element) => {
      element.pause();
      element.currentTime = 90;
    });

    await button(page, 'Cast').click();
    await expectPlayFrom(world, 90, () => listed(page, tv.name).click());
    await expect(page.getByText(/^Keep Sofabeam open/)).toBeVisible();
    expect(phone.state().wakeLocks).toBe(1);

    await button(page, 'Stop').click();
    await soon(() => phone.state().wakeLocks).toBe(0);
  });
});

test.describe('with no Wi-Fi', () => {
  test.use({ setup: { hasWifi: false } });

  test('Acceptance 11: a banner appears, casting is disabled, and local music still plays', async ({ page }) => {
    await expect(page.getByText('No Wi-Fi', { exact: true })).toBeVisible();
    await button(page, 'Music').click();
    await button(page, 'More for Lamplight').click();
    await expect(button(page, 'Cast')).toBeDisabled();
    await button(page, 'Play on this phone').click();

    await soon(() => shownPosition(page)).toBeGreaterThan(0);
    await expect(button(page, 'Cast')).toBeDisabled();
    expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('Lamplight');

    await button(page, 'Next').click();
    await button(page, 'Close the player').click();
    await button(page, 'Open the Music Player: Slow Tide').click();
    await soon(() => shownPosition(page)).toBeGreaterThan(0);
  });
});
