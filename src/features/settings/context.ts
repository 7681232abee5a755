import { useSyncExternalStore } from 'react';
import { createServiceContext } from '../../shared/serviceContext';
import type { Preferences, Settings } from './preferences';

export const [PreferencesContext, usePreferences] = createServiceContext<Preferences>('Preferences');

export function usePreference<Name extends keyof Settings>(name: Name): Settings[Name] {
  const preferences = usePreferences();
  return useSyncExternalStore(preferences.subscribe, () => preferences.get()[name]);
}
