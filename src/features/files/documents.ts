import { noop } from 'es-toolkit/function/noop';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Emits } from '../../ports/events';
import type { FileStore } from '../../ports/fileStore';
import type { Repository } from '../../ports/repository';
import { createEmitter } from '../../shared/emitter';
import { openCatalogue } from './catalogue';
import { asFileError, FileError } from './fileError';
import { createFolder, move, rename } from './organising';
import { isFile, type Entry, type Folder, type FolderId, type MediaFile } from './records';
import { recover } from './recovery';
import { remove } from './removing';
import { moveIn, topFolderOf, type NewFile } from './saving';
import { PARTIAL, type Shelf } from './shelf';
import { buildTree, type Tree } from './tree';

const SPARE_BYTES = 50_000_000;

interface DocumentsState {
  status: 'loading' | 'ready' | 'failed';
  files: readonly MediaFile[];
  tree(): Tree;
}

interface DocumentsEvents {
  saved: [file: MediaFile];
  renamed: [file: MediaFile];
  removed: [files: MediaFile[]];
}

/** A place to write a file that is not whole yet. It ends in a `commit` that resolves, or in `discard`. */
export interface PendingFile {
  /** The id that the file will have. */
  id: string;
  uri: string;
  commit(details: NewFile): Promise<MediaFile>;
  discard(): Promise<void>;
}

/** My Documents. Every method that can fail rejects with a `FileError`. */
export interface Documents extends Emits<DocumentsEvents> {
  store: StoreApi<DocumentsState>;
  /** Reads the records, once. Until then the store is empty and `get` finds nothing. The other methods wait for it. */
  load(): Promise<void>;
  get(id: string): MediaFile | undefined;
  /** For `FileAccess`, the stream server and the media tools. */
  uriOf(file: MediaFile): string;
  /** For an image, video or audio player. */
  playableUriOf(file: MediaFile): string;
  /** Rejects with `noSpace` unless this fits with 50 MB to spare, beside what others have yet to write. */
  ensureRoom(sizeBytes: number, reservedBytes?: number): Promise<void>;
  /** Checks for room first. */
  beginSave(sizeBytes: number, reservedBytes?: number): Promise<PendingFile>;
  /** Moves in a whole file, or leaves it where it is. With an `id` that is kept already, gives that file. */
  keep(uri: string, details: NewFile, id?: string): Promise<MediaFile>;
  describe(id: string, details: Pick<MediaFile, 'durationSec' | 'width' | 'height'>): Promise<void>;
  createFolder(typedName: string, parentId: FolderId): Promise<Folder>;
  /** The id of the folder where this source's files go, which is made when it is missing. */
  topFolderOf(source: NewFile['source']): Promise<string>;
  /** A file keeps its extension, and a name in use gets a suffix. */
  rename(id: string, typedName: string): Promise<Entry>;
  move(ids: readonly string[], folderId: FolderId): Promise<void>;
  /** Files, and folders with all they hold. */
  remove(ids: readonly string[]): Promise<void>;
}

interface DocumentsNeeds {
  repository: Repository;
  fileStore: FileStore;
  newId(): string;
}

export function createDocuments({ repository, fileStore, newId }: DocumentsNeeds): Documents {
  const emptyTree = buildTree([], []);
  const store = createStore<DocumentsState>(() => ({ status: 'loading', files: [], tree: () => emptyTree }));
  const events = createEmitter<DocumentsEvents>();
  const inTurn = pLimit(1);
  const uriOf = ({ path }: Pick<MediaFile, 'path'>) => fileStore.documentsUri + path;
  let opened: Shelf | undefined;

  async function open(): Promise<Shelf> {
    try {
      const shelf = { ...(await openCatalogue(repository)), fileStore, newId };
      await shelf.files.remove((await recover(shelf)).map(({ id }) => id)).catch(noop);
      const publish = () => store.setState({ status: 'ready', files: shelf.files.all(), tree: shelf.tree });
      shelf.files.subscribe(publish);
      shelf.folders.subscribe(publish);
      opened = shelf;
      publish();
      return shelf;
    } catch (error) {
      store.setState({ status: 'failed' });
      throw error;
    }
  }

  /** One change at a time, so that each sees the names and folders that the last one left. */
  const change = <Result>(work: (shelf: Shelf) => Result | Promise<Result>) =>
    inTurn(async () => work(opened ?? (await open()))).catch((error: unknown) => Promise.reject(asFileError(error)));

  const keep = (uri: string, details: NewFile, id = newId()) =>
    change(async (shelf) => {
      const keptBefore = shelf.files.get(id);
      if (keptBefore) return keptBefore;
      const file = await moveIn(shelf, id, uri, details);
      events.emit('saved', file);
      return file;
    });

  async function ensureRoom(sizeBytes: number, reservedBytes = 0) {
    if ((await fileStore.freeBytes()) < sizeBytes + reservedBytes + SPARE_BYTES) throw new FileError('noSpace');
  }

  return {
    store,
    uriOf,
    ensureRoom,
    on: events.on,
    load: async () => (opened ? undefined : change(noop)),
    get: (id) => opened?.files.get(id),
    playableUriOf: (file) => fileStore.playableUri(uriOf(file)),
    keep,
    createFolder: (name, parentId) => change((shelf) => createFolder(shelf, name, parentId)),
    topFolderOf: (source) => change((shelf) => topFolderOf(shelf, source)),
    remove: (ids) => change((shelf) => remove(shelf, ids, (files) => events.emit('removed', files))),
    move: (ids, folderId) => change((shelf) => move(shelf, ids, folderId)),

    beginSave: (sizeBytes, reservedBytes) =>
      change(async () => {
        await ensureRoom(sizeBytes, reservedBytes);
        await fileStore.makeFolder(uriOf({ path: PARTIAL }));
        const id = newId();
        const uri = uriOf({ path: PARTIAL + id });
        return {
          id,
          uri,
          commit: (details) => keep(uri, details, id),
          discard: () => fileStore.remove(uri).catch(noop),
        };
      }),

    rename: (id, name) =>
      change(async (shelf) => {
        const entry = await rename(shelf, id, name);
        if (isFile(entry)) events.emit('renamed', entry);
        return entry;
      }),

    describe: (id, details) =>
      change(async ({ files }) => {
        const file = files.get(id);
        if (file) await files.put([{ ...file, ...details }]);
      }),
  };
}
