import { DeviceEventEmitter } from 'react-native';
import { serviceBrowser } from '../../src/native/serviceBrowser';
import { createSockets } from '../../src/native/sockets';
import { createWifi } from '../../src/native/wifi';
import { reactNativeModules } from './support/nativeModules';
import { isAndroid, phone, setAppState, settle } from './support/phone';

const { TcpSockets, UdpSockets, RNZeroconf } = reactNativeModules;
const tv = { address: '192.0.2.30', port: 1900 };
const sockets = createSockets({ address: async () => phone.wifiAddress });

test('TLS reaches the native module as base64, and comes back as bytes', async () => {
  const connecting = sockets.connectTls(tv, 4_000);
  await settle();
  const [id] = TcpSockets.connect.mock.lastCall;
  DeviceEventEmitter.emit('connect', { id });
  const connection = await connecting;
  const onData = jest.fn();
  connection.on('data', onData);

  connection.write(Uint8Array.of(9, 1, 2, 3).subarray(1));
  DeviceEventEmitter.emit('data', { id, data: 'BAU=' });
  expect(TcpSockets.write).toHaveBeenCalledWith(id, 'AQID', 0);
  expect(onData).toHaveBeenCalledWith(Uint8Array.of(4, 5));
});

describe('UDP', () => {
  const nativeError = isAndroid ? { code: 'sendError', message: 'No route' } : 'No route';
  const fail = (...args) => args.at(-1)(nativeError);

  test('sends and receives on the Wi-Fi address, and closes once', async () => {
    const socket = await sockets.openUdp();
    const [id, ...boundTo] = UdpSockets.bind.mock.lastCall;
    const onMessage = jest.fn();
    socket.on('message', onMessage);

    await socket.send(Uint8Array.of(9, 1, 2, 3).subarray(1), tv);
    DeviceEventEmitter.emit(`udp-${id}-data`, { ...tv, data: 'BAU=', ts: '0' });
    socket.close();
    socket.close();

    expect(boundTo.slice(0, 2)).toEqual([0, phone.wifiAddress]);
    expect(UdpSockets.send).toHaveBeenCalledWith(id, 'AQID', tv.port, tv.address, expect.any(Function));
    expect(onMessage).toHaveBeenCalledWith(Uint8Array.of(4, 5), tv);
    expect(UdpSockets.close).toHaveBeenCalledTimes(1);
  });

  test('rejects a send that fails, or that is never answered', async () => {
    const socket = await sockets.openUdp();
    UdpSockets.send.mockImplementationOnce(fail).mockImplementationOnce(() => {});
    await expect(socket.send(Uint8Array.of(1), tv)).rejects.toThrow('No route');
    await Promise.all([expect(socket.send(Uint8Array.of(1), tv)).rejects.toThrow('Cannot send'), settle(2_000)]);
  });

  test('frees a socket that cannot bind', async () => {
    UdpSockets.bind.mockImplementationOnce(fail);
    await expect(sockets.openUdp()).rejects.toThrow('No route');
    expect(UdpSockets.close).toHaveBeenCalledTimes(1);
  });

  test('opens none without Wi-Fi', async () => {
    phone.wifiAddress = null;
    await expect(sockets.openUdp()).rejects.toMatchObject({ code: 'noWifi' });
    expect(UdpSockets.createSocket).not.toHaveBeenCalled();
  });
});

describe('mDNS', () => {
  const den = { name: 'Den', port: 8009, txt: { fn: 'Den TV' } };

  function browse() {
    const listener = { onFound: jest.fn(), onGone: jest.fn(), onBlocked: jest.fn() };
    const stop = serviceBrowser.browse('googlecast', listener);
    const [scanId] = RNZeroconf.scan.mock.lastCall;
    const hear = (name, event) => DeviceEventEmitter.emit(`RNZeroconf${name}`, { ...event, scanId });
    return { ...listener, stop, hear, scanId };
  }

  test('reports a service once it has an IPv4 address, and its goodbye', () => {
    const { hear, onFound, onGone } = browse();
    hear('Resolved', { ...den, addresses: ['fe80::1'] });
    hear('Resolved', { ...den, addresses: ['fe80::1', tv.address] });
    hear('Remove', { name: 'Den' });
    expect(RNZeroconf.scan.mock.lastCall.slice(1, 3)).toEqual(['googlecast', 'tcp']);
    expect(onFound.mock.calls).toEqual([[{ ...den, address: tv.address }]]);
    expect(onGone).toHaveBeenCalledWith('Den');
  });

  test('stopping one browse leaves an overlapping one running', () => {
    const [first, second] = [browse(), browse()];
    first.stop();
    for (const { hear } of [first, second]) hear('Resolved', { ...den, addresses: [tv.address] });
    expect(RNZeroconf.stop.mock.calls.map(([scanId]) => scanId)).toEqual([first.scanId]);
    expect(first.onFound).not.toHaveBeenCalled();
    expect(second.onFound).toHaveBeenCalledTimes(1);
  });

  test('is blocked by a refused browse, not by one service that will not resolve', () => {
    const { hear, onBlocked } = browse();
    hear('Error', { domain: 'RNZeroconf', code: 'TIMEOUT', serviceName: 'Den' });
    expect(onBlocked).not.toHaveBeenCalled();
    hear('Error', isAndroid ? { domain: 'NsdManager', code: 0 } : { domain: 'DNSSD', code: -65570 });
    expect(onBlocked).toHaveBeenCalled();
  });
});

describe('Wi-Fi', () => {
  test('counts while the default network is cellular, and asks no server about it', async () => {
    const fetch = jest.spyOn(globalThis, 'fetch');
    phone.lastInterfaceAddress = '198.51.100.7';
    expect(await createWifi().address()).toBe(phone.wifiAddress);
    await settle(60_000);
    expect(fetch).not.toHaveBeenCalled();
  });

  test.each([undefined, null, '0.0.0.0', '169.254.8.1', '192.0.0.2'])('%s is no address', async (address) => {
    Object.assign(phone, { wifiAddress: address, lastInterfaceAddress: address });
    expect(await createWifi().address()).toBeNull();
  });

  test('a wired adapter will do', async () => {
    Object.assign(phone, { wifiAddress: '0.0.0.0', lastInterfaceAddress: '198.51.100.7' });
    expect(await createWifi().address()).toBe('198.51.100.7');
  });

  test('reports each change once: on an event, with none, and on return to the app', async () => {
    const onChange = jest.fn();
    createWifi().on('changed', onChange);
    await settle();

    phone.wifiAddress = '0.0.0.0';
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'cellular', isConnected: true });
    await settle();
    phone.wifiAddress = '192.0.2.15';
    await settle(3_000);
    phone.wifiAddress = '192.0.2.16';
    setAppState('active');
    await settle();
    expect(onChange.mock.calls).toEqual([[null], ['192.0.2.15'], ['192.0.2.16']]);
  });
});
