import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, homeTvs, test as base } from './support/fixture';

const form = `<!doctype html><meta name="viewport" content="width=device-width"><title>Form</title>
  <body style="height: 300vh">
  <input aria-label="Name">
  <p><a href="otherapp://open">Other app</a>
  <p><button onclick="window.open('/elsewhere'); this.textContent = 'Tapped'">Window</button>
  <script>document.write('<iframe src="http://localhost:' + location.port + '/frame"></iframe>')</script>`;
const frame = `<script>document.write(typeof ReactNativeWebView.postMessage)</script>`;

const test = base.extend({
  async formPage({ app }, run) {
    const asked = [];
    const server = createServer(({ url }, response) => {
      asked.push(url);
      response.setHeader('content-type', 'text/html').end(url === '/frame' ? frame : form);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await app.browse(`http://127.0.0.1:${server.address().port}/`);
    await run({ asked, webPage: await app.webPage() });
    server.close().closeAllConnections();
  },
});

test('the page view takes taps, keys and scrolling, and opens no window or app', async ({ app, formPage, page }) => {
  const { asked, webPage } = formPage;
  await expect(webPage.frameLocator('iframe').locator('body')).toHaveText('function');

  await app.tapInPage((web) => web.getByRole('link', { name: 'Other app' }));
  await expect(page.getByRole('button', { name: 'Open', exact: true })).toBeVisible();
  await app.tapInPage((web) => web.getByRole('button'));
  await expect(webPage.getByRole('button')).toHaveText('Tapped');

  await app.tapInPage((web) => web.getByLabel('Name'));
  await expect(webPage.getByLabel('Name')).toBeFocused();
  await page.keyboard.type('Sofa 12');
  await page.keyboard.press('Backspace');
  await expect(webPage.getByLabel('Name')).toHaveValue('Sofa 1');

  await page.mouse.wheel(0, 300);
  await expect.poll(() => webPage.evaluate(() => scrollY)).toBeGreaterThan(100);
  expect(asked).not.toContain('/elsewhere');
});

test.describe(() => {
  test.use({ setup: { chromium: () => Promise.reject(new Error('Chromium was not found.')) } });

  test('without Chromium the page view says so, and the rest runs', async ({ app, page }) => {
    await app.browse('/valley');
    await expect(page.getByText('Web pages can’t be shown. Chromium was not found.')).toBeVisible();
    await app.connect();
    await expect(page.getByRole('button', { name: 'Living Room' })).toBeVisible();
  });
});

test.describe(() => {
  test.use({ setup: { launch: false, tvs: Object.values(homeTvs) }, viewport: { width: 1440, height: 900 } });

  test('the stage shows the TV in use, in step with it', async ({ host, page, site, tvs }) => {
    const { player } = tvs[1];
    const screenTime = () => page.locator('video').evaluate((video) => video.readyState > 1 && video.currentTime);
    await page.goto(host.stageUrl);
    await expect(page.getByRole('radio', { name: 'Living Room' })).toBeChecked();

    for (const [path, startSec] of Object.entries({ '/media/valley.mp4': 300, '/streams/hedgerow/master.m3u8': 100 })) {
      await player.load(site.url + path, { startSec, autoplay: false });
      await expect(page.getByRole('radio', { name: 'Bedroom' })).toBeChecked();
      await expect.poll(screenTime).toBeCloseTo(startSec, 0);
    }

    await page.getByRole('button', { name: 'Play', exact: true }).click();
    await expect.poll(() => player.snapshot().state).toBe('playing');
    await page.getByRole('radio', { name: 'Unplugged' }).click();
    await expect(page.locator('video')).toHaveCount(0);
  });

  test('the stage flips the phone’s switches, and a restart ends what the app had open', async ({
    host,
    page,
    phone,
  }) => {
    const app = page.frameLocator('iframe');
    await page.goto(host.stageUrl);
    await app.getByRole('tab', { name: 'Browser' }).click();
    await app.getByText('Open Films').click();
    await expect.poll(() => host.controls.pages.tabs().length).toBe(1);

    await page.getByRole('radiogroup', { name: 'Wi-Fi' }).getByLabel('Off').click();
    await page.getByRole('radio', { name: 'Locked' }).click();
    await expect(app.getByRole('button', { name: 'Unlock' })).toBeVisible();
    await page.getByRole('button', { name: 'Restart the app' }).click();
    await expect.poll(() => host.controls.pages.tabs().length).toBe(0);
    await expect.poll(phone.state).toMatchObject({ hasWifi: false, showing: 'app' });

    await page.setViewportSize({ width: 390, height: 844 });
    await expect.poll(() => page.locator('iframe').boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 844 });
  });
});
