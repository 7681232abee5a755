import { someEvenings } from '../support/historyEntries';
import { stockManyFiles } from '../support/manyFiles';
import { button } from '../support/watching';

async function open({ app, page }, ...rows) {
  await app.openTab('Settings');
  await page.getByText(/free on this phone/).waitFor();
  for (const row of rows) await button(page, row).click();
}

export const scenes = [
  { name: 'new install', arrange: (world) => open(world) },
  {
    name: 'in use',
    async arrange(world) {
      await world.app.seed({ history: someEvenings(world.site) });
      await stockManyFiles(world, 33);
      await open(world);
    },
  },
  { name: 'about', arrange: (world) => open(world, /^About Sofabeam/) },
  { name: 'credits', arrange: (world) => open(world, /^About Sofabeam/, /^Open-source credits/) },
];
