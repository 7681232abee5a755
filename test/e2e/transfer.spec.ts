import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from './support/fixture';
import { openTransfer, openTransferAndConnect, readInvitation } from './support/transfer';
import { button } from './support/watching';

const hashOf = async (file) =>
  createHash('sha256')
    .update(await fs.readFile(file))
    .digest('hex');
const inDocuments = (host, place) => path.join(host.dataFolder, 'documents', place);
const partialFiles = (host) => fs.readdir(inDocuments(host, 'partial'));
const receiveSwitch = (page) => page.getByRole('switch', { name: 'Receive files' });

test('Acceptance 8: a 20 MB video sent from a computer’s browser lands in Imported', async ({
  world,
  app,
  page,
  host,
  browser,
}, testInfo) => {
  const [film, sent] = [await fs.readFile('dev/site/media/valley.mp4'), testInfo.outputPath('Holiday.mp4')];
  await fs.writeFile(sent, [film, randomBytes(20e6 - film.length)]);
  await openTransfer(world);
  const { url, code } = await readInvitation(page);

  const computer = await browser.newPage();
  const [font] = await Promise.all([computer.waitForResponse('**/bold.ttf'), computer.goto(url)]);
  await computer.getByLabel('Six-digit code').fill(code);
  await button(computer, 'Connect').click();
  const [chooser] = await Promise.all([computer.waitForEvent('filechooser'), button(computer, 'Choose files').click()]);
  await chooser.setFiles(sent);
  await expect(computer.getByText('1 of 1 saved')).toBeVisible();
  await computer.close();

  await expect(page.getByText('20 MB · Saved to Imported')).toBeVisible();
  const [[file], [folder]] = [await app.records('files'), await app.records('folders')];
  expect(file).toMatchObject({ name: 'Holiday.mp4', kind: 'video', source: 'wifi', folderId: folder.id });
  expect(await hashOf(inDocuments(host, file.path))).toBe(await hashOf(sent));
  expect([folder.name, font.status()]).toEqual(['Imported', 200]);

  await button(page, 'Open Imported').click();
  await expect(button(page, 'More for Holiday.mp4')).toBeVisible();
});

test('a lock in mid-upload fails it, leaves no part of it, and switches transfer off', async ({
  world,
  page,
  host,
  phone,
}) => {
  const computer = await openTransferAndConnect(world);
  await computer.send('../../<img src=x>.txt', randomBytes(10));
  await computer.sendHalf('Holiday.mp4', 8e6);
  await expect(page.getByText(/[kM]B of 8 MB/)).toBeVisible();
  expect([phone.state().wakeLocks, (await partialFiles(host)).length]).toEqual([1, 1]);

  phone.show('lock');
  await expect.poll(() => partialFiles(host)).toEqual([]);
  phone.show('app');

  await expect(page.getByText(/^Failed · The phone was locked/)).toBeVisible();
  await expect(page.getByText('<img src=x>.txt', { exact: true })).toBeVisible();
  await expect(receiveSwitch(page)).not.toBeChecked();
  expect(phone.state().wakeLocks).toBe(0);
});

test('transfer waits out a loss of Wi-Fi, and asks before the viewer walks out on an upload', async ({
  world,
  page,
  host,
  phone,
}) => {
  phone.setWifi(false);
  const connecting = openTransferAndConnect(world);
  await expect(receiveSwitch(page)).toBeDisabled();
  await expect(page.getByText(/^Wi-Fi Transfer needs this phone/)).toBeVisible();
  phone.setWifi(true);
  await (await connecting).sendHalf('Holiday.mp4', 8e6);
  await expect(page.getByText(/[kM]B of 8 MB/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Stop and leave').click();

  await expect(receiveSwitch(page)).toBeHidden();
  await expect.poll(() => partialFiles(host)).toEqual([]);
  expect(phone.state().wakeLocks).toBe(0);
});
