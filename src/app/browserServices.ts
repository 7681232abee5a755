import { Image } from 'expo-image';
import { createBrowser } from '../features/browser/browser';
import { BrowserContext } from '../features/browser/context';
import { openRecentSites } from '../features/browser/recentSites';
import { RenewalContext } from '../features/renewal/context';
import { createRenewal } from '../features/renewal/renewal';
import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import { provide, type Provider } from './provide';

export async function startBrowserServices(platform: Platform, casting: CastingServices): Promise<Provider[]> {
  const { history, notices, session } = casting;
  const recentSites = await openRecentSites(platform.repository);
  const browser = createBrowser({ ...platform, notices, recentSites });
  const renewal = createRenewal({ browser, history, notices, session, timings: platform.timings });

  session.on('began', (item) => item.sourceType === 'web' && browser.handOver(item.video));
  history.on('cleared', () =>
    notices.watch(Promise.all([browser.forgetPast(), Image.clearMemoryCache(), Image.clearDiskCache()])),
  );

  return [provide(BrowserContext, browser), provide(RenewalContext, renewal)];
}
