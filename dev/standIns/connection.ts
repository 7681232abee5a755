import type { StoreApi } from 'zustand/vanilla';
import { asyncStorageRepository } from '../../src/shared/asyncStorageRepository';
import type { AppOffer } from '../host/host';
import type { AppSide } from '../host/parts';
import type { PhoneState } from '../host/phoneState';
import { dial } from '../rpc/dial';
import type { Remote } from '../rpc/link';
import { mirrorStore } from '../rpc/sharing';
import { showPhoneScreens, showStopped } from './phoneUi/screens';

/** What each stand-in is made from. */
export interface Connection {
  host: Remote<AppSide>;
  phone: StoreApi<PhoneState>;
}

/** Under Metro the host is another server. An exported bundle is served by the host itself. */
const hostUrl = String(process.env.EXPO_PUBLIC_HOST_URL ?? location.origin);

export async function connectToHost(): Promise<Connection> {
  const offer: AppOffer = { storage: asyncStorageRepository };
  const host = await dial<AppSide>(new URL('/link/app', hostUrl), offer, showStopped);
  const connection = { host, phone: await mirrorStore(host.phone.watch) };
  showPhoneScreens(connection);
  return connection;
}
