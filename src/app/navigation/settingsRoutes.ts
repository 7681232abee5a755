import { AboutScreen } from '../../screens/settings/AboutScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { SettingsTab } from '../../screens/settings/SettingsTab';
import type { AreaRoutes } from './areaRoutes';

declare module '../../shared/routes' {
  interface TabParams {
    Settings: undefined;
  }
  interface StackParams {
    About: undefined;
    Credits: undefined;
  }
}

export const settingsRoutes: AreaRoutes = {
  tab: {
    name: 'Settings',
    component: SettingsTab,
    label: 'settings.title',
    icon: 'settings-outline',
    activeIcon: 'settings',
  },
  screens: [
    { name: 'About', component: AboutScreen, showsNowPlaying: true },
    { name: 'Credits', component: CreditsScreen, showsNowPlaying: true },
  ],
};
