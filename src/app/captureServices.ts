import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import type { FilesServices } from './filesServices';
import type { MediaServices } from './mediaServices';
import type { Provider } from './provide';

export async function startCaptureServices(
  _platform: Platform,
  _casting: CastingServices,
  _files: FilesServices,
  _media: MediaServices,
) {
  const providers: Provider[] = [];
  return { providers };
}
