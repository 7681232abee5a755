import { expect, test } from './support/fixture';
import { button } from './support/watching';

const heading = (page, name) => expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

async function swipe(page, fromX, toX) {
  await page.mouse.move(fromX, 260);
  await page.mouse.down();
  await page.mouse.move(toX, 260, { steps: 5 });
  await page.mouse.up();
}

test('the Connect Guide turns by button or swipe, and ends in Device Picker', async ({ page }) => {
  await button(page, 'Guides').click();
  await button(page, /^Connect Guide/).click();
  await heading(page, 'Join the same Wi-Fi');
  await swipe(page, 300, 80);
  await heading(page, 'Switch the TV on');
  await button(page, 'Previous').click();
  await expect(page.getByText('Step 1 of 6')).toBeVisible();

  for (let turn = 0; turn < 5; turn++) await button(page, 'Next').click();
  await button(page, 'Find my TV').click();
  await heading(page, 'Choose a TV');
});

test('the owner of a Fire TV is told to mirror, and finds the steps for each phone', async ({ page }) => {
  await button(page, 'Guides').click();
  await button(page, 'Fire TV Screen mirroring only').click();
  await button(page, 'Open the Mirroring Guide').click();
  await button(page, 'Next').click();
  await heading(page, 'Open Google Home');
  await page.getByRole('radio', { name: 'iPhone' }).click();
  await heading(page, 'Check for AirPlay');

  await page.getByRole('radio', { name: 'Samsung' }).click();
  for (let turn = 0; turn < 3; turn++) await button(page, 'Next').click();
  await expect(page.getByText(/^Some copy-protected videos/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText(/^Sofabeam can't cast to a Fire TV/)).toBeVisible();
});
