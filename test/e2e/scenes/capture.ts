import { memoRows, speak, startFilming } from '../support/capturing';
import { longTitle } from '../support/historyEntries';
import { button } from '../support/watching';

export const scenes = [
  {
    name: 'camera',
    async arrange({ page }) {
      for (const name of ['Camera', 'Take photo', 'Keep', 'Flash: Off', 'Switch to the front camera'])
        await button(page, name).click();
    },
  },
  { name: 'filming', arrange: ({ page }) => startFilming(page) },
  {
    name: 'video saved',
    setup: { permissions: { microphone: 'denied' } },
    async arrange({ page }) {
      await startFilming(page);
      await button(page, 'Stop recording').click();
      await button(page, 'Cast now').click({ trial: true });
    },
  },
  {
    name: 'recording',
    async arrange(world) {
      await button(world.page, 'Voice Memos').click();
      await speak(world, 23);
    },
  },
  {
    name: 'memos',
    async arrange(world) {
      const { page, host } = world;
      await button(page, 'Voice Memos').click();
      for (const seconds of [42, 8, 95]) {
        await speak(world, seconds);
        await button(page, 'Stop').click();
      }
      await speak(world, 5);
      host.controls.files.setLowSpace(true);
      await button(page, /^More for/)
        .last()
        .click();
      await button(page, 'Rename').click();
      await page.getByRole('textbox', { name: 'Name' }).fill(longTitle);
      await page.keyboard.press('Enter');
      await memoRows(page).first().click();
      await button(page, /^Pause: /).waitFor();
    },
  },
];

export const variants = [
  {
    name: 'camera denied',
    setup: { permissions: { camera: 'denied' } },
    arrange: ({ page }) => button(page, 'Camera').click(),
  },
  { name: 'no memos', arrange: ({ page }) => button(page, 'Voice Memos').click() },
];
