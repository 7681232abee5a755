import { orderBy } from 'es-toolkit/array/orderBy';
import type { LibraryItem, LibraryKind } from '../../ports/deviceLibrary';
import type { MediaFile } from '../files/records';
import { castableOfFile, castableOfLibraryItem, type LocalMedia } from './localMedia';

export interface Listed {
  media: LocalMedia;
  createdAt: string | number | null;
  /** Null for an item of the device library. */
  file: MediaFile | null;
}

/** Newest first. Voice memos have their own list. */
export function listDocuments(files: readonly MediaFile[], kind: LibraryKind): Listed[] {
  const ofKind = files.filter((file) => file.kind === kind);
  return orderBy(ofKind, ['createdAt'], ['desc']).flatMap((file) => {
    const media = castableOfFile(file);
    return media ? { media, createdAt: file.createdAt, file } : [];
  });
}

export const listLibrary = (items: readonly LibraryItem[], kind: LibraryKind): Listed[] =>
  items.map((item) => ({ media: castableOfLibraryItem(item, kind), createdAt: item.createdAt, file: null }));
