import { randomUUID } from 'expo-crypto';
import { DocumentsContext } from '../features/files/context';
import { createDocuments } from '../features/files/documents';
import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import { provide } from './provide';

export type FilesServices = Awaited<ReturnType<typeof startFilesServices>>;

export async function startFilesServices(platform: Platform, { session }: CastingServices) {
  const documents = createDocuments({ ...platform, newId: randomUUID });
  documents.on('removed', (files) => session.forgetFiles(files.map(({ id }) => id)));

  return { documents, providers: [provide(DocumentsContext, documents)] };
}
