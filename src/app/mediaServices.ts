import type { Platform } from '../ports/platform';
import { CastError } from '../shared/castError';
import type { CastingServices } from './castingServices';
import type { FilesServices } from './filesServices';
import type { Provider } from './provide';

export type MediaServices = Awaited<ReturnType<typeof startMediaServices>>;

export async function startMediaServices(_platform: Platform, _casting: CastingServices, _files: FilesServices) {
  const providers: Provider[] = [];
  const shareFile = (_refId: string): Promise<{ url: string; mimeType: string }> =>
    Promise.reject(new CastError('fileUnavailable'));
  return { providers, shareFile };
}
