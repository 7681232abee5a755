import { skipToken, useQuery } from '@tanstack/react-query';
import { useDocuments, usePictures } from './context';
import type { PictureSource } from './pictures';
import type { MediaFile } from './records';

export function useThumbnail(source: PictureSource | null): string | null {
  const { thumbnailOf } = usePictures();
  const { data = null } = useQuery({
    queryKey: ['thumbnail', source?.id],
    queryFn: source ? ({ signal }) => thumbnailOf(source, signal) : skipToken,
    staleTime: Infinity,
  });
  return data;
}

export function useFileThumbnail(file: MediaFile): string | null {
  const { uriOf } = useDocuments();
  const { id, kind } = file;
  const hasPicture = (kind === 'video' || kind === 'photo') && file.sizeBytes > 0;
  return useThumbnail(hasPicture ? { id, kind, locate: () => uriOf(file) } : null);
}
