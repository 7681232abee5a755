import { format } from 'date-fns/format';
import { t } from 'i18next';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Inbox, IncomingFile } from '../../ports/inbox';
import type { Repository } from '../../ports/repository';
import type { Notices } from '../notices/notices';
import { openCollection } from '../storage/collection';
import type { Documents } from './documents';
import type { Importer } from './importer';
import { typeOf } from './kinds';
import { splitName } from './names';
import type { FolderId } from './records';

const launchSchema = z.object({ id: z.literal('last'), link: z.string(), fileId: z.string() });

export interface Arrivals {
  /** Where the file that was last handed over is going, until that has been shown. */
  store: StoreApi<{ folderId: FolderId } | null>;
  /** Call it whenever the first screen mounts: Android can make a new one for a file while the services live on. */
  receiveLaunchFiles(): void;
}

interface ArrivalsNeeds {
  inbox: Inbox;
  repository: Repository;
  documents: Documents;
  importer: Importer;
  notices: Notices;
}

/** A gallery's link may end in just a number, such as "1234" or "video:1234". */
function nameFromLink({ name, mimeType }: IncomingFile): string {
  const { kind, extension } = typeOf(name, mimeType);
  if (kind === 'other' || kind === 'memo' || splitName(name).extension) return name;
  const time = format(Date.now(), 'yyyy-MM-dd HH.mm');
  return (/^(\w+:)?\d+$/.test(name) ? t(`files.nameless.${kind}`, { time }) : name) + extension;
}

/** Imports the files that other apps open in this one. */
export function receiveOpenedFiles({ inbox, repository, documents, importer, notices }: ArrivalsNeeds): Arrivals {
  const store: Arrivals['store'] = createStore(() => null);

  async function receive(file: IncomingFile) {
    const folderId = await documents.topFolderOf('import').catch(() => null);
    store.setState({ folderId });
    return importer.add([{ ...file, name: nameFromLink(file) }], folderId);
  }

  async function receiveLaunchFiles() {
    for (const file of await inbox.launchFiles())
      await (file.link.startsWith('content:') ? receiveOnce : receive)(file);
  }

  /** Android hands the same link over again when the app is reopened from the list of recent apps. */
  async function receiveOnce(file: IncomingFile) {
    const [launches] = await Promise.all([openCollection(repository, 'launchFile', launchSchema), documents.load()]);
    const last = launches.get('last');
    const isRepeat = last?.link === file.link && [null, documents.get(last.fileId)?.sizeBytes].includes(file.sizeBytes);
    if (isRepeat) return;
    const saved = await receive(file);
    await launches.put(saved.map(({ id }) => ({ id: 'last', link: file.link, fileId: id })));
  }

  inbox.onOpened((file) => notices.watch(receive(file)));
  return { store, receiveLaunchFiles: () => notices.watch(receiveLaunchFiles()) };
}
