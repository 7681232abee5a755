import { noop } from 'es-toolkit';
import { devices, type BrowserContext, type Page } from 'playwright-core';
import { driveTab, type TabListener, type TabOptions } from '../pageView/tab';
import type { HostContext, HostPart } from '../part';

export function pagesPart({ chromium, phone }: HostContext) {
  let profile: Promise<BrowserContext> | undefined;
  const open = new Set<Page>();

  /** One for the host's life, so that cookies outlast a restart of the app. */
  async function openProfile() {
    const browser = await chromium();
    const context = await browser.newContext({
      ...devices['Pixel 7'],
      deviceScaleFactor: 2,
      acceptDownloads: false,
      offline: !phone.getState().hasWifi,
    });
    phone.subscribe(({ hasWifi }, before) => {
      if (hasWifi !== before.hasWifi) context.setOffline(!hasWifi).catch(noop);
    });
    return context;
  }

  return {
    controls: {
      /** The tabs behind the app's page views, oldest first. */
      tabs: () => [...open],
    },
    forApp: (signal) => ({
      async openTab(options: TabOptions, listener: TabListener) {
        const page = await (await (profile ??= openProfile())).newPage();
        const close = () => {
          signal.removeEventListener('abort', close);
          open.delete(page);
          page.close().catch(noop);
        };
        open.add(page);
        signal.addEventListener('abort', close);
        if (signal.aborted) close();
        return { ...(await driveTab(page, options, listener)), close };
      },
    }),
    close: async () => profile?.then((context) => context.close()).catch(noop),
  } satisfies HostPart;
}
