import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import { WebPageView } from '../../src/native/pageView/WebPageView';
import { reactNativeModules } from './support/nativeModules';
import { isAndroid } from './support/phone';

const HOME = 'https://films.example/';
const FILM = 'https://films.example/harbour';
const home = { url: HOME, title: 'Films', loading: false, canGoBack: false, canGoForward: false };

const nativeProps = () => screen.UNSAFE_getByType('RNCWebView').props;

function raise(name, nativeEvent) {
  const preventDefault = jest.fn();
  const isDefaultPrevented = () => preventDefault.mock.calls.length > 0;
  act(() => void nativeProps()[name]({ nativeEvent, persist() {}, preventDefault, isDefaultPrevented }));
}

function showHome() {
  const names = ['onMessage', 'onNavigation', 'onProgress', 'onOpenWindow', 'onDownload', 'onFailure'];
  const listener = { ...Object.fromEntries(names.map((name) => [name, jest.fn()])), shouldLoad: jest.fn(() => false) };
  const ref = createRef();
  render(<WebPageView ref={ref} initialUrl={HOME} script="detect()" {...listener} />);
  raise('onLoadingFinish', home);
  return { ...listener, ref };
}

test('runs its script first in every frame, and keeps the camera from pages', () => {
  showHome();
  expect(nativeProps()).toMatchObject({
    newSource: { uri: HOME },
    injectedJavaScriptBeforeContentLoaded: 'detect()',
    injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
    messagingEnabled: true,
    mediaCapturePermissionGrantType: 'deny',
  });
});

test('passes messages on, and takes a new title but never a frame’s address from them', () => {
  const { onMessage, onNavigation } = showHome();
  raise('onMessage', { ...home, url: 'https://ads.example', data: 'hello' });
  raise('onMessage', { ...home, url: 'https://films.example', title: 'New films', data: '' });
  expect(onMessage.mock.calls).toEqual([['hello']]);
  expect(onNavigation.mock.calls).toEqual([[home], [{ ...home, title: 'New films' }]]);
});

test('opens an address again after the viewer has browsed away from it', () => {
  const { ref } = showHome();
  for (let visit = 0; visit < 2; visit++) {
    const before = nativeProps().newSource;
    raise('onLoadingFinish', { ...home, url: FILM });
    act(() => ref.current.open(HOME));
    expect(nativeProps().newSource).not.toEqual(before);
    expect(nativeProps().newSource.uri).toBe(HOME);
  }
});

test('asks before a jump to another app, and makes none itself', () => {
  const { shouldLoad } = showHome();
  raise('onShouldStartLoadWithRequest', { url: 'intent://store', isTopFrame: false, lockIdentifier: 7 });
  expect(shouldLoad).toHaveBeenCalledWith({ url: 'intent://store', isTopFrame: false });
  expect(reactNativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('offers a download as a link, and settles back on its page', () => {
  const { onDownload, onNavigation } = showHome();
  const url = `${FILM}.mkv`;
  raise('onLoadingStart', { ...home, url, loading: true });
  raise('onFileDownload', { downloadUrl: url });
  raise('onLoadingProgress', { ...home, loading: undefined, progress: 1 });
  expect(onDownload).toHaveBeenCalledWith(url);
  expect(onNavigation).toHaveBeenLastCalledWith(home);
});

test.each([
  ['offline', -1009, 'net::ERR_INTERNET_DISCONNECTED'],
  ['unreachable', -1003, 'net::ERR_NAME_NOT_RESOLVED'],
  ['insecure', -1202, 'SSL error: The certificate authority is not trusted'],
  ['insecure', -1200, 'net::ERR_SSL_PROTOCOL_ERROR'],
])('names a page that is %s (%i, %s)', (kind, iosCode, description) => {
  const { onFailure } = showHome();
  if (isAndroid) {
    raise('onLoadingError', { ...home, url: FILM, code: -2, description });
  } else {
    raise('onLoadingStart', { ...home, url: FILM, loading: true });
    raise('onLoadingError', { ...home, domain: 'NSURLErrorDomain', code: iosCode, description: 'Fehler' });
  }
  expect(onFailure.mock.calls).toEqual([[{ kind, url: FILM }]]);
  expect(screen.queryByText('Error loading page')).toBeNull();
});

test('reports an error status, a new window and a crash', () => {
  const { onFailure, onOpenWindow } = showHome();
  raise('onHttpError', { url: FILM, statusCode: 404 });
  raise('onOpenWindow', { targetUrl: FILM });
  raise(isAndroid ? 'onRenderProcessGone' : 'onContentProcessDidTerminate', {});
  expect(onFailure.mock.calls).toEqual([[{ kind: 'status', url: FILM, status: 404 }], [{ kind: 'crashed' }]]);
  expect(onOpenWindow).toHaveBeenCalledWith(FILM);
});
