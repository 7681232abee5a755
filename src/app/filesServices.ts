import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import type { Provider } from './provide';

export type FilesServices = Awaited<ReturnType<typeof startFilesServices>>;

export async function startFilesServices(_platform: Platform, _casting: CastingServices) {
  const providers: Provider[] = [];
  return { providers };
}
