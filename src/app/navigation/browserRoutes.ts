import { BrowserScreen } from '../../screens/browser/BrowserScreen';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import type { AreaRoutes } from './areaRoutes';

declare module '../../shared/routes' {
  interface TabParams {
    Browser: { url?: string } | undefined;
  }
  interface StackParams {
    History: undefined;
  }
}

export const browserRoutes: AreaRoutes = {
  tab: {
    name: 'Browser',
    component: BrowserScreen,
    label: 'browser.title',
    icon: 'compass-outline',
    activeIcon: 'compass',
  },
  screens: [{ name: 'History', component: HistoryScreen, showsNowPlaying: true }],
};
