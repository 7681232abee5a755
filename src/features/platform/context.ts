import type { Platform } from '../../ports/platform';
import { createServiceContext } from '../../shared/serviceContext';

export const [PlatformContext, usePlatform] = createServiceContext<Platform>('Platform');
