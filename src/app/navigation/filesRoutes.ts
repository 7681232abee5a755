import type { AreaRoutes } from './areaRoutes';

export const filesRoutes: AreaRoutes = {};
