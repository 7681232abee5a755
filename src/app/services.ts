import { randomUUID } from 'expo-crypto';
import { createNotices } from '../features/notices/notices';
import type { Platform } from '../ports/platform';
import { CastError } from '../shared/castError';
import { startBrowserServices } from './browserServices';
import { startCastingServices } from './castingServices';

export type Services = Awaited<ReturnType<typeof startServices>>;

/** Opens what is stored and starts all that lives as long as the app. */
export async function startServices(platform: Platform) {
  const casting = await startCastingServices(platform, {
    notices: createNotices(),
    newId: randomUUID,
    shareFile: () => Promise.reject(new CastError('fileUnavailable')),
  });
  const areaProviders = await Promise.all([startBrowserServices(platform, casting)]);

  return { ...casting, platform, areaProviders };
}
