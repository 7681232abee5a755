import type { AreaRoutes } from './areaRoutes';

export const mediaRoutes: AreaRoutes = {};
