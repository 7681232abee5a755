import { AppState } from 'react-native';
import type { Unsubscribe } from '../ports/events';

/** Also after a system prompt or Control Centre, neither of which puts an iOS app in the background. */
export function onActive(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function nextActive(): Promise<void> {
  return new Promise((resolve) => {
    const stop = onActive(() => {
      stop();
      resolve();
    });
  });
}

export const isActive = () => AppState.currentState === 'active';
