import { noop } from 'es-toolkit/function/noop';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileStore } from '../../ports/fileStore';
import type { IncomingFile } from '../../ports/inbox';
import type { Notices } from '../notices/notices';
import type { Documents } from './documents';
import { asFileError, FileError } from './fileError';
import { repairName, shortName } from './names';
import type { FolderId, MediaFile } from './records';

const PROGRESS_EVERY_MS = 250;

interface ImportState {
  /** The file being copied, which is `number` of `count`. */
  current: IncomingFile | null;
  number: number;
  count: number;
  bytesDone: number;
  isCancelled: boolean;
  failures: { name: string; message: string }[];
}

export interface Importer {
  store: StoreApi<ImportState>;
  /** Copies files in, one after another, behind any that are waiting. Gives those that were saved. */
  add(files: readonly IncomingFile[], folderId: FolderId): Promise<MediaFile[]>;
  /** Keeps what is saved, and drops the rest. */
  cancel(): void;
  dismissFailures(): void;
}

interface ImporterNeeds {
  documents: Documents;
  fileStore: FileStore;
  notices: Notices;
}

const idle = { current: null, number: 0, count: 0, bytesDone: 0, isCancelled: false };

export function createImporter({ documents, fileStore, notices }: ImporterNeeds): Importer {
  const store = createStore<ImportState>(() => ({ ...idle, failures: [] }));
  const inTurn = pLimit(1);
  let cancellation = new AbortController();

  async function copyWhole(file: IncomingFile, uri: string) {
    const report = (size: number | null) =>
      store.getState().current === file && store.setState({ bytesDone: size ?? 0 });
    const watching = setInterval(() => void fileStore.sizeOf(uri).then(report, noop), PROGRESS_EVERY_MS);
    try {
      await file.writeTo?.(uri);
      if (((await fileStore.sizeOf(uri)) ?? 0) < (file.sizeBytes ?? 0)) throw new FileError('unreadable');
    } catch (error) {
      // A phone words its errors in its own language, so a full disk is also recognised by looking.
      await documents.ensureRoom(0);
      throw asFileError(error, 'unreadable');
    } finally {
      clearInterval(watching);
    }
  }

  async function save(file: IncomingFile, folderId: FolderId, cancelled: AbortSignal): Promise<MediaFile[]> {
    if (cancelled.aborted) return [];
    const { name, mimeType, sizeBytes } = file;
    const details = { name, mimeType, source: 'import', folderId } as const;
    if (!file.writeTo) {
      await documents.ensureRoom(0);
      return [await documents.keep(file.link, details)];
    }
    const pending = await documents.beginSave(sizeBytes ?? 0);
    try {
      await copyWhole(file, pending.uri);
      return cancelled.aborted ? [] : [await pending.commit(details)];
    } finally {
      await pending.discard();
    }
  }

  async function importOne(file: IncomingFile, folderId: FolderId, cancelled: AbortSignal) {
    store.setState(({ number }) => ({
      current: file,
      number: number + 1,
      bytesDone: 0,
      isCancelled: cancelled.aborted,
    }));
    try {
      return await save(file, folderId, cancelled);
    } catch (error) {
      const failure = { name: repairName(file.name), message: asFileError(error).message };
      store.setState(({ failures }) => ({ failures: [...failures, failure] }));
      return [];
    } finally {
      await file.release().catch(noop);
      store.setState(({ number, count }) => (number === count ? idle : {}));
    }
  }

  function announce([first, ...others]: MediaFile[]) {
    if (!first) return;
    const count = others.length + 1;
    notices.show({ message: t('files.importing.done', { name: shortName(first.name), count }) });
  }

  return {
    store,
    dismissFailures: () => store.setState({ failures: [] }),

    async add(files, folderId) {
      if (files.length === 0) return [];
      const { signal } = cancellation;
      store.setState(({ count, failures }) => ({ count: count + files.length, failures: count > 0 ? failures : [] }));
      const saved = (await inTurn.map(files, (file) => importOne(file, folderId, signal))).flat();
      announce(saved);
      return saved;
    },

    cancel() {
      cancellation.abort();
      cancellation = new AbortController();
      store.setState({ isCancelled: true });
    },
  };
}
