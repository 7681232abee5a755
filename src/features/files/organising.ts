import { partition } from 'es-toolkit/array/partition';
import { FileError } from './fileError';
import { nameKey, nameProblem, splitName, tidyName } from './names';
import { isFile, parentOf, type Entry, type Folder, type FolderId } from './records';
import type { Shelf } from './shelf';

function checked(name: string, of: 'file' | 'folder'): string {
  const problem = nameProblem(name, of);
  if (problem) throw new FileError(problem);
  return name;
}

function requireFolder({ folders }: Shelf, folderId: FolderId) {
  if (folderId !== null && !folders.get(folderId)) throw new FileError('gone');
}

export async function createFolder(shelf: Shelf, typedName: string, parentId: FolderId): Promise<Folder> {
  requireFolder(shelf, parentId);
  const name = shelf.namerIn(parentId)(checked(tidyName(typedName), 'folder'), 'folder');
  const folder = { id: shelf.newId(), name, parentId, createdAt: new Date().toISOString() };
  await shelf.folders.put([folder]);
  return folder;
}

/** A file keeps its extension, whether or not it was typed. */
function withExtensionOf(oldName: string, name: string): string {
  const { extension } = splitName(oldName);
  if (nameKey(name) === nameKey(extension)) throw new FileError('emptyName');
  return nameKey(name).endsWith(nameKey(extension)) ? name : checked(name, 'file') + extension;
}

export async function rename(shelf: Shelf, id: string, typedName: string): Promise<Entry> {
  const [entry] = shelf.find([id]);
  if (!entry) throw new FileError('gone');
  const freeName = shelf.namerIn(parentOf(entry), entry);
  const wanted = tidyName(typedName);

  if (isFile(entry)) {
    const file = { ...entry, name: freeName(checked(withExtensionOf(entry.name, wanted), 'file'), 'file') };
    await shelf.files.put([file]);
    return file;
  }
  const folder = { ...entry, name: freeName(checked(wanted, 'folder'), 'folder') };
  await shelf.folders.put([folder]);
  return folder;
}

export async function move(shelf: Shelf, ids: readonly string[], folderId: FolderId): Promise<void> {
  requireFolder(shelf, folderId);
  const trail = shelf.tree().trailTo(folderId);
  if (trail.some(({ id }) => ids.includes(id))) throw new FileError('intoItself');

  const freeName = shelf.namerIn(folderId);
  const moving = shelf.find(ids).filter((entry) => parentOf(entry) !== folderId);
  const [files, folders] = partition(moving, isFile);
  await shelf.folders.put(
    folders.map((each) => ({ ...each, parentId: folderId, name: freeName(each.name, 'folder') })),
  );
  await shelf.files.put(files.map((each) => ({ ...each, folderId, name: freeName(each.name, 'file') })));
}
