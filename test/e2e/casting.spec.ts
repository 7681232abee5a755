import { expect, homeTvs, test } from './support/fixture';
import { asQueue, film, playQueue } from './support/queued';
import { button, expectPlayFrom, onBothProtocols, remoteShows, skipTo } from './support/watching';

const quickPolls = { pollMs: 200, pausedPollMs: 200, savePositionMs: 200 };
const quickToGiveUp = { ...quickPolls, commandMs: 2500 };

const slider = (page, name) => page.getByRole('slider', { name });
const heading = (page, name) => page.getByRole('heading', { name });
const expectTv = (tv, facts) => expect.poll(tv.player.snapshot, { intervals: [50] }).toMatchObject(facts);
const savedPosition = async (app) => (await app.records('history'))[0].lastPositionSec;
const expectQueue = (page, titles) => expect(button(page, /^Play now: /)).toHaveText(titles);

async function dragSlider(page, name, fraction) {
  const thumb = 18;
  const { x, y, width, height } = await slider(page, name).boundingBox();
  await page.mouse.move(x + thumb, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + thumb / 2 + (width - thumb) * fraction, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

async function playValley(world) {
  await playQueue(world, [film(world.site, 'valley')]);
  await remoteShows(world.page, 'Playing');
}

async function watchUntil(world, positionSec) {
  await playValley(world);
  world.tv.player.pause();
  await skipTo(world, positionSec);
  await remoteShows(world.page, 'Paused');
}

onBothProtocols(
  () => {
    test('Acceptance 1: the first scan lists the TV within 8 s', async ({ app, page, tv }) => {
      await button(page, 'Not connected').click();
      await button(page, 'Allow').click();

      const row = button(page, new RegExp(`^${tv.name}.`));
      await expect(row).toContainText(/Aurora 55 · DLNA|Chromecast · Google Cast/, { timeout: 8000 });
      await row.click();

      await expect(button(page, tv.name)).toBeVisible();
      await expect.poll(() => app.records('devices')).toMatchObject([{ name: tv.name, isLast: true }]);
      expect(tv.player.snapshot().state).toBe('idle');
    });
  },
  { permissions: { localNetwork: undefined } },
);

onBothProtocols(
  () => {
    test('Acceptance 6: the Remote seeks to 5:00 and sets the volume to 40', async ({ world, page, tv }) => {
      await playValley(world);

      await dragSlider(page, 'Position', 0.5);
      await expectTv(tv, { state: 'playing', positionSec: expect.closeTo(303, -1) });
      await dragSlider(page, 'Volume', 0.4);
      await expectTv(tv, { volume: 40 });
      await expect(slider(page, 'Volume')).toHaveAttribute('aria-valuenow', '40');

      await button(page, 'Mute').click();
      await expectTv(tv, { muted: true });
      await button(page, 'Unmute').click();
      await expectTv(tv, { muted: false, volume: 40 });
    });

    test('the phone follows the TV’s own remote, and the TV follows the phone', async ({ world, app, page, tv }) => {
      await watchUntil(world, 250);
      tv.player.setVolume(65);
      await expect(slider(page, 'Volume')).toHaveAttribute('aria-valuenow', '65');

      await button(page, 'Forward 10 seconds').dblclick();
      await expectTv(tv, { positionSec: 270 });
      await app.openTab('Cast');
      await expect(button(page, /^Open the Remote/)).toContainText(`${tv.name} · 4:30 / 10:00`);
      await button(page, 'Play').click();
      await expectTv(tv, { state: 'playing' });

      await button(page, /^Open the Remote/).click();
      tv.player.stop();
      await remoteShows(page, 'Stopped');
    });

    for (const [condition, complaint] of Object.entries({ slow: "didn't answer", refusing: "wouldn't carry on" })) {
      test(`a ${condition} TV gives a message, and Retry goes on from the same place`, async ({
        world,
        app,
        page,
        tv,
      }) => {
        await watchUntil(world, 250);
        tv.setCondition(condition);
        await button(page, 'Play').click();
        await expect(page.getByRole('alert')).toContainText(complaint);
        await expect.poll(() => savedPosition(app)).toBe(250);

        tv.setCondition('normal');
        await button(page, 'Retry').click();

        await expectTv(tv, { state: 'playing', loadCount: 1 });
        expect(tv.player.snapshot().positionSec).toBeGreaterThanOrEqual(250);
        await remoteShows(page, 'Playing');
      });
    }

    test('a TV unplugged mid-film gives a message, and Retry resumes it', async ({ world, app, page, tv }) => {
      await playValley(world);
      await skipTo(world, 250);
      tv.setCondition('unplugged');
      await expect(page.getByRole('alert')).toContainText(`Lost touch with ${tv.name}`);
      await expect.poll(() => savedPosition(app)).toBeGreaterThanOrEqual(250);

      await tv.restart();

      await expectPlayFrom(world, await savedPosition(app), () => button(page, 'Retry').click());
    });
  },
  { seedsFirst: true, timings: quickToGiveUp },
);

onBothProtocols(
  () => {
    test('auto-connect finds the last TV on a new port, and Disconnect lets it go', async ({ app, page, tv }) => {
      await app.connect();
      await expect.poll(() => app.records('devices')).toHaveLength(1);
      const [{ controlUrl }] = await app.records('devices');
      await app.kill();
      await tv.restart();
      await app.launch();

      await button(page, tv.name).click();
      await expect.poll(() => app.records('devices')).not.toMatchObject([{ controlUrl }]);
      await button(page, /^Disconnect/).click();
      await expect(button(page, /Last used/)).toBeVisible();
      await button(page, 'Back').click();
      await app.openTab('Remote');
      await expect(button(page, 'Connect a TV')).toBeVisible();
    });
  },
  { timings: quickToGiveUp },
);

test.describe('the queue', () => {
  test.use({ setup: { timings: quickPolls }, viewport: { width: 390, height: 1100 } });

  test('is reordered by dragging and by its menu, survives a restart, and plays to its end', async ({
    world,
    app,
    page,
    site,
    tv,
  }) => {
    await playQueue(
      world,
      ['valley', 'first-light', 'last-light', 'night-train'].map((slug) => film(site, slug)),
    );
    await remoteShows(page, 'Playing');

    const top = await button(page, 'Reorder First Light').boundingBox();
    const handle = button(page, /^Reorder Night Train/);
    const resting = await handle.boundingBox();
    await handle.hover();
    await page.mouse.down();
    await expect.poll(() => handle.boundingBox(), 'the row lifts').not.toEqual(resting);
    await page.mouse.move(top.x + 20, top.y + 5, { steps: 15 });
    await page.mouse.up();
    await expectQueue(page, [/Night Train/, /First Light/, /Last Light/]);

    await button(page, 'More for Last Light').click();
    await button(page, 'Move up').click();
    await expectQueue(page, [/Night Train/, /Last Light/, /First Light/]);
    await button(page, 'More for First Light').click();
    await button(page, 'Remove from queue').click();
    await expect.poll(() => app.records('queue')).toHaveLength(3);

    await app.restart();
    await app.openTab('Remote');
    await remoteShows(page, 'Playing');
    await expectQueue(page, [/Night Train/, /Last Light/]);
    expect(tv.player.snapshot().loadCount).toBe(1);

    const next = await expectPlayFrom(world, 0, () => button(page, 'Next').click());
    expect(next.title).toBe('Night Train to the Coast');
    tv.player.seek(418);
    await expectTv(tv, { title: 'Last Light', stopReason: 'ended' });
    await remoteShows(page, 'Stopped');
  });

  test('draws only part of 1,000 items, finds a TV for Play now, and asks before it is cleared', async ({
    world,
    app,
    page,
    site,
  }) => {
    const parts = Array.from({ length: 1000 }, (_, index) => film(site, 'valley', { title: `Part ${index + 1}` }));
    await app.seed({ queue: asQueue(parts) });
    await app.openTab('Remote');
    await button(page, 'Play now: Part 3').click();
    const onTv = await expectPlayFrom(world, 0, () => button(page, /^Living Room/).click());

    expect(onTv.title).toBe('Part 3');
    await expect(heading(page, 'Queue (999)')).toBeVisible();
    expect(await button(page, /^Play now: /).count()).toBeLessThan(100);

    await button(page, 'Clear queue').click();
    await button(page, 'Clear').click();
    await expect(page.getByText('Nothing is queued')).toBeVisible();
    await remoteShows(page, 'Playing');
  });
});

test.describe(() => {
  test.use({ setup: { tvs: [{ ...homeTvs.bedroom, quirks: { undiscoverable: true } }], timings: { scanMs: 500 } } });

  test('a TV that no search finds is added by its address', async ({ page, tv }) => {
    await button(page, 'Find my TV').click();
    await expect(heading(page, 'No TVs found')).toBeVisible();
    await button(page, /^Add by address/).click();

    await page.getByLabel('IP address').fill('127.0.0');
    await button(page, 'Connect').click();
    await expect(page.getByRole('alert')).toContainText('Enter four numbers');
    await page.getByLabel('IP address').fill(` 127.000.000.001:${tv.cast.port()} `);
    await button(page, 'Connect').click();

    await expect(button(page, 'Bedroom')).toBeVisible();
    await expect(button(page, 'Find my TV')).toBeHidden();
  });
});

test.describe(() => {
  test.use({ setup: { permissions: { localNetwork: 'denied' } } });

  test('without local-network access the picker leads to Settings, and searches on return', async ({ page }) => {
    await button(page, 'Not connected').click();
    await expect(heading(page, 'Discovery is blocked')).toBeVisible();

    await button(page, 'Open Settings').click();
    await page.getByRole('switch', { name: 'Local network' }).click();
    await button(page, /Back to Sofabeam/).click();

    await expect(button(page, /^Living Room/)).toBeVisible();
  });
});

test.describe('a video that will not play', () => {
  test.use({ setup: { tvs: [homeTvs.den] } });

  test('names a link that the site refuses', async ({ world, page, site }) => {
    await world.app.connect();
    await world.app.browse('/orchard');
    await button(page, /^Videos found/).click();
    await button(page, /^Cast: /).click();

    await expect(page.getByRole('alert')).toContainText('The site refused this link');
    await button(page, 'Try screen mirroring').click();
    await expect(heading(page, 'Mirroring Guide')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Dismiss').click();
    await expect(heading(page, 'Nothing is playing')).toBeVisible();
  });

  test('names a format that the TV lacks, and plays by the other protocol', async ({ world, page, site, tv }) => {
    tv.setQuirks({ formats: [], strictMetadata: true });
    await playQueue(world, [film(site, 'valley')]);

    await expect(page.getByRole('alert')).toContainText("Den can't play this format");
    await expectPlayFrom(world, 0, () => button(page, 'Try Google Cast').click());

    await button(page, 'Open page').click();
    await expect(page.getByLabel('Search or enter address')).toHaveValue(`${site.url}/valley`);
  });
});
