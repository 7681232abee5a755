import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import type { Provider } from './provide';

export async function startBrowserServices(_platform: Platform, _casting: CastingServices): Promise<Provider[]> {
  return [];
}
