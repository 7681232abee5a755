import { expect, test } from './support/fixture';
import { chooseFromMenu, importFiles, pickable, row } from './support/myDocuments';
import { button, remoteShows } from './support/watching';

const clip = pickable('clip.mp4', 'trailer.mp4');
const lake = pickable('Lake 100% #1?.JPG', 'valley.jpg');

async function typeName(page, name) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.keyboard.press('Enter');
}

test('Acceptance 9: importing another "clip.mp4" saves it as "clip (2).mp4"', async ({ app, page }) => {
  await app.openTab('Files');
  await importFiles(page, [clip]);
  await expect(row(page, 'clip.mp4')).toContainText(/\d:\d\d · [\d.]+ kB · Today/);
  await importFiles(page, [clip]);
  await expect(page.getByText('Imported “clip (2).mp4”')).toBeVisible();

  await app.restart();
  await app.openTab('Files');
  for (const name of ['clip.mp4', 'clip (2).mp4']) {
    await expect(row(page, name).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  }
});

test('files are moved, found and deleted with their folder', async ({ app, page }) => {
  await app.openTab('Files');
  await importFiles(page, [clip, lake, pickable('Tickets.pdf')]);
  await chooseFromMenu(page, clip.name, 'Select');
  await page.getByRole('checkbox', { name: 'Lake' }).click();
  await button(page, 'Move').click();
  await button(page, 'New folder').click();
  await typeName(page, 'Trips: 2026');
  await expect(page.getByText("A name can't contain / or :")).toBeVisible();
  await typeName(page, 'Trips');
  await button(page, 'Move here').click();
  await expect(row(page, 'Trips')).toContainText('2 items');

  await page.getByLabel('Search files').fill('lake');
  await chooseFromMenu(page, lake.name, 'Show in folder');
  await expect(row(page, clip.name)).toBeVisible();
  await button(page, 'My Documents').click();

  await chooseFromMenu(page, 'Trips', 'Delete');
  await expect(page.getByText('The 2 items inside will be deleted too.')).toBeVisible();
  await button(page.getByLabel('Delete “Trips”?'), 'Delete').click();
  await expect.poll(() => app.records('files')).toMatchObject([{ name: 'Tickets.pdf', kind: 'other' }]);
});

test('a cast outlives a rename, and ends when its file is deleted', async ({ app, page, tv }) => {
  await app.connect();
  await app.openTab('Files');
  await importFiles(page, [clip]);
  await row(page, clip.name).click();
  await remoteShows(page, 'Playing');

  await app.openTab('Files');
  await chooseFromMenu(page, clip.name, 'Rename');
  await typeName(page, 'Holiday');
  await chooseFromMenu(page, 'Holiday.mp4', 'Add to queue');
  expect((await fetch(tv.player.snapshot().url, { method: 'HEAD' })).status).toBe(200);

  await chooseFromMenu(page, 'Holiday.mp4', 'Delete');
  await button(page.getByLabel('Delete “Holiday.mp4”?'), 'Delete').click();
  await expect.poll(() => tv.player.snapshot()).toMatchObject({ state: 'stopped', loadCount: 1 });
  await expect.poll(() => app.records('queue')).toEqual([]);
});

test.describe(() => {
  test.use({ setup: { launch: false } });

  test('a file from another app is imported, running or not, unless space is low', async ({ app, host, page }) => {
    const { openInApp, setLowSpace } = host.controls.files;
    const open = ({ name, mimeType, buffer }) => openInApp(name, mimeType, buffer);
    open(clip);
    await app.launch();
    await expect(page.getByRole('heading', { name: 'Imported' })).toBeVisible();
    await expect(row(page, clip.name)).toBeVisible();

    await app.openTab('Cast');
    setLowSpace(true);
    open(lake);
    await expect(page.getByRole('alert').filter({ hasText: lake.name })).toContainText("isn't enough space");
    setLowSpace(false);
    open(lake);
    await expect(row(page, lake.name)).toBeVisible();
  });
});
