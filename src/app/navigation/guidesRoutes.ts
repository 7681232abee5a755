import type { AreaRoutes } from './areaRoutes';

export const guidesRoutes: AreaRoutes = {};
