import { useImperativeHandle, useRef, useState } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';
import type { PageViewProps } from '../../ports/pageView';
import { usePageEvents } from './usePageEvents';

const browserSettings: WebViewProps = {
  // Any other URL would go straight to another app, without `shouldLoad` being asked.
  originWhitelist: ['*'],
  injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
  mediaCapturePermissionGrantType: 'deny',
  mixedContentMode: 'compatibility',
  allowsInlineMediaPlayback: true,
  allowsFullscreenVideo: true,
  allowsProtectedMedia: true,
  allowsBackForwardNavigationGestures: true,
  // iOS's "normal", as a number because Android does not take the word.
  decelerationRate: 0.998,
  renderLoading: () => <></>,
};

export function WebPageView({ ref, initialUrl, script, ...listener }: PageViewProps) {
  const webView = useRef<WebView>(null);
  const [source, setSource] = useState<{ uri: string; method?: 'GET' }>({ uri: initialUrl });
  const { events, shownUrl } = usePageEvents(listener);

  function open(uri: string) {
    // The web view ignores a source that names the page it shows, or that equals its last source. Stating the default
    // method every other time keeps two in a row apart.
    if (uri === shownUrl()) webView.current?.reload();
    else setSource((last) => (last.method ? { uri } : { uri, method: 'GET' }));
  }

  useImperativeHandle(ref, () => ({
    open,
    goBack: () => webView.current?.goBack(),
    goForward: () => webView.current?.goForward(),
    reload: () => webView.current?.reload(),
    stop: () => webView.current?.stopLoading(),
    // iOS complains of a result that it cannot convert.
    run: (code) => webView.current?.injectJavaScript(`${code}\n;true`),
  }));

  return (
    <WebView
      ref={webView}
      source={source}
      injectedJavaScriptBeforeContentLoaded={script}
      {...browserSettings}
      {...events}
    />
  );
}
