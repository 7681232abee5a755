import { useSyncExternalStore } from 'react';
import { createServiceContext } from '../../shared/serviceContext';
import { useNotices } from '../notices/context';
import type { Preferences, Settings } from './preferences';

export const [PreferencesContext, usePreferences] = createServiceContext<Preferences>('Preferences');

export function usePreference<Name extends keyof Settings>(name: Name): Settings[Name] {
  const preferences = usePreferences();
  return useSyncExternalStore(preferences.subscribe, () => preferences.get()[name]);
}

/** A preference and its setter. If it cannot be saved, it goes back and the viewer is told. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const preferences = usePreferences();
  const notices = useNotices();
  const set = (value: Settings[Name]) => notices.watch(preferences.change({ [name]: value }));
  return [usePreference(name), set] as const;
}
