import { partition } from 'es-toolkit/array/partition';
import { inSlices } from '../../shared/slices';
import { FileError } from './fileError';
import { isFile, type MediaFile } from './records';
import type { Shelf } from './shelf';

/** The bytes go first, because a full phone has no room even to note that they will. */
export async function remove(shelf: Shelf, ids: readonly string[], onRemoved: (files: MediaFile[]) => void) {
  const { fileStore } = shelf;
  const [files, folders] = partition(shelf.tree().withContents(shelf.find(ids)), isFile);
  const removed = await inSlices(files, async (slice) => {
    const outcomes = await Promise.allSettled(slice.map(({ path }) => fileStore.remove(fileStore.documentsUri + path)));
    return slice.filter((_, index) => outcomes[index]?.status === 'fulfilled');
  });

  onRemoved(removed);
  await shelf.files.remove(removed.map(({ id }) => id));
  if (removed.length < files.length) throw new FileError('notDeleted');
  await shelf.folders.remove(folders.map(({ id }) => id));
}
