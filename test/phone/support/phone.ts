import { DeviceEventEmitter, Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

const newPhone = () => ({
  appState: 'active',
  wifiAddress: '192.0.2.14',
  lastInterfaceAddress: '0.0.0.0',
  localNetwork: 'granted',
  /** What the viewer has answered so far, by permission. */
  answers: {},
  nextAnswer: { granted: true },
});

/** What the fake native modules report. Each test starts with a new phone. */
export const phone = newPhone();

export const resetPhone = () => Object.assign(phone, newPhone());

export function setAppState(state) {
  phone.appState = state;
  DeviceEventEmitter.emit('appState:change', state);
}

/** Lets promises and due timers run. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
