import { homeTvs } from '../../../dev/home';
import { expect, test } from './fixture';

export const button = (within, name) => within.getByRole('button', { name, exact: true });

/** Declares the tests once for each protocol. */
export function onBothProtocols(declare, setup = {}) {
  for (const [protocol, tv] of Object.entries({ DLNA: homeTvs.livingRoom, 'Google Cast': homeTvs.bedroom })) {
    test.describe(protocol, () => {
      test.use({ setup: { tvs: [tv], ...setup } });
      declare();
    });
  }
}

export const remoteShows = (page, state) => expect(page.getByRole('status').filter({ hasText: state })).toBeVisible();

export const shownPosition = async (page) =>
  Number(await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuenow'));

/** Skips there with the TV's own remote, and waits until the phone has followed. */
export async function skipTo({ page, tv }, positionSec) {
  tv.player.seek(positionSec);
  await expect.poll(() => shownPosition(page), { intervals: [50] }).toBeGreaterThanOrEqual(positionSec);
}

/** Leaves the film that is playing at exactly this position, and the TV stopped. */
export async function leaveAt(world, positionSec) {
  world.tv.player.pause();
  await skipTo(world, positionSec);
  await button(world.page, 'Stop').click();
  await expect.poll(() => world.tv.player.snapshot().state, { intervals: [50] }).toBe('stopped');
}

/**
 * Takes the steps and expects the TV to load something and play it from within 2 s of the position. That is read as the
 * TV starts or seeks, so a slow machine does not add to it.
 */
export async function expectPlayFrom({ page, tv }, positionSec, steps) {
  const { loadCount } = tv.player.snapshot();
  let latest;
  const unsubscribe = tv.player.on('changed', (snapshot) => (latest = snapshot));
  await steps();
  const offBy = () =>
    latest?.loadCount > loadCount && latest.state === 'playing' ? Math.abs(latest.positionSec - positionSec) : Infinity;
  await expect.poll(offBy, { intervals: [50] }).toBeLessThanOrEqual(2);
  unsubscribe();
  await remoteShows(page, 'Playing');
  return latest;
}

export async function openHistory({ app, page }) {
  await app.openTab('Browser');
  await button(page, 'History').click();
}

/** A History row or a card on the shelf. Its name starts with its title. */
export const entryNamed = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export const openSheet = (page, count = 1) => button(page, `Videos found (${count})`).click();
