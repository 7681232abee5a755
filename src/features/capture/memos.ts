import { z } from 'zod';
import type { Repository } from '../../ports/repository';
import type { Documents } from '../files/documents';
import { splitName, tidyName } from '../files/names';
import { isFile, type MediaFile } from '../files/records';
import { openCollection } from '../storage/collection';
import { titleOf, type Draft } from './draft';

const voiceMemoSchema = z.object({
  id: z.string(),
  fileId: z.string(),
  title: z.string(),
  durationSec: z.number(),
  recordedAt: z.string(),
  /** What its file was called when the title was given. */
  fileName: z.string(),
});

type VoiceMemo = z.infer<typeof voiceMemoSchema>;

export interface Memo extends VoiceMemo {
  file: MediaFile;
}

export const isMemo = ({ kind }: MediaFile) => kind === 'memo';

/** A file that was renamed in Files, or that has no record here, goes by its name. */
function memoFor(file: MediaFile, stored?: VoiceMemo): VoiceMemo {
  return {
    id: file.id,
    fileId: file.id,
    fileName: file.name,
    title: stored?.fileName === file.name ? stored.title : splitName(file.name).stem,
    durationSec: file.durationSec ?? stored?.durationSec ?? 0,
    recordedAt: stored?.recordedAt ?? file.createdAt,
  };
}

/** Newest first, wherever their files have been moved. */
export function listMemos(files: readonly MediaFile[], records: readonly VoiceMemo[]): Memo[] {
  const byFile = new Map(records.map((record) => [record.fileId, record]));
  return files
    .filter(isMemo)
    .map((file) => ({ ...memoFor(file, byFile.get(file.id)), file }))
    .sort((one, other) => Date.parse(other.recordedAt) - Date.parse(one.recordedAt));
}

export type Memos = Awaited<ReturnType<typeof openMemos>>;

export async function openMemos(repository: Repository, documents: Documents) {
  const records = await openCollection(repository, 'voiceMemos', voiceMemoSchema);
  return {
    records,

    async add(file: MediaFile, draft: Draft) {
      if (records.get(file.id)) return;
      const durationSec = file.durationSec ?? draft.durationSec ?? 0;
      await records.put([{ ...memoFor(file), title: titleOf(draft), recordedAt: draft.createdAt, durationSec }]);
    },

    /** A title may hold what a file name may not. */
    async rename(id: string, typedTitle: string) {
      const title = tidyName(typedTitle);
      const file = await documents.rename(id, title.replace(/[/:]/g, '-'));
      if (isFile(file)) await records.put([{ ...memoFor(file, records.get(id)), title }]);
    },
  };
}
