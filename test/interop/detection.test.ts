import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, it, vi } from 'vitest';
import { launchChromium } from '../../dev/chromium';
import { openCaseFolder, resultOf, visit } from '../../dev/tools/detection/cases';
import { openDetectingPage } from '../../dev/tools/detection/detectingPage';

const pages = path.join(import.meta.dirname, 'pages');
const patience = { timeout: 30_000 };
/** A list that is right must stay right while the player goes on loading. */
const STEADY_MS = 1_000;
let browser;

vi.setConfig({ maxConcurrency: 3 });

beforeAll(async () => {
  // The players are heavy, so they are installed on first use and not with the app.
  if (!existsSync(path.join(pages, 'node_modules/.package-lock.json'))) {
    execFileSync('npm', ['ci', '--ignore-scripts', '--no-audit'], { cwd: pages });
  }
  browser = await launchChromium({ loopbackOnly: true });
});
afterAll(() => browser?.close());

async function isPlaying(page) {
  const hasMoved = () => [...document.querySelectorAll('video')].some((video) => video.currentTime > 0);
  return (await Promise.all(page.frames().map((frame) => frame.evaluate(hasMoved)))).includes(true);
}

const runs = [
  { name: 'common pages', folder: '.', options: { start: 'twice' }, takes: ({ scored }) => scored !== false },
  { name: 'harder pages', folder: 'harder', options: { bridge: 'ios' }, takes: () => true },
  { name: 'frames on iOS', folder: '.', options: { bridge: 'ios' }, takes: ({ kind }) => kind === 'iframe' },
  {
    name: 'a late start in the top frame',
    folder: '.',
    options: { start: 'late' },
    // Only a reply's body gives these two away, and that has passed by then.
    takes: ({ id, needs }) => !needs && !['no-extension-hls', 'fetched-json'].includes(id),
  },
];

describe.each(runs)('$name', async ({ folder, options, takes }) => {
  const { cases, start, score } = await openCaseFolder(path.join(pages, folder));
  let site;
  beforeAll(async () => {
    site = await start();
  });
  afterAll(() => site?.close());

  it.concurrent.for(cases.filter(takes))('$id', async (pageCase, { expect, onTestFinished }) => {
    const { page, detection, close } = await openDetectingPage(browser, options);
    onTestFinished(close);
    const verdict = () => score([pageCase], { [pageCase.id]: resultOf(detection.store.getState()) }).cases[0].reason;

    await visit(page, site.origin, pageCase);
    await expect.poll(verdict, patience).toBe('ok');
    if (['url', 'blob', 'encrypted'].includes(pageCase.playback)) {
      await expect.poll(() => isPlaying(page), patience).toBe(true);
    }
    await page.waitForTimeout(STEADY_MS);
    await expect.poll(verdict, patience).toBe('ok');
  });
});
