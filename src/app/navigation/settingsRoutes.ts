import type { AreaRoutes } from './areaRoutes';

export const settingsRoutes: AreaRoutes = {};
