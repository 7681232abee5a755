import { randomUUID } from 'expo-crypto';
import { DocumentsContext, PicturesContext } from '../features/files/context';
import { createDocuments } from '../features/files/documents';
import { createPictures } from '../features/files/pictures';
import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import { provide } from './provide';

export type FilesServices = Awaited<ReturnType<typeof startFilesServices>>;

export async function startFilesServices(platform: Platform, { session }: CastingServices) {
  const documents = createDocuments({ ...platform, newId: randomUUID });
  const pictures = createPictures({ ...platform, documents, newId: randomUUID });
  documents.on('removed', (files) => session.forgetFiles(files.map(({ id }) => id)));

  return { documents, pictures, providers: [provide(DocumentsContext, documents), provide(PicturesContext, pictures)] };
}
