import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import type { FilesServices } from './filesServices';
import type { Provider } from './provide';

export async function startTransferServices(_platform: Platform, _casting: CastingServices, _files: FilesServices) {
  const providers: Provider[] = [];
  return { providers };
}
