import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useMemo, useState } from 'react';
import { useDocuments } from '../../features/files/context';
import { castableOfFile } from '../../features/media/localMedia';
import { useLibrary } from '../../features/media/useLibrary';
import type { StackRoutes } from '../../shared/routes';

const LOOK_AHEAD = 10;

/** The photos to swipe through, and the viewer's place among them, which stays on its photo as the library changes. */
export function usePhotos({ refId, fileIds, withLibrary }: StackRoutes['PhotoViewer']) {
  const documents = useDocuments();
  const { items, hasMore, loadMore } = useLibrary('photo', withLibrary);
  const photos = useMemo(() => {
    const files = fileIds.flatMap((id) => documents.get(id) ?? []);
    return [...files.flatMap((file) => castableOfFile(file) ?? []), ...items.map(({ media }) => media)];
  }, [documents, fileIds, items]);

  const [place, setPlace] = useState({ refId, index: 0 });
  const found = photos.findIndex((photo) => photo.refId === place.refId);
  const index = found >= 0 ? found : clamp(place.index, 0, photos.length - 1);

  useEffect(() => {
    if (index + LOOK_AHEAD >= photos.length) loadMore();
  }, [index, loadMore, photos.length]);

  function goTo(target: number) {
    const photo = photos[target];
    if (photo) setPlace({ refId: photo.refId, index: target });
    return photo;
  }

  return { photos, index, hasMore, goTo };
}
