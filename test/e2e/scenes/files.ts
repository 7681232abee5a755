import { longTitle } from '../support/historyEntries';
import { chooseFromMenu, importFiles, pickable, row, stockDocuments } from '../support/myDocuments';
import { button } from '../support/watching';

const longFolder = 'Nine days on the northern ridge with the whole family, 2026';
const longName = `${longTitle.replace(':', ',')}.mp4`;
const folders = ['Camera', 'Trips', 'Trips/Alps', `Trips/${longFolder}`];

async function showFiles(world) {
  await stockDocuments(world, folders, [
    { ...pickable('Garden.mp4', 'orchard.mp4'), sizeBytes: 48e6, durationSec: 94 },
    { ...pickable('Lake.jpg', 'harbour.jpg'), sizeBytes: 3.2e6 },
    { ...pickable('Evening set.mp3'), sizeBytes: 9.4e6, durationSec: 392 },
    { ...pickable('Tickets.pdf'), sizeBytes: 84e3 },
    { ...pickable('Late light.jpg', 'valley.jpg'), sizeBytes: 2.8e6, folderId: 'Camera' },
    { ...pickable(longName, 'trailer.mp4'), sizeBytes: 2.1e9, durationSec: 5764, folderId: folders[3] },
  ]);
  await world.app.openTab('Files');
  await row(world.page, 'Garden.mp4').locator('img').waitFor();
}

const withFiles = (name, steps) => ({
  name,
  setup: { seedsFirst: true },
  async arrange(world) {
    await showFiles(world);
    await steps?.(world);
  },
});

export const scenes = [
  {
    name: 'empty',
    async arrange({ app, page }) {
      await app.openTab('Files');
      await page.getByText('No files yet').waitFor();
    },
  },
  withFiles('list'),
  withFiles('menu', ({ page }) => button(page, 'More for Garden.mp4').click()),
  withFiles('selecting matches', async ({ page }) => {
    await page.getByLabel('Search files').fill('light');
    await chooseFromMenu(page, 'Late light.jpg', 'Select');
    await button(page, 'Rename').waitFor({ state: 'detached' });
  }),
  withFiles('moving', async ({ page }) => {
    await chooseFromMenu(page, 'Lake.jpg', 'Move');
    await button(page, 'Show folders in Trips').click();
    await button(page, 'Alps').click();
  }),
  withFiles('importing', async ({ page }) => {
    await row(page, 'Trips').click();
    await row(page, longFolder).click();
    // The first file cannot be read, and the second never ends.
    await page.evaluate(`{
      const answers = [() => Promise.reject(new Error('Offline')), () => new Promise(() => {})];
      const { arrayBuffer } = Blob.prototype;
      Blob.prototype.arrayBuffer = function () { return this.size === 7 ? answers.shift()() : arrayBuffer.call(this); };
    }`);
    await importFiles(page, [pickable('Old.mov'), { ...pickable('Holiday.mp4'), buffer: Buffer.alloc(2 ** 22 + 7) }]);
    await page.getByText(/^Importing 2 of 2 · 4/).waitFor();
  }),
];
