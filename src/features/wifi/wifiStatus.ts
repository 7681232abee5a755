import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Wifi } from '../../ports/wifi';

export type WifiStatus = StoreApi<{ address: string | null }>;

export async function watchWifi(wifi: Wifi): Promise<WifiStatus> {
  const first = await wifi.address();
  const status: WifiStatus = createStore(() => ({ address: first }));
  wifi.on('changed', (address) => {
    if (address !== status.getState().address) status.setState({ address });
  });
  return status;
}
