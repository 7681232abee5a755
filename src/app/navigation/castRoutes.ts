import { CastScreen } from '../../screens/cast/CastScreen';
import type { AreaRoutes } from './areaRoutes';

export const castRoutes: AreaRoutes = {
  tab: { name: 'Cast', component: CastScreen, label: 'castTab.title', icon: 'tv-outline', activeIcon: 'tv' },
};
