import { useQuery } from '@tanstack/react-query';
import { createServiceContext } from '../../shared/serviceContext';
import type { CastRequest } from '../session/lineup';
import type { LocalMedia } from './localMedia';
import type { Locate } from './sources';

interface Media {
  locate: Locate;
  /** With nothing queued, previous and next will walk `list`. A video stands by itself. */
  castRequest(media: LocalMedia, list: readonly LocalMedia[]): CastRequest;
}

export const [MediaContext, useMedia] = createServiceContext<Media>('Media');

export function usePlayableUri(refId: string) {
  const { locate } = useMedia();
  return useQuery({
    queryKey: ['playableUri', refId],
    queryFn: async () => (await locate(refId)).playableUri,
    staleTime: Infinity,
    gcTime: 0,
  });
}
