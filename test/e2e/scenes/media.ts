import { heading, listed, openItem } from '../support/media';
import { button } from '../support/watching';

const openList =
  (list, waitFor) =>
  async ({ page }) => {
    await button(page, list).click();
    await waitFor(page).waitFor();
  };

export const scenes = [
  { name: 'videos', arrange: openList('Videos', (page) => listed(page, 'Apple harvest')) },
  {
    name: 'photos shared in part',
    setup: { permissions: { photoLibrary: 'limited' } },
    async arrange({ page }) {
      await button(page, 'Photos').click();
      await button(page, 'Choose more').click({ clickCount: 3 });
      await listed(page, 'Harbour').waitFor();
    },
  },
  {
    name: 'music with a song playing',
    async arrange({ page }) {
      await openItem(page, 'Music', 'Slow Tide');
      await button(page, 'Close the player').click();
      await button(page, 'Pause').waitFor();
    },
  },
  {
    name: 'music player',
    async arrange({ app, page }) {
      await app.connect();
      await openItem(page, 'Music', 'Lamplight');
      await page.getByRole('switch', { name: 'Repeat' }).click();
      await button(page, 'Pause').waitFor();
    },
  },
  { name: 'photo viewer', arrange: ({ page }) => openItem(page, 'Photos', 'Lighthouse') },
  {
    name: 'video player',
    async arrange({ page }) {
      await openItem(page, 'Videos', 'Apple harvest');
      await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
    },
  },
];

export const variants = [
  {
    name: 'photos denied',
    setup: { permissions: { photoLibrary: 'denied' } },
    arrange: openList('Photos', (page) => button(page, 'Open Settings')),
  },
  {
    name: 'no music',
    async arrange(world) {
      world.host.controls.media.emptyLibrary();
      await openList('Music', (page) => heading(page, 'No music yet'))(world);
    },
  },
];
