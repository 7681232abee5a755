import { t } from 'i18next';
import mime from 'mime';
import type { LibraryItem, LibraryKind } from '../../ports/deviceLibrary';
import type { MediaFile } from '../files/records';
import type { Castable } from '../queue/item';

/** A video, song or photo on the phone, in My Documents or in the device library. */
export type LocalMedia = Extract<Castable, { sourceType: 'file' }>;

const LIBRARY = 'library:';

export const libraryIdOf = (refId: string) => (refId.startsWith(LIBRARY) ? refId.slice(LIBRARY.length) : null);

/** "Vol. 2" and "Mr.Big" have no extension to lose. */
const titleOf = (name: string) =>
  /^(video|audio|image)\//.test(mime.getType(name) ?? '') ? name.replace(/(.)\.\w+$/, '$1') : name;

/** Null for a file that is no video, sound or photo. */
export function castableOfFile(
  { id, name, kind, mimeType, durationSec }: MediaFile,
  title = titleOf(name),
): LocalMedia | null {
  if (kind === 'other') return null;
  const file = { title, kind: kind === 'memo' ? 'audio' : kind, mimeType, durationSec, artworkUri: null } as const;
  return { sourceType: 'file', refId: id, file };
}

export function castableOfLibraryItem(
  { id, name, durationSec, pictureUri }: LibraryItem,
  kind: LibraryKind,
): LocalMedia {
  const title = titleOf(name) || t(`remote.kind.${kind}`);
  const file = { title, kind, mimeType: mime.getType(name) ?? '', durationSec, artworkUri: pictureUri };
  return { sourceType: 'file', refId: LIBRARY + id, file };
}
