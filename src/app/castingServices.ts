import { createDiscovery } from '../features/devices/discovery';
import { openSavedDevices } from '../features/devices/savedDevices';
import { openHistory } from '../features/history/history';
import type { Notices } from '../features/notices/notices';
import { openQueue } from '../features/queue/queue';
import type { SessionNeeds } from '../features/session/core';
import { startSession } from '../features/session/session';
import { openPreferences } from '../features/settings/preferences';
import { watchWifi } from '../features/wifi/wifiStatus';
import type { Platform } from '../ports/platform';

interface Extras extends Pick<SessionNeeds, 'shareFile'> {
  notices: Notices;
  newId(): string;
}

export type CastingServices = Awaited<ReturnType<typeof startCastingServices>>;

export async function startCastingServices(platform: Platform, extras: Extras) {
  const needs = { ...platform, ...extras };
  const [wifi, preferences, savedDevices, history, queue] = await Promise.all([
    watchWifi(platform.wifi),
    openPreferences(platform.repository),
    openSavedDevices(platform.repository),
    openHistory(needs),
    openQueue(needs),
  ]);
  const records = { wifi, preferences, savedDevices, history, queue };
  const discovery = createDiscovery({ ...needs, ...records });
  const session = await startSession({ ...needs, ...records });
  history.on('cleared', queue.dropPlayed);

  return { ...records, discovery, session, notices: extras.notices };
}
