import { randomUUID } from 'expo-crypto';
import { createNotices } from '../features/notices/notices';
import { reportUnreadable } from '../features/storage/unreadable';
import type { Platform } from '../ports/platform';
import { startBrowserServices } from './browserServices';
import { startCaptureServices } from './captureServices';
import { startCastingServices, type CastingServices } from './castingServices';
import { startFilesServices } from './filesServices';
import { startMediaServices } from './mediaServices';
import { startTransferServices } from './transferServices';

export type Services = Awaited<ReturnType<typeof startServices>>;

/** Opens what is stored and starts all that lives as long as the app. */
export async function startServices(given: Platform) {
  const notices = createNotices();
  const platform: Platform = { ...given, repository: reportUnreadable(given.repository, notices) };
  const casting: CastingServices = await startCastingServices(platform, {
    notices,
    newId: randomUUID,
    shareFile: (refId) => media.shareFile(refId),
  });
  const browser = await startBrowserServices(platform, casting);
  const files = await startFilesServices(platform, casting);
  const media = await startMediaServices(platform, casting, files);
  const capture = await startCaptureServices(platform, casting, files, media);
  const transfer = await startTransferServices(platform, casting, files);
  const areaProviders = [browser, ...[files, media, capture, transfer].map(({ providers }) => providers)];

  return { ...casting, platform, areaProviders };
}
