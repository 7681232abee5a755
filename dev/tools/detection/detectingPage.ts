import type { Browser, Page } from 'playwright-core';
import { createPageDetection, type PageDetection } from '../../../src/features/detection/pageDetection';
import { detectorScript } from '../../../src/injected/bundled/detector';
import type { Fetch } from '../../../src/ports/fetch';

export interface PageOptions {
  bridge?: keyof typeof bridges;
  /** `late` is an Android web view too old for document-start scripts: after the load, in the top frame only. */
  start?: 'early' | 'late' | 'twice' | 'never';
  fetch?: Fetch;
}

export interface DetectingPage {
  page: Page;
  detection: PageDetection;
  close(): Promise<void>;
}

/** What react-native-webview gives a page on each platform. */
const bridges = {
  android: 'window.ReactNativeWebView = { postMessage: (text) => void postToApp(text) };',
  ios: `window.webkit = { messageHandlers: { ReactNativeWebView: { postMessage: (text) => void postToApp(text) } } };
    if (window === top) window.ReactNativeWebView = webkit.messageHandlers.ReactNativeWebView;`,
};

/** A phone-sized tab, wired to the app's detection as the Browser's page view is. */
export async function openDetectingPage(browser: Browser, options: PageOptions = {}): Promise<DetectingPage> {
  const { bridge = 'android', start = 'early' } = options;
  const context = await browser.newContext({ viewport: { width: 390, height: 800 } });
  const detection = createPageDetection({ fetch: options.fetch ?? fetch });
  await context.exposeBinding('postToApp', ({ frame }, text: unknown) => {
    const isLostOnIos = bridge === 'ios' && /^(about|data|blob):/.test(frame.url());
    if (!isLostOnIos) detection.receive(String(text));
  });
  await context.addInitScript(bridges[bridge] + (start === 'early' || start === 'twice' ? detectorScript : ''));

  const page = await context.newPage();
  page.on('framenavigated', (frame) => frame === page.mainFrame() && detection.navigated(frame.url()));
  if (start === 'late' || start === 'twice') {
    page.on('load', () => void page.evaluate(detectorScript).catch(() => undefined));
  }
  return {
    page,
    detection,
    async close() {
      detection.dispose();
      await context.close();
    },
  };
}
