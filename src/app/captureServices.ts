import { randomUUID } from 'expo-crypto';
import { CaptureContext } from '../features/capture/context';
import { startCapture } from '../features/capture/capture';
import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import type { FilesServices } from './filesServices';
import type { MediaServices } from './mediaServices';
import { provide } from './provide';

export async function startCaptureServices(
  platform: Platform,
  { notices }: CastingServices,
  { documents }: FilesServices,
  { music }: MediaServices,
) {
  const capture = await startCapture({ ...platform, documents, notices, hush: music.phone.pause, newId: randomUUID });
  return { providers: [provide(CaptureContext, capture)] };
}
