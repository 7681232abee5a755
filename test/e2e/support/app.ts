import { expect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

/** The steps that most journeys share, taken as a viewer takes them. */
export function driveApp(page, { host, site, tvs }) {
  const button = (name) => page.getByRole('button', { name });

  const app = {
    /** Kills the app if it is running, and starts it. */
    async launch() {
      await page.goto(host.appUrl);
      await page.getByRole('tablist').first().waitFor();
    },

    restart: () => app.launch(),

    /** Leaves it dead, while the TV plays on. */
    kill: () => page.goto('about:blank'),

    records: async (collection) => (await host.repository()).readAll(collection),

    /** Stores `{ collection: [record] }`, and restarts the app so that it reads them. */
    async seed(collections) {
      const repository = await host.repository();
      for (const [name, records] of Object.entries(collections)) {
        const changes = records.map((value) => ({ id: value.id, value }));
        await repository.write(name, changes);
      }
      await app.launch();
    },

    openTab: (name) => page.getByRole('tab', { name }).click(),

    async connect(name = tvs[0].name) {
      await button('Not connected').click();
      await button(new RegExp(`^${escapeRegExp(name)}`)).click();
      await page.getByRole('heading', { name: 'Choose a TV' }).waitFor({ state: 'hidden' });
    },

    /** Takes an address, or a path on the sample site such as `/valley`. */
    async browse(address) {
      await app.openTab('Browser');
      const field = page.getByLabel('Search or enter address');
      await field.click();
      await field.fill(address.startsWith('/') ? site.url + address : address);
      await field.press('Enter');
    },

    /** Casts a page's best video to the connected TV, and waits on the Remote until it plays. */
    async cast(address) {
      await app.browse(address);
      await button(/^Videos found/).click();
      await button(/^(Cast|Resume at [\d:]+): /)
        .first()
        .click();
      await page.getByRole('status').filter({ hasText: 'Playing' }).waitFor();
    },

    /** The web page inside the newest page view, as a Playwright page. */
    async webPage() {
      const newest = () => host.controls.pages.tabs().at(-1);
      await expect.poll(() => newest()?.url() ?? 'about:blank').not.toBe('about:blank');
      return newest();
    },

    /** Taps the app's picture of the page, where `locate(webPage)` is. */
    async tapInPage(locate) {
      const target = locate(await app.webPage());
      await target.scrollIntoViewIfNeeded();
      const { x, y, width, height } = await target.boundingBox();
      const position = { x: x + width / 2, y: y + height / 2 };
      await page.getByRole('application', { name: 'Web page' }).click({ position });
    },

    async crashWebPage() {
      const webPage = await app.webPage();
      const cdp = await webPage.context().newCDPSession(webPage);
      await Promise.any([webPage.waitForEvent('crash'), cdp.send('Page.crash')]);
    },
  };
  return app;
}
