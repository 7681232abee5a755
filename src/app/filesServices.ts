import { randomUUID } from 'expo-crypto';
import { receiveOpenedFiles } from '../features/files/arrivals';
import {
  ArrivalsContext,
  DocumentsContext,
  ImporterContext,
  PicturesContext,
  StoredSortContext,
} from '../features/files/context';
import { createDocuments } from '../features/files/documents';
import { createImporter } from '../features/files/importer';
import { createPictures } from '../features/files/pictures';
import { sortSchema } from '../features/files/sorting';
import { openCollection } from '../features/storage/collection';
import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import { provide } from './provide';

export type FilesServices = Awaited<ReturnType<typeof startFilesServices>>;

export async function startFilesServices(platform: Platform, { notices, session }: CastingServices) {
  const storedSort = await openCollection(platform.repository, 'fileSort', sortSchema);
  const documents = createDocuments({ ...platform, newId: randomUUID });
  const needs = { ...platform, documents, notices, newId: randomUUID };
  const pictures = createPictures(needs);
  const importer = createImporter(needs);
  const arrivals = receiveOpenedFiles({ ...needs, importer });
  documents.on('removed', (files) => session.forgetFiles(files.map(({ id }) => id)));

  const providers = [
    provide(DocumentsContext, documents),
    provide(PicturesContext, pictures),
    provide(ImporterContext, importer),
    provide(ArrivalsContext, arrivals),
    provide(StoredSortContext, storedSort),
  ];
  return { documents, pictures, providers };
}
