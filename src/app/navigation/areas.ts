import type { AreaRoutes } from './areaRoutes';
import { browserRoutes } from './browserRoutes';
import { castRoutes } from './castRoutes';
import { remoteRoutes } from './remoteRoutes';

/** In the order of their tabs. */
export const areas: AreaRoutes[] = [castRoutes, browserRoutes, remoteRoutes];
