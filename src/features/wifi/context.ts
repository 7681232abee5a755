import { useStore } from 'zustand';
import { createServiceContext } from '../../shared/serviceContext';
import type { WifiStatus } from './wifiStatus';

export const [WifiContext, useWifiStatus] = createServiceContext<WifiStatus>('Wifi');

export const useHasWifi = (): boolean => useStore(useWifiStatus(), ({ address }) => address !== null);
