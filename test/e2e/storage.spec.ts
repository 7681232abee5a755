import { expect, test } from './support/fixture';
import { entryFor } from './support/historyEntries';
import { entryNamed } from './support/watching';

test('a record cut off in storage is told of at launch, and its neighbours are kept', async ({ app, page, site }) => {
  await page.evaluate(() => localStorage.setItem('sofabeam/history/cut', '{"version":1,"rec'));
  await app.seed({ history: [entryFor(site, 'valley', { lastPositionSec: 200 })] });

  await expect(page.getByText("Some saved items couldn't be read (History). Everything else is safe.")).toBeVisible();
  await expect(entryNamed(page, 'Valley of the Long Light')).toBeVisible();
});
