import { noop } from 'es-toolkit/function/noop';
import { t } from 'i18next';
import { typeOf } from './kinds';
import { nameKey, repairName } from './names';
import { createFolder } from './organising';
import type { MediaFile } from './records';
import { KEPT, type Shelf } from './shelf';

export interface NewFile extends Partial<Pick<MediaFile, 'kind' | 'durationSec' | 'width' | 'height' | 'createdAt'>> {
  /** As it came. It is repaired, and made unique in its folder. */
  name: string;
  mimeType?: string | null;
  /** Decides the top folder, which is made when it is missing: Camera, Voice Memos or Imported. */
  source: Exclude<MediaFile['source'], 'library'>;
  /** Another folder than the source's own, as long as it still exists. */
  folderId?: string | null;
}

/** The path tells enough to give the file a record again. */
const pathFor = (id: string, { name, mimeType, source }: NewFile) =>
  `${KEPT}${source}_${id}${typeOf(repairName(name), mimeType).extension}`;

export async function topFolderOf(shelf: Shelf, source: NewFile['source']): Promise<string> {
  const name = t(`files.topFolders.${source}`);
  const atTop = shelf.folders.all().filter(({ parentId }) => parentId === null);
  const existing = atTop.find((folder) => nameKey(folder.name) === nameKey(name));
  return (existing ?? (await createFolder(shelf, name, null))).id;
}

const folderFor = (shelf: Shelf, { source, folderId }: NewFile) =>
  folderId === null || (folderId && shelf.folders.get(folderId)) ? folderId : topFolderOf(shelf, source);

/** Gives a whole file its record. */
export async function record(shelf: Shelf, id: string, path: string, details: NewFile): Promise<MediaFile> {
  const { source, durationSec = null, width = null, height = null, createdAt = new Date().toISOString() } = details;
  const sizeBytes = (await shelf.fileStore.sizeOf(shelf.fileStore.documentsUri + path)) ?? 0;
  const folderId = await folderFor(shelf, details);
  const name = shelf.namerIn(folderId)(repairName(details.name), 'file');
  const { kind, mimeType } = typeOf(name, details.mimeType);
  const media = { kind: details.kind ?? kind, mimeType, sizeBytes, durationSec, width, height };
  const file = { id, name, path, ...media, folderId, source, createdAt };
  await shelf.files.put([file]);
  return file;
}

export async function moveIn(shelf: Shelf, id: string, uri: string, details: NewFile): Promise<MediaFile> {
  const { fileStore } = shelf;
  const path = pathFor(id, details);
  await fileStore.move(uri, fileStore.documentsUri + path);
  try {
    return await record(shelf, id, path, details);
  } catch (error) {
    // If it cannot go back either, the next launch finds it.
    await fileStore.move(fileStore.documentsUri + path, uri).catch(noop);
    throw error;
  }
}
