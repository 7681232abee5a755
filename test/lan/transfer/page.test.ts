import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../../dev/chromium';
import { uploadPage as texts } from '../../../src/i18n/en/uploadPage';
import { eventually } from '../serverRig';
import { code, startTransfer } from './transferRig';

const fontUris = {
  regular: pathToFileURL('assets/fonts/Figtree_400Regular.ttf').href,
  bold: pathToFileURL('assets/fonts/Figtree_700Bold.ttf').href,
};

let browser;
beforeAll(async () => {
  browser = await launchChromium({ loopbackOnly: true });
}, 60_000);
afterAll(() => browser.close());

async function openPage() {
  const rig = await startTransfer('android', { page: { fontUris } });
  const context = await browser.newContext();
  onTestFinished(() => context.close());
  const page = await context.newPage();
  await page.goto(rig.url);

  async function makeFile(name, sizeBytes) {
    await fs.writeFile(rig.pathOf(name), randomBytes(Math.min(sizeBytes, 2e6)));
    await fs.truncate(rig.pathOf(name), sizeBytes);
    return rig.pathOf(name);
  }

  return {
    ...rig,
    page,
    makeFile,
    sees: (text) => page.getByText(text).first().waitFor(),
    async enter(typed = code) {
      await page.getByLabel(texts.codeLabel).fill(typed);
      await page.getByRole('button', { name: texts.connect }).click();
    },
    async choose(...files) {
      const choosing = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: texts.choose }).click();
      await (await choosing).setFiles(files);
    },
    async drop(...files) {
      const session = await context.newCDPSession(page);
      for (const type of ['dragEnter', 'dragOver', 'drop']) {
        await session.send('Input.dispatchDragEvent', {
          type,
          x: 600,
          y: 300,
          data: { items: [], files, dragOperationsMask: 1 },
        });
      }
    },
  };
}

test('takes the code as the phone shows it, and sends chosen files with their names kept as text', async () => {
  const { page, url, enter, sees, choose, makeFile, jobs, storedBytes } = await openPage();
  const name = '<img src=x> "Café" 100% 🎬.mp4';
  const file = await makeFile(name, 2e6);

  await enter('4829');
  await sees(texts.problems.shortCode);
  await enter('000000');
  await sees(texts.problems.wrongCode);
  await enter(' 482 907');
  await choose(file, await makeFile('empty.txt', 0));
  await sees('2 of 2 saved');

  await sees(name);
  const stored = await storedBytes(jobs.findIndex((job) => job.name === name));
  expect(stored.equals(await fs.readFile(file))).toBe(true);
  const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map((entry) => entry.name));
  expect(new Set(loaded.map((address) => new URL(address).origin))).toEqual(new Set([url]));
});

test('gives the reason for each refusal, legibly in light and dark, and can try again', async () => {
  const { page, folder, world, enter, sees, drop, makeFile, endings } = await openPage();
  world.freeBytes = 0;
  await enter();

  await drop(await makeFile('huge.mkv', 5e9), await makeFile('clip.mp4', 1000), folder);
  for (const problem of ['tooLarge', 'noSpace', 'unreadable']) await sees(texts.problems[problem]);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }

  world.freeBytes = Infinity;
  await page.getByRole('button', { name: 'Retry clip.mp4' }).click();
  await sees('1 of 3 saved');
  expect(endings()).toEqual(['saved']);
}, 60_000);

test('cancels an upload under way', async () => {
  const { page, world, enter, sees, choose, makeFile, endings } = await openPage();
  const cancelling = page.waitForRequest((request) => request.method() === 'DELETE');
  world.beforeAppend = () => cancelling;
  await enter();
  await choose(await makeFile('long.mp4', 1e9));
  await eventually(() => expect(world.openFiles).toBe(1));

  await page.getByRole('button', { name: 'Cancel long.mp4' }).click();

  await sees(texts.problems.cancelled);
  expect(endings()).toEqual(['cancelled']);
});

test('says so when the phone fills up in mid-upload', async () => {
  const { world, enter, sees, choose, makeFile, endings } = await openPage();
  world.beforeAppend = () => Promise.reject(new Error('ENOSPC'));
  await enter();

  await choose(await makeFile('long.mp4', 2e9));

  await sees(texts.problems.noSpace);
  expect(endings()).toEqual(['noSpace']);
});

test('after the phone is switched off and on, asks for the new code and goes on with the file', async () => {
  const { page, url, transferServer, start, enter, sees, choose, makeFile, endings } = await openPage();
  await enter();
  await sees(texts.dropHeading);
  await transferServer.stop();
  await choose(await makeFile('clip.mp4', 1000));
  await sees(texts.problems.unreachable);

  await start({ preferredPort: Number(new URL(url).port), code: '111222' });
  await page.getByRole('button', { name: 'Retry clip.mp4' }).click();
  await sees(texts.problems.codeNeeded);
  await enter('111222');

  await sees('1 of 1 saved');
  expect(endings()).toEqual(['saved']);
});
