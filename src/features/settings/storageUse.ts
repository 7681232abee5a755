import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { mediaFileSchema, type MediaFile } from '../files/records';

/** What the files take up: in all, and for each kind that there is any of. */
export function storageUse(files: readonly Pick<MediaFile, 'kind' | 'sizeBytes'>[]) {
  const byKind: Partial<Record<string, typeof files>> = groupBy(files, ({ kind }) => kind);
  const kinds = mediaFileSchema.shape.kind.options.flatMap((kind) => {
    const some = byKind[kind];
    return some ? { kind, count: some.length, bytes: sumBy(some, ({ sizeBytes }) => sizeBytes) } : [];
  });
  return { kinds, totalBytes: sumBy(kinds, ({ bytes }) => bytes) };
}
