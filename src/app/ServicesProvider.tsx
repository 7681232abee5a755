import type { PropsWithChildren } from 'react';
import { DiscoveryContext, SavedDevicesContext } from '../features/devices/context';
import { HistoryContext } from '../features/history/context';
import { NoticesContext } from '../features/notices/context';
import { PlatformContext } from '../features/platform/context';
import { QueueContext } from '../features/queue/context';
import { SessionContext } from '../features/session/context';
import { PreferencesContext } from '../features/settings/context';
import { WifiContext } from '../features/wifi/context';
import { provide, withProviders } from './provide';
import type { Services } from './services';

export function ServicesProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  return withProviders(children, [
    provide(PlatformContext, services.platform),
    provide(NoticesContext, services.notices),
    provide(PreferencesContext, services.preferences),
    provide(WifiContext, services.wifi),
    provide(SavedDevicesContext, services.savedDevices),
    provide(DiscoveryContext, services.discovery),
    provide(HistoryContext, services.history),
    provide(QueueContext, services.queue),
    provide(SessionContext, services.session),
    ...services.areaProviders.flat(),
  ]);
}
