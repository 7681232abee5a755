import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { queries } from '../../../src/app/providers/queries';
import { expoModules, reactNativeModules } from './nativeModules';
import { phone, resetPhone } from './phone';
import './media';
import './capture';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(reactNativeModules));
Object.assign(globalThis.expo.modules, expoModules);

Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
AppState.addEventListener = (type, listener) => DeviceEventEmitter.addListener(`appState:${type}`, listener);

// react-native-udp logs every step in development.
jest.spyOn(console, 'log').mockImplementation();

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone();
  queries.clear();
});
