import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createServiceContext } from '../../shared/serviceContext';
import type { Discovery, DiscoveryState } from './discovery';
import type { SavedDevices } from './savedDevices';

export const [DiscoveryContext, useDiscovery] = createServiceContext<Discovery>('Discovery');
export const [SavedDevicesContext, useSavedDevices] = createServiceContext<SavedDevices>('SavedDevices');

/** Searches for as long as the caller is mounted. */
export function useTvSearch(): DiscoveryState {
  const discovery = useDiscovery();
  useEffect(() => discovery.search(), [discovery]);
  return useStore(discovery.store);
}
