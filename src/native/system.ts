import { noop } from 'es-toolkit/function/noop';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, AppState, Linking, Platform } from 'react-native';
import type { System, SystemEvents } from '../ports/system';
import { createEmitter } from '../shared/emitter';
import { createForegroundService } from './foregroundService';

export function createSystem(): System {
  const { on, emit } = createEmitter<SystemEvents>();
  const canRunInBackground = Platform.OS === 'android';
  let place: keyof SystemEvents = 'foreground';
  let wakeLocks = 0;

  AppState.addEventListener('change', (state) => {
    // iOS is merely `inactive` under a prompt or Control Centre.
    const next = state === 'active' ? 'foreground' : state === 'background' ? state : place;
    if (next === place) return;
    place = next;
    emit(next);
  });

  return {
    on,
    canRunInBackground,
    keepRunning: canRunInBackground ? createForegroundService() : noop,
    keepScreenAwake() {
      const tag = `sofabeam-${wakeLocks++}`;
      // Both reject on Android while the app has no window, and so no screen to keep awake.
      activateKeepAwakeAsync(tag).catch(noop);
      return () => void deactivateKeepAwake(tag).catch(noop);
    },
    setAppearance: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    async openInOtherApp(url) {
      await Linking.openURL(url);
    },
  };
}
