import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useRef } from 'react';
import type { WebViewProps } from 'react-native-webview';
import type { PageNavigation, PageViewProps } from '../../ports/pageView';
import { failureKind } from './failureKind';

/** The web view has no event for a new title, but every message carries it. So an empty one is sent. */
const ANNOUNCE_TITLES = `{
  let title = document.title;
  new MutationObserver(() => {
    if (title !== document.title) window.ReactNativeWebView.postMessage('');
    title = document.title;
  }).observe(document.head ?? document, { subtree: true, childList: true, characterData: true });
} true`;

const NO_PAGE: PageNavigation = { url: '', title: '', loading: false, canGoBack: false, canGoForward: false };

/** Turns the web view's events, which differ between the two systems, into the port's. */
export function usePageEvents(listener: Omit<PageViewProps, 'ref' | 'initialUrl' | 'script'>) {
  const page = useRef(NO_PAGE);
  const requestedUrl = useRef('');

  function report(change: Partial<PageNavigation>) {
    const { url, title, loading, canGoBack, canGoForward } = { ...page.current, ...change };
    // Android sends null for a URL or title that it does not have yet.
    const next = { url: url ?? '', title: title ?? '', loading, canGoBack, canGoForward };
    if (isEqual(next, page.current)) return;
    page.current = next;
    listener.onNavigation({ ...next, url: next.url || requestedUrl.current });
  }

  const crashed = () => listener.onFailure({ kind: 'crashed' });

  const events: WebViewProps = {
    injectedJavaScript: ANNOUNCE_TITLES,
    onMessage({ nativeEvent: { data, title } }) {
      if (page.current.url) report({ title });
      if (data) listener.onMessage(data);
    },
    onLoadStart({ nativeEvent }) {
      requestedUrl.current = nativeEvent.url;
    },
    onNavigationStateChange: report,
    onLoadProgress({ nativeEvent }) {
      listener.onProgress(nativeEvent.progress);
      // A load that is stopped ends with no other event. Until it ends, the URL here may be the last page's.
      if (nativeEvent.progress === 1) report({ ...nativeEvent, loading: false });
      else if (page.current.url) report({ loading: true });
    },
    onShouldStartLoadWithRequest: ({ url, isTopFrame }) => listener.shouldLoad({ url, isTopFrame }),
    onFileDownload: ({ nativeEvent }) => listener.onDownload?.(nativeEvent.downloadUrl),
    onOpenWindow: ({ nativeEvent }) => listener.onOpenWindow(nativeEvent.targetUrl),
    onError(event) {
      // Keeps the library's own error page away.
      event.preventDefault();
      const error = event.nativeEvent;
      report({ ...error, loading: false });
      // iOS names the page that it still shows, not the one that failed.
      listener.onFailure({ kind: failureKind(error), url: error.domain ? requestedUrl.current : error.url });
    },
    onHttpError: ({ nativeEvent: { url, statusCode } }) =>
      listener.onFailure({ kind: 'status', url, status: statusCode }),
    onRenderProcessGone: crashed,
    onContentProcessDidTerminate: crashed,
  };

  return { events, shownUrl: () => page.current.url };
}
