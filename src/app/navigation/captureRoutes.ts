import type { AreaRoutes } from './areaRoutes';

export const captureRoutes: AreaRoutes = {};
