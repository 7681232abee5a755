import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { areas } from '../../src/app/navigation/areas';
import { HomeTabs } from '../../src/app/navigation/HomeTabs';
import { ServicesProvider } from '../../src/app/ServicesProvider';
import { answerRequest, reactNativeModules } from './support/nativeModules';
import { isAndroid, phone, settle } from './support/phone';
import { routeParams as mediaParams } from './support/media';

/** For the screens that take any. */
const params = {
  ...mediaParams,
  Browser: { url: 'http://127.0.0.1/films' },
  Guide: { guide: 'mirroring' },
};

const routes = areas.flatMap(({ tab, screens = [] }) => [
  ...(tab ? [{ ...tab, path: ['Home', { screen: tab.name, params: params[tab.name] }] }] : []),
  ...screens.map((route) => ({ ...route, path: [route.name, params[route.name]] })),
]);

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const Root = new Map(register.mock.calls).get('main')();

const errors = jest.spyOn(console, 'error');
afterEach(() => expect(errors).not.toHaveBeenCalled());

async function open(...path) {
  render(<Root />);
  const home = await waitFor(() => screen.UNSAFE_getByType(HomeTabs));
  await act(async () => home.props.navigation.navigate(...path));
  await act(() => settle(500));
}

test.each(routes)('the phone entry boots, and $name mounts', async ({ component, path }) => {
  await open(...path);
  expect(screen.UNSAFE_getByType(component).props.navigation.isFocused()).toBe(true);
});

test('Device Picker lists the TVs that answer through the native modules', async () => {
  const { UdpSockets, RNZeroconf } = reactNativeModules;
  const location = 'http://192.0.2.30:7676/tv.xml';
  const renderer = 'urn:schemas-upnp-org:device:MediaRenderer:1';
  answerRequest.mockResolvedValueOnce(`<root><device>
    <deviceType>${renderer}</deviceType><friendlyName>Café TV</friendlyName><UDN>uuid:cafe</UDN>
    <serviceList><service>
      <serviceType>urn:schemas-upnp-org:service:AVTransport:1</serviceType><controlURL>/control</controlURL>
    </service></serviceList>
  </device></root>`);
  await open('DevicePicker');

  await act(async () => {
    DeviceEventEmitter.emit(`udp-${UdpSockets.send.mock.lastCall[0]}-data`, {
      address: '192.0.2.30',
      port: 1900,
      data: btoa(`HTTP/1.1 200 OK\r\nLOCATION: ${location}\r\nST: ${renderer}\r\nUSN: uuid:cafe::${renderer}\r\n\r\n`),
    });
    DeviceEventEmitter.emit('RNZeroconfResolved', {
      scanId: RNZeroconf.scan.mock.lastCall[0],
      name: 'Den',
      addresses: ['192.0.2.31'],
      port: 8009,
      txt: { id: 'de11', fn: 'Den TV', md: 'Cast Stick' },
    });
  });

  expect(await screen.findByRole('button', { name: /^Café TV/ })).toBeVisible();
  expect(await screen.findByRole('button', { name: /^Den TV/ })).toBeVisible();
  expect(answerRequest.mock.lastCall.slice(0, 2)).toMatchObject([
    location,
    { credentials: 'omit', headers: expect.arrayContaining([['cache-control', 'no-cache']]) },
  ]);
});

test('the Browser shows its page in the native web view', async () => {
  await open('Home', { screen: 'Browser', params: params.Browser });
  expect(screen.UNSAFE_getByType('RNCWebView').props.newSource.uri).toBe(params.Browser.url);
});

test('a root that is mounted again takes up the services that are still running', async () => {
  const services = () => screen.UNSAFE_getByType(ServicesProvider).props.services;
  await open('Home');
  const first = services();
  screen.unmount();
  await open('Home');
  expect(services() === first).toBe(true);
});

test('a dialog makes room for the whole keyboard', async () => {
  await open('DevicePicker');
  fireEvent.press(screen.getByRole('button', { name: /^Add by address/ }));
  await act(() => settle(500));
  const room = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  fireEvent(room(), 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } } });

  await act(async () => {
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
    DeviceEventEmitter.emit(isAndroid ? 'keyboardDidShow' : 'keyboardWillShow', { endCoordinates });
    await settle();
  });
  expect(room()).toHaveStyle({ paddingBottom: 300 });
});

test('a phone with no Wi-Fi says so', async () => {
  phone.wifiAddress = '0.0.0.0';
  await open('Home');
  expect(screen.getByText(/No Wi.Fi/)).toBeVisible();
});
