import { connectComputer } from '../../support/computer';
import { button } from './watching';

/** Reads the address and the code off the phone's screen. */
export async function readInvitation(page) {
  const url = await page.getByText(/^http:\/\//).textContent();
  return { url, code: (await page.getByText(/^\d{3} \d{3}$/).textContent()).replace(' ', '') };
}

export async function openTransfer({ app, page }) {
  await app.openTab('Files');
  await button(page, 'Wi-Fi Transfer').first().click();
  await page.getByRole('heading', { name: 'Wi-Fi Transfer' }).waitFor();
}

export async function openTransferAndConnect(world) {
  await openTransfer(world);
  return connectComputer(await readInvitation(world.page));
}
