import { homeTvs } from '../support/fixture';
import { entryFor, longTitle, someEvenings } from '../support/historyEntries';
import { button, entryNamed, leaveAt, openSheet } from '../support/watching';

const recentSites = (site) => [
  { id: 'films', url: `${site.url}/hedgerow`, title: 'A Year in the Hedgerow', visitedAt: 3 },
  { id: 'docs.example', url: 'https://docs.example/north/2', title: longTitle, visitedAt: 2 },
  { id: 'nature.example', url: 'https://nature.example/', title: 'Nature, slowly', visitedAt: 1 },
];

const showing = (name, path, text, setup = {}) => ({
  name,
  setup,
  async arrange({ app, page }) {
    await app.browse(path);
    await page.getByText(text).waitFor();
  },
});

const renewing = (name, slug, text, { details = {}, change = () => {}, renewalMs = 500 } = {}) => ({
  name: `renewal ${name}`,
  setup: { seedsFirst: true, timings: { slowStartMs: 1000, renewalMs } },
  async arrange({ app, page, site }) {
    const entry = entryFor(site, slug, details);
    await app.seed({ history: [entry] });
    await app.connect();
    change(site);
    await entryNamed(page, entry.title).click();
    await page.getByText(text).last().waitFor();
  },
});

export const scenes = [
  { name: 'first start page', arrange: ({ app }) => app.openTab('Browser') },
  {
    name: 'start page',
    setup: { seedsFirst: true },
    async arrange({ app, site }) {
      await app.seed({ history: someEvenings(site), recentSites: recentSites(site) });
      await app.openTab('Browser');
    },
  },
  {
    name: 'typing',
    setup: { seedsFirst: true },
    async arrange({ app, page, site }) {
      await app.seed({ history: someEvenings(site), recentSites: recentSites(site) });
      await app.openTab('Browser');
      await page.getByLabel('Search or enter address').fill('north');
    },
  },
  showing('page', '/valley', 'Videos found (1)'),
  showing('pop-up blocked', '/festival', 'Pop-up blocked'),
  showing('not found', '/nowhere', 'Page not found'),
  {
    name: 'videos found',
    setup: { timings: { pollMs: 200, pausedPollMs: 200 } },
    async arrange({ app, page, tv }) {
      await app.connect();
      await app.cast('/northern-passage');
      await leaveAt({ page, tv }, 250);
      await app.openTab('Browser');
      await openSheet(page, 2);
      await button(page, /^Resume at 4:10/).waitFor();
    },
  },
  {
    name: 'crowded sheet',
    setup: { tvs: [{ ...homeTvs.livingRoom, quirks: { formats: ['video/mp4'] } }] },
    async arrange({ app, page }) {
      const extras = `
        <video controls title="${longTitle}" poster="/posters/valley.jpg" src="/media/valley.mp4" width="380"></video>
        <a href="/streams/harbour/master.m3u8">Harbour Camera</a>
        <video muted loop autoplay src="/media/first-light.mp4" width="120"></video>`;
      await app.connect();
      await app.browse('/aurora');
      await (
        await app.webPage()
      )
        .locator('footer')
        .evaluate((footer, html) => footer.insertAdjacentHTML('beforebegin', html), extras);
      await openSheet(page, 3);
      await page.getByText('may not play this kind of stream').waitFor();
    },
  },
  {
    name: 'cannot be cast',
    async arrange({ app, page }) {
      await app.browse('/aurora');
      await button(page, "This video can't be cast").click();
      await page.getByText('no link for a TV').waitFor();
    },
  },
  renewing('needs play', 'lighthouse', 'Press play on the page'),
  renewing('unsure', 'northern-passage', 'None of these', { details: { durationSec: null } }),
  renewing('page gone', 'salt-road', 'page is gone', { change: (site) => site.takeDown('salt-road') }),
];

export const variants = [
  showing('press play', '/lighthouse', 'Press play to find the video'),
  showing('offline', '/valley', "You're offline", { hasWifi: false }),
  showing('video link', '/media/valley.mp4', 'Add to queue'),
  {
    name: 'crashed',
    async arrange({ app, page }) {
      await app.browse('/');
      await app.crashWebPage();
      await button(page, 'Reload the page').waitFor();
    },
  },
  {
    name: 'address bar',
    async arrange({ app, page }) {
      await app.browse('/valley');
      await page.getByLabel('Search or enter address').click();
    },
  },
  renewing('looking', 'lighthouse', 'Getting a fresh link', { renewalMs: 600_000 }),
  renewing('video gone', 'salt-road', 'no longer has the video', { change: (site) => site.replaceVideo('salt-road') }),
];
