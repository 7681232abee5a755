import { t } from 'i18next';
import { z } from 'zod';
import { record } from './saving';
import { KEPT, PARTIAL, type Shelf } from './shelf';

const keptName = z.tuple([z.enum(['camera', 'recorder', 'import', 'wifi']), z.string(), z.string()]);

async function adopt(shelf: Shelf, storedName: string) {
  const { data } = keptName.safeParse(/^([a-z]+)_([^.]+)(.*)$/.exec(storedName)?.slice(1));
  if (!data) return;
  const [source, id, extension] = data;
  const kind = source === 'recorder' ? 'memo' : undefined;
  await record(shelf, id, KEPT + storedName, { name: t('files.recovered') + extension, source, kind });
}

/** Finishes or removes what an earlier run left half done. Gives the records whose files are gone. */
export async function recover(shelf: Shelf) {
  const { fileStore, files } = shelf;
  const [keptUri, partialUri] = [fileStore.documentsUri + KEPT, fileStore.documentsUri + PARTIAL];
  await Promise.allSettled([fileStore.remove(partialUri), fileStore.makeFolder(keptUri)]);

  const unrecorded = new Set(await fileStore.list(keptUri));
  const withoutFile = files.all().filter(({ path }) => !unrecorded.delete(path.slice(KEPT.length)));
  // On a full disk this fails, and the next launch tries again.
  for (const storedName of unrecorded) await Promise.allSettled([adopt(shelf, storedName)]);
  return withoutFile;
}
