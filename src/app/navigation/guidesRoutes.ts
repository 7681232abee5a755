import type { GuideName } from '../../features/guides/guides';
import { GuideScreen } from '../../screens/guides/GuideScreen';
import { GuidesScreen } from '../../screens/guides/GuidesScreen';
import type { AreaRoutes } from './areaRoutes';

declare module '../../shared/routes' {
  interface StackParams {
    Guides: undefined;
    Guide: { guide: GuideName };
  }
}

export const guidesRoutes: AreaRoutes = {
  screens: [
    { name: 'Guides', component: GuidesScreen, showsNowPlaying: true },
    // A swipe across the page turns it, so only one from the edge goes back.
    { name: 'Guide', component: GuideScreen, options: { fullScreenGestureEnabled: false } },
  ],
};
