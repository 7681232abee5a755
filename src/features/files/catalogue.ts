import { compact } from 'es-toolkit/array/compact';
import { noop } from 'es-toolkit/function/noop';
import type { Repository } from '../../ports/repository';
import { openCollection } from '../storage/collection';
import { derived } from '../storage/derived';
import { createNamer } from './names';
import { folderSchema, mediaFileSchema, type Entry, type FolderId } from './records';
import { buildTree } from './tree';

export type Catalogue = Awaited<ReturnType<typeof openCatalogue>>;

/** A record is removed only once its file is gone. Should storage refuse that, the next launch removes it. */
const withSureRemoval = (repository: Repository): Repository => ({
  ...repository,
  write(collection, changes) {
    const written = repository.write(collection, changes);
    return changes.every(({ value }) => value === null) ? written.catch(noop) : written;
  },
});

/** The records of My Documents. Folders and names exist only here, not on the disk. */
export async function openCatalogue(repository: Repository) {
  const [files, folders] = await Promise.all([
    openCollection(withSureRemoval(repository), 'files', mediaFileSchema),
    openCollection(repository, 'folders', folderSchema),
  ]);
  const treeForFolders = derived(folders, (allFolders) => derived(files, (all) => buildTree(allFolders, all)));
  const tree = () => treeForFolders()();

  return {
    files,
    folders,
    tree,
    find: (ids: readonly string[]): Entry[] => compact(ids.map((id) => files.get(id) ?? folders.get(id))),
    namerIn: (folderId: FolderId, leaveOut?: Entry) =>
      createNamer(
        tree()
          .childrenOf(folderId)
          .flatMap((entry) => (entry === leaveOut ? [] : entry.name)),
      ),
  };
}
