import { noop } from 'es-toolkit';
import type { Page } from 'playwright-core';
import type { TabListener } from './tab';

/** Does in each frame what a phone's web view does natively: it carries messages, and opens no window and no app. */
const bridgeScript = `{
  const tell = (kind, text) => void window.tellPageView(kind, String(text)).catch(() => {});
  window.ReactNativeWebView = { postMessage: (data) => tell('message', data) };
  window.open = (url) => (tell('window', new URL(url || 'about:blank', document.baseURI)), null);
  addEventListener('click', (event) => {
    const link = event.composedPath().find((node) => node.matches?.('a[href][target=_blank]'));
    if (!link || event.defaultPrevented) return;
    event.preventDefault();
    tell('window', link.href);
  });
  navigation.addEventListener('navigate', (event) => {
    if (/^(https?|about|blob|data):/.test(event.destination.url)) return;
    event.preventDefault();
    tell('otherApp', event.destination.url);
  });
  if (window === top) {
    let title = '';
    new MutationObserver(() => title !== document.title && tell('title', (title = document.title)))
      .observe(document, { subtree: true, childList: true, characterData: true });
  }
}`;

export async function installBridge(page: Page, script: string, listener: TabListener, onTitle: () => void) {
  await page.exposeBinding('tellPageView', ({ frame }, kind: unknown, text: unknown) => {
    if (typeof text !== 'string') return;
    if (kind === 'message') listener.onMessage(text);
    if (kind === 'window') listener.onOpenWindow(text);
    if (kind === 'otherApp') void listener.shouldLoad({ url: text, isTopFrame: frame === page.mainFrame() });
    if (kind === 'title') onTitle();
  });
  await page.addInitScript(`${bridgeScript}\n${script}`);
  // Forms and named targets get past the script.
  page.on('popup', (popup) => {
    listener.onOpenWindow(popup.url());
    popup.close().catch(noop);
  });
}
