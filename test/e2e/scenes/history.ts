import { entryFor, longTitle, someEvenings } from '../support/historyEntries';
import { button, openHistory } from '../support/watching';

const setup = { seedsFirst: true };

async function showEntries(world, history = someEvenings(world.site)) {
  await world.app.seed({ history });
  await openHistory(world);
  await button(world.page, 'Clear all').waitFor();
}

export const scenes = [
  { name: 'empty', arrange: openHistory },
  { name: 'entries', setup, arrange: (world) => showEntries(world) },
  {
    name: 'menu',
    setup,
    async arrange(world) {
      await showEntries(world);
      await button(world.page, /^More for Valley/).click();
      await button(world.page, 'Open page').waitFor();
    },
  },
  {
    name: 'clear all',
    setup,
    async arrange(world) {
      await showEntries(world);
      await button(world.page, 'Clear all').click();
      await button(world.page, 'Cancel').waitFor();
    },
  },
];

export const variants = [
  {
    name: 'long titles and no Wi-Fi',
    setup: { ...setup, hasWifi: false },
    arrange: (world) =>
      showEntries(world, [
        entryFor(world.site, 'valley', { title: longTitle, durationSec: 9000 }),
        entryFor(world.site, 'orchard', { posterUrl: null, durationSec: null, daysAgo: 400 }),
      ]),
  },
  {
    name: 'no matches',
    setup,
    async arrange(world) {
      await showEntries(world);
      await world.page.getByLabel('Search history').fill('volcano');
    },
  },
];
