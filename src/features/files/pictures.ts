import { memoize } from 'es-toolkit/function/memoize';
import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import pLimit from 'p-limit';
import type { FilesPorts } from '../../ports/filesPorts';
import type { Documents } from './documents';
import type { MediaFile } from './records';

const THUMBNAIL = { width: 512, height: 512 };
const TV_PHOTO = { width: 3840, height: 2160 };

export interface PictureSource {
  /** The same at every launch, and for no other picture. */
  id: string;
  kind: 'video' | 'photo';
  /** Asked only when the thumbnail has to be made. */
  locate(): string | Promise<string>;
}

export interface Pictures {
  /** For an image view. Made once and kept. Null when the file has no picture, or when nobody wants it any more. */
  thumbnailOf(source: PictureSource, unwanted?: AbortSignal): Promise<string | null>;
  /** For the stream server: the photo as an upright JPEG of a size that TVs take. */
  jpegForTv(uri: string): Promise<string>;
}

interface PicturesNeeds extends Pick<FilesPorts, 'fileStore' | 'mediaTools'> {
  documents: Documents;
  newId(): string;
}

/** Also gives each new file its duration and size. */
export function createPictures({ fileStore, mediaTools, documents, newId }: PicturesNeeds): Pictures {
  const [thumbnailsUri, tvPhotosUri] = [`${fileStore.cacheUri}thumbnails/`, `${fileStore.cacheUri}tv-photos/`];
  const thumbnailName = (id: string) => `${id.replace(/[^\w-]/g, '_')}.jpg`;
  const tvPhotoName = memoize((_uri: string) => `${newId()}.jpg`);
  const dropEarlierTvPhotos = once(() => fileStore.remove(tvPhotosUri).catch(noop));
  const [forLists, forTv, forRecords] = [pLimit(2), pLimit(1), pLimit(1)];

  async function cached(folderUri: string, name: string, draw: () => Promise<string>) {
    if (!(await fileStore.sizeOf(folderUri + name))) {
      const drawn = await draw();
      await fileStore.makeFolder(folderUri);
      await fileStore.move(drawn, folderUri + name);
    }
    return folderUri + name;
  }

  async function measure(file: MediaFile) {
    const isMeasured = (file.kind === 'photo' ? file.width : file.durationSec) !== null;
    if (isMeasured || file.kind === 'other' || file.sizeBytes === 0) return;
    const kind = file.kind === 'memo' ? 'audio' : file.kind;
    await documents.describe(file.id, await mediaTools.measure(documents.uriOf(file), kind));
  }

  async function forget(files: MediaFile[]) {
    for (const file of files) {
      const tvPhoto = tvPhotoName.cache.get(documents.uriOf(file));
      if (tvPhoto) await fileStore.remove(tvPhotosUri + tvPhoto);
      if (file.kind === 'video' || file.kind === 'photo')
        await fileStore.remove(thumbnailsUri + thumbnailName(file.id));
    }
  }

  // A file that cannot be decoded is kept all the same, with no duration.
  documents.on('saved', (file) => void forRecords(measure, file).catch(noop));
  documents.on('removed', (files) => void forget(files).catch(noop));

  return {
    thumbnailOf: ({ id, kind, locate }, unwanted) =>
      cached(thumbnailsUri, thumbnailName(id), () =>
        forLists(async () => {
          if (unwanted?.aborted) throw new Error('Scrolled past');
          return mediaTools.drawJpeg(await locate(), kind, THUMBNAIL);
        }),
      ).then(fileStore.playableUri, () => null),

    jpegForTv: (uri) =>
      forTv(async () => {
        await dropEarlierTvPhotos();
        return cached(tvPhotosUri, tvPhotoName(uri), () => mediaTools.drawJpeg(uri, 'photo', TV_PHOTO));
      }),
  };
}
