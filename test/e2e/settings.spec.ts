import { version } from '../../package.json';
import { palettes } from '../../src/theme/tokens';
import { expect, test } from './support/fixture';
import { someEvenings } from './support/historyEntries';
import { stockManyFiles } from './support/manyFiles';
import { button } from './support/watching';

/** Runs in the page. `drawn` gathers every scheme that was ever in it, however briefly. */
function watchSchemes(cardColors) {
  const asRgb = (color) => Object.assign(new Option().style, { color }).color;
  window.schemesNow = () => {
    const grounds = [...document.querySelectorAll('#root div')].map((view) => getComputedStyle(view).backgroundColor);
    return Object.keys(cardColors).filter((scheme) => grounds.includes(asRgb(cardColors[scheme])));
  };
  window.drawn = new Set();
  const note = () => window.schemesNow().forEach((scheme) => window.drawn.add(scheme));
  new MutationObserver(note).observe(document, { subtree: true, childList: true, attributes: true });
}

test('Acceptance 12: Dark reaches every screen at once, and stays after a restart', async ({ app, page }) => {
  const theme = (name) => page.getByRole('radio', { name });
  const schemesNow = () => page.evaluate('schemesNow()');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.addInitScript(watchSchemes, { light: palettes.light.card, dark: palettes.dark.card });
  await app.restart();
  for (const tab of await page.getByRole('tab').all()) await tab.click();
  await expect(theme('System')).toBeChecked();
  expect(await schemesNow()).toEqual(['light']);

  await theme('Dark').click();
  expect(await schemesNow()).toEqual(['dark']);

  await app.restart();
  await app.openTab('Settings');
  await expect(theme('Dark')).toBeChecked();
  expect(await page.evaluate('[...drawn]')).toEqual(['dark']);

  await theme('System').click();
  expect(await schemesNow()).toEqual(['light']);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(schemesNow).toEqual(['dark']);
});

test('the last TV is connected at launch until auto-connect is switched off', async ({ app, page }) => {
  const autoConnect = page.getByRole('switch', { name: 'Auto-connect' });
  await app.connect();
  await app.restart();
  await expect(button(page, /^Living Room/)).toBeVisible();

  await app.openTab('Settings');
  await autoConnect.click();
  await expect.poll(() => app.records('settings')).toMatchObject([{ autoConnect: false }]);
  await app.restart();
  await app.openTab('Settings');
  await expect(autoConnect).not.toBeChecked();
  await expect(button(page, /^Not connected/)).toBeVisible();
});

test('Settings adds up the files, clears history after asking, and leads to About', async ({ world, app, page }) => {
  await app.seed({ history: someEvenings(world.site) });
  await stockManyFiles(world, 6);
  await app.openTab('Settings');
  await expect(page.getByText('570 MB')).toBeVisible();
  await expect(page.getByText('480 MB').locator('..')).toHaveText('Videos2 files480 MB');

  await button(page, /^Clear history 6 videos/).click();
  await button(page, 'Clear all').click();
  await expect(button(page, 'Clear history Nothing to clear')).toBeDisabled();
  await expect.poll(() => app.records('history')).toEqual([]);
  expect(await app.records('files')).toHaveLength(6);

  await button(page, /^About Sofabeam/).click();
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await button(page, /^Open-source credits/).click();
  await expect(page.getByRole('link', { name: 'Figtree OFL-1.1' })).toBeVisible();
});
