import { CastScreen } from '../../screens/cast/CastScreen';
import type { AreaRoutes } from './areaRoutes';

declare module '../../shared/routes' {
  interface TabParams {
    Remote: undefined;
  }
  interface StackParams {
    DevicePicker: undefined;
  }
}

export const castRoutes: AreaRoutes = {
  tab: { name: 'Cast', component: CastScreen, label: 'castTab.title', icon: 'tv-outline', activeIcon: 'tv' },
};
