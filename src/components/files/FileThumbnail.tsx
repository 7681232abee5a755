import type { ComponentProps } from 'react';
import type { MediaFile } from '../../features/files/records';
import { useFileThumbnail } from '../../features/files/useThumbnail';
import { Artwork } from '../kit';

type Props = Omit<ComponentProps<typeof Artwork>, 'kind' | 'uri'> & { file: MediaFile };

export function FileThumbnail({ file, ...artwork }: Props) {
  return <Artwork kind={file.kind} uri={useFileThumbnail(file)} {...artwork} />;
}
