import type { AreaRoutes } from './areaRoutes';

declare module '../../shared/routes' {
  interface TabParams {
    Browser: { url: string } | undefined;
  }
  interface StackParams {
    History: undefined;
  }
}

export const browserRoutes: AreaRoutes = {};
