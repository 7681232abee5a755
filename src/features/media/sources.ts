import mime from 'mime';
import { t } from 'i18next';
import type { Platform } from '../../ports/platform';
import { CastError } from '../../shared/castError';
import type { Documents } from '../files/documents';
import type { Notices } from '../notices/notices';
import { libraryIdOf } from './localMedia';

/** Finds an item's file: `uri` for the stream server, `playableUri` for a player. Rejects when it is gone. */
export type Locate = (refId: string) => Promise<{ uri: string; playableUri: string; mimeType: string }>;

interface Needs extends Pick<Platform, 'library' | 'fileStore'> {
  documents: Documents;
  notices: Notices;
}

export function createLocate({ library, fileStore, documents, notices }: Needs): Locate {
  async function inLibrary(id: string) {
    if (await library.isInCloud(id)) notices.show({ message: t('media.downloading') });
    const { uri, name } = await library.locate(id);
    // An edited photo or a slow-motion video comes as another type than its name says.
    return { uri, mimeType: mime.getType(uri) ?? mime.getType(name) ?? '' };
  }

  async function inDocuments(id: string) {
    await documents.load();
    const file = documents.get(id);
    if (!file) throw new CastError('fileUnavailable');
    return { uri: documents.uriOf(file), mimeType: file.mimeType };
  }

  return async (refId) => {
    const libraryId = libraryIdOf(refId);
    const found = await (libraryId === null ? inDocuments(refId) : inLibrary(libraryId));
    return { ...found, playableUri: fileStore.playableUri(found.uri) };
  };
}
