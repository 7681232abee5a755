import type { AreaRoutes } from './areaRoutes';
import { browserRoutes } from './browserRoutes';
import { captureRoutes } from './captureRoutes';
import { castRoutes } from './castRoutes';
import { filesRoutes } from './filesRoutes';
import { guidesRoutes } from './guidesRoutes';
import { mediaRoutes } from './mediaRoutes';
import { remoteRoutes } from './remoteRoutes';
import { settingsRoutes } from './settingsRoutes';
import { transferRoutes } from './transferRoutes';

/** In the order of their tabs. */
export const areas: AreaRoutes[] = [
  castRoutes,
  browserRoutes,
  filesRoutes,
  remoteRoutes,
  settingsRoutes,
  mediaRoutes,
  captureRoutes,
  transferRoutes,
  guidesRoutes,
];
