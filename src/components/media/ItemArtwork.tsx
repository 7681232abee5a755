import type { ComponentProps } from 'react';
import { useThumbnail } from '../../features/files/useThumbnail';
import { useMedia } from '../../features/media/context';
import { detailsOf, type Castable } from '../../features/queue/item';
import { Artwork } from '../kit';

type Props = Omit<ComponentProps<typeof Artwork>, 'kind' | 'uri'> & { item: Castable };

/** The picture of anything that can be cast. A file of My Documents carries none, and gets its thumbnail. */
export function ItemArtwork({ item, ...artwork }: Props) {
  const { locate } = useMedia();
  const { kind, artworkUri } = detailsOf(item);
  const needsThumbnail = item.sourceType === 'file' && !artworkUri && kind !== 'audio';
  const thumbnail = useThumbnail(
    needsThumbnail ? { id: item.refId, kind, locate: async () => (await locate(item.refId)).uri } : null,
  );
  return <Artwork kind={kind} uri={artworkUri ?? thumbnail} {...artwork} />;
}
