import { memoRows, speak, startFilming } from './support/capturing';
import { expect, test } from './support/fixture';
import { button } from './support/watching';

test('Acceptance 4: a memo of about 15 s is saved when the app goes to the background', async ({
  world,
  app,
  page,
  phone,
}) => {
  await button(page, 'Voice Memos').click();
  const startedAt = Date.now();
  await speak(world, 15);
  phone.show('home');
  await expect.poll(() => app.records('voiceMemos')).toHaveLength(1);

  const [{ durationSec }] = await app.records('voiceMemos');
  expect(durationSec).toBeGreaterThanOrEqual(15);
  expect(durationSec).toBeLessThan(15 + (Date.now() - startedAt) / 1000);
  phone.show('app');
  await expect(memoRows(page)).toHaveAccessibleName(
    new RegExp(String.raw`^Play: Memo \d{4}-\d\d-\d\d \d\d:\d\d, 0:${Math.floor(durationSec)} · (Today|Yesterday)$`),
  );
});

test('Acceptance 5: a new photo shows on the TV and is stored in My Documents/Camera', async ({ app, page, tv }) => {
  await app.connect();
  await button(page, 'Camera').click();
  await button(page, 'Take photo').click();
  await button(page, 'Cast now').waitFor();

  const [folder] = await app.records('folders');
  expect(folder).toMatchObject({ name: 'Camera', parentId: null });
  expect(await app.records('files')).toMatchObject([{ kind: 'photo', source: 'camera', folderId: folder.id }]);

  await button(page, 'Cast now').click();
  await expect.poll(tv.player.snapshot).toMatchObject({ state: 'playing', kind: 'photo', mime: 'image/jpeg' });
});

test.describe(() => {
  test.use({ setup: { permissions: { camera: 'denied', microphone: 'denied' } } });

  test('Acceptance 10: a denied camera is explained, with a link to Settings', async ({ page, phone }) => {
    await button(page, 'Camera').click();
    await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
    await button(page, 'Open Settings').click();
    await expect.poll(() => phone.state().showing).toBe('settings');

    phone.setPermission('camera', 'granted');
    phone.show('app');
    await page.getByRole('radio', { name: 'Video' }).click();
    await expect(page.getByText('Videos will have no sound')).toBeVisible();
    await expect(button(page, 'Start recording')).toBeEnabled();
  });
});

test('a clip outlasts leaving the Camera or the app, and is cast by way of Device Picker', async ({
  app,
  page,
  phone,
  tv,
}) => {
  await startFilming(page);
  await button(page, 'Back').click();
  await expect(page.getByText('Saved in My Documents/Camera')).toBeVisible();

  await startFilming(page);
  phone.show('home');
  await expect.poll(() => app.records('files')).toMatchObject([{ kind: 'video' }, { kind: 'video' }]);
  phone.show('app');
  await button(page, 'Cast now').click();
  await button(page, /^Living Room/).click();
  await expect.poll(tv.player.snapshot).toMatchObject({ kind: 'video', failure: null });
  expect(tv.player.snapshot().durationSec).toBeGreaterThan(0.5);
});

test('a memo survives a kill, and is then played, renamed, cast and deleted', async ({ world, app, page, tv }) => {
  async function choose(action) {
    await button(page, /^More for/).click();
    await button(page.getByRole('dialog'), action).click();
  }
  await button(page, 'Voice Memos').click();
  await speak(world, 120);
  await app.restart();
  await button(page, 'Voice Memos').click();
  await expect(page.getByText('A memo was recovered')).toBeVisible();
  await expect(memoRows(page)).toHaveAccessibleName(/, 2:\d\d · /);

  await memoRows(page).click();
  await expect(memoRows(page)).toHaveAccessibleName(/^Pause/);

  await choose('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Story: part 1');
  await page.keyboard.press('Enter');
  await button(page, 'Cast Story: part 1').click();
  await button(page, /^Living Room/).click();
  await expect.poll(tv.player.snapshot).toMatchObject({ state: 'playing', kind: 'audio', title: 'Story: part 1' });

  await button(page, 'Close the player').click();
  await choose('Delete');
  await button(page.getByLabel(/^Delete .Story/), 'Delete').click();
  await expect(page.getByText('No memos yet')).toBeVisible();
});

test('a call and leaving the screen each save the memo, and a failed save can be tried again', async ({
  world,
  host,
  page,
}) => {
  const { capture, files } = host.controls;
  await button(page, 'Voice Memos').click();
  await speak(world, 3);
  capture.setCall(true);
  await expect(memoRows(page)).toHaveCount(1);
  capture.setCall(false);

  await speak(world, 3);
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await button(page, 'Back').click();
  await expect(memoRows(page)).toHaveCount(2);

  await speak(world, 3);
  files.setLowSpace(true);
  await expect(page.getByText("Your memo isn't saved yet")).toBeVisible();
  files.setLowSpace(false);
  await button(page, 'Retry').click();
  await expect(memoRows(page)).toHaveCount(3);
});
