import type { AreaRoutes } from './areaRoutes';

export const transferRoutes: AreaRoutes = {};
