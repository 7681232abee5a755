import { Appearance, AppRegistry, DeviceEventEmitter, Linking, PermissionsAndroid, Platform } from 'react-native';
import { permissions } from '../../src/native/permissions';
import { createSystem } from '../../src/native/system';
import { expoModules, reactNativeModules } from './support/nativeModules';
import { isAndroid, phone, setAppState, settle } from './support/phone';

const { RNBackgroundActions: service, RNZeroconf } = reactNativeModules;
const { ExpoKeepAwake, ExpoMediaLibraryNext: library } = expoModules;
const film = { title: 'Harbour at Dawn', text: 'Casting to Den TV' };

afterEach(() => DeviceEventEmitter.removeAllListeners('appState:change'));

test('a prompt over the app is not the background', () => {
  const system = createSystem();
  const events = [];
  for (const name of ['foreground', 'background']) system.on(name, () => events.push(name));
  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach(setAppState);
  expect(events).toEqual(['background', 'foreground']);
});

test('the screen stays awake until its last holder lets go', () => {
  const system = createSystem();
  const [release] = [system.keepScreenAwake(), system.keepScreenAwake()];
  release();
  const [first, second] = ExpoKeepAwake.activate.mock.calls;
  expect(first).not.toEqual(second);
  expect(ExpoKeepAwake.deactivate.mock.calls).toEqual([first]);
});

test('the theme can be forced, and handed back to the system', () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  ['dark', 'system'].forEach(createSystem().setAppearance);
  expect(setScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test('a link that no app takes is rejected', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app'));
  await expect(createSystem().openInOtherApp('player://film')).rejects.toThrow('No app');
});

describe('running in the background', () => {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const askToNotify = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  const apiLevel = jest.spyOn(Platform, 'Version', 'get');

  /** What Android does once the service is in the foreground. */
  async function beginTask() {
    const onEnd = jest.fn();
    registerTask.mock.lastCall[1]()().then(onEnd);
    await settle();
    return onEnd;
  }

  async function cast({ api = 32 } = {}) {
    apiLevel.mockReturnValue(api);
    const system = createSystem();
    system.keepRunning(film);
    await settle();
    return system;
  }

  test('is for Android only', async () => {
    expect((await cast()).canRunInBackground).toBe(isAndroid);
    expect(service.start).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  if (!isAndroid) return;

  test('one service lasts through the queue', async () => {
    const system = await cast();
    await beginTask();
    system.keepRunning({ ...film, title: 'Second film' });
    await settle();
    expect(service.start.mock.calls).toMatchObject([
      [{ taskTitle: film.title, taskDesc: film.text, foregroundServiceType: ['connectedDevice'] }],
    ]);
    expect(service.updateNotification.mock.calls).toMatchObject([[{ taskTitle: 'Second film' }]]);
    expect(askToNotify).not.toHaveBeenCalled();
  });

  test('it is never stopped before it has begun', async () => {
    (await cast()).keepRunning(null);
    await settle(1_000);
    expect(service.stop).not.toHaveBeenCalled();
    expect(await beginTask()).toHaveBeenCalled();
    expect(service.stop).toHaveBeenCalledTimes(1);
  });

  test('from Android 13 it asks to notify, then posts again', async () => {
    await cast({ api: 33 });
    await beginTask();
    expect(askToNotify.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
    expect(service.updateNotification.mock.calls).toMatchObject([[{ taskTitle: film.title }]]);
  });

  test('a refused start is tried again on return to the app', async () => {
    service.start.mockRejectedValueOnce(new Error('startForegroundService() not allowed'));
    await cast();
    setAppState('active');
    await settle();
    expect(service.start).toHaveBeenCalledTimes(2);
  });
});

describe('permissions', () => {
  test.each(['camera', 'microphone', 'photoLibrary'])('%s is asked for by request, never by check', async (kind) => {
    expect(await permissions.check(kind)).toBe('denied');
    phone.nextAnswer = { granted: false };
    expect(await permissions.request(kind)).toBe('denied');
    phone.nextAnswer = { granted: true };
    expect([await permissions.request(kind), await permissions.check(kind)]).toEqual(['granted', 'granted']);
  });

  test('a library that is shared in part is not asked for again', async () => {
    phone.nextAnswer = { granted: true, accessPrivileges: 'limited' };
    await permissions.request('photoLibrary');
    expect(await permissions.request('photoLibrary')).toBe('limited');
    expect(library.requestPermissionsAsync.mock.calls).toEqual([isAndroid ? [false, ['photo', 'video']] : [false]]);
  });

  test('music never asks for the photos', async () => {
    expect(await permissions.request('musicLibrary')).toBe('granted');
    expect(library.requestPermissionsAsync.mock.calls).toEqual(isAndroid ? [[false, ['audio']]] : []);
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['unknown', 'granted'],
  ])('a local network that probes as %s is %s', async (answer, status) => {
    phone.localNetwork = answer;
    expect(await permissions.check('localNetwork')).toBe(status);
  });

  if (isAndroid) return;

  test('an open local-network prompt is waited for, not taken for a refusal', async () => {
    Object.assign(phone, { localNetwork: 'denied', appState: 'inactive' });
    const asking = permissions.request('localNetwork');
    await settle(30_000);
    phone.localNetwork = 'granted';
    setAppState('active');
    expect(await asking).toBe('granted');
    expect(RNZeroconf.checkLocalNetworkAccess).toHaveBeenCalledWith('_lnprobe._tcp', 2);
  });
});
