import { range } from 'es-toolkit';
import { connectComputer } from '../../support/computer';
import { longTitle } from '../support/historyEntries';
import { openTransfer, openTransferAndConnect, readInvitation } from '../support/transfer';

async function showUploads(world) {
  const computer = await openTransferAndConnect(world);
  await computer.send(`${longTitle}.pdf`, Buffer.alloc(3_200_000));
  await computer.sendHalf('Holiday.mp4', 2e6);
  await world.page.getByRole('progressbar', { name: 'Receiving Holiday.mp4' }).waitFor();
}

export const scenes = [{ name: 'uploads', arrange: showUploads }];

export const variants = [
  { name: 'waiting', arrange: openTransferAndConnect },
  {
    name: 'stopped by a lock',
    async arrange(world) {
      await showUploads(world);
      ['lock', 'app'].forEach(world.phone.show);
      await world.page.getByText(/^Failed/).waitFor();
    },
  },
  {
    name: 'locked out',
    async arrange(world) {
      await openTransfer(world);
      const { url } = await readInvitation(world.page);
      await Promise.all(range(10).map(() => connectComputer({ url, code: 'wrong' })));
      await world.page.getByText('Too many wrong codes').waitFor();
    },
  },
  { name: 'no Wi-Fi', setup: { hasWifi: false }, arrange: openTransfer },
  { name: 'no permission', setup: { permissions: { localNetwork: 'denied' } }, arrange: openTransfer },
];
