import { entryFor, longTitle, someEvenings } from '../support/historyEntries';
import { button, openHistory } from '../support/watching';

async function showEntries(world, history = someEvenings(world.site)) {
  await world.app.seed({ history });
  await openHistory(world);
  await button(world.page, 'Clear all').waitFor();
}

export const scenes = [
  { name: 'empty', arrange: openHistory },
  { name: 'entries', arrange: (world) => showEntries(world) },
  {
    name: 'long titles and no Wi-Fi',
    setup: { hasWifi: false },
    arrange: (world) =>
      showEntries(world, [
        entryFor(world.site, 'valley', { title: longTitle, durationSec: 9000 }),
        entryFor(world.site, 'orchard', { posterUrl: null, durationSec: null, daysAgo: 400 }),
      ]),
  },
  {
    name: 'no matches',
    async arrange(world) {
      await showEntries(world);
      await world.page.getByLabel('Search history').fill('volcano');
    },
  },
  {
    name: 'menu',
    async arrange(world) {
      await showEntries(world);
      await button(world.page, /^More for Valley/).click();
      await button(world.page, 'Open page').waitFor();
    },
  },
  {
    name: 'clear all',
    async arrange(world) {
      await showEntries(world);
      await button(world.page, 'Clear all').click();
      await button(world.page, 'Cancel').waitFor();
    },
  },
];
