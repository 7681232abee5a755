import type { FileAccess, FileReading } from '../../ports/fileAccess';
import type { Documents } from '../files/documents';
import { splitName } from '../files/names';
import type { MediaFile } from '../files/records';
import type { NewFile } from '../files/saving';
import { measureAdts } from './adts';
import { titleOf, type Draft } from './draft';

const SHORTEST_MEMO_SEC = 1;
const COPY_BYTES = 1024 * 1024;

export interface KeepingNeeds {
  documents: Documents;
  fileAccess: FileAccess;
}

const detailsOf = (draft: Draft): NewFile => ({
  ...draft,
  name: titleOf(draft) + splitName(draft.path).extension,
  source: draft.kind === 'memo' ? 'recorder' : 'camera',
});

async function copyStart(fileAccess: FileAccess, from: FileReading, toUri: string, sizeBytes: number) {
  const copy = await fileAccess.openForWriting(toUri);
  try {
    for (let offset = 0; offset < sizeBytes; offset += COPY_BYTES) {
      await copy.append(await from.read(offset, Math.min(COPY_BYTES, sizeBytes - offset)));
    }
  } finally {
    await copy.close();
  }
}

async function withReading<Result>(fileAccess: FileAccess, uri: string, work: (file: FileReading) => Promise<Result>) {
  const file = await fileAccess.openForReading(uri);
  return work(file).finally(() => file.close());
}

async function keepMemo({ documents, fileAccess }: KeepingNeeds, draft: Draft, uri: string) {
  const frames = await withReading(fileAccess, uri, measureAdts);
  // Bytes that cannot be measured may still play, so only the recorder's own count can call them too short.
  const durationSec =
    frames.rest === 'unknown' && frames.durationSec < SHORTEST_MEMO_SEC ? draft.durationSec : frames.durationSec;
  if (durationSec !== undefined && durationSec < SHORTEST_MEMO_SEC) return null;

  const details = detailsOf({ ...draft, durationSec });
  if (frames.rest !== 'cutFrame') return keepWhole(documents, uri, details, draft.id);

  const trimmed = await documents.beginSave(frames.sizeBytes);
  try {
    await withReading(fileAccess, uri, (file) => copyStart(fileAccess, file, trimmed.uri, frames.sizeBytes));
    return await documents.keep(trimmed.uri, details, draft.id);
  } finally {
    await trimmed.discard();
  }
}

async function keepWhole(documents: Documents, uri: string, details: NewFile, id: string) {
  // Its own size has come off the free space already.
  await documents.ensureRoom(0);
  return documents.keep(uri, details, id);
}

/** Puts a draft's file into My Documents. Null for a memo that is too short to keep. */
export function keepDraft(needs: KeepingNeeds, draft: Draft, uri: string): Promise<MediaFile | null> {
  return draft.kind === 'memo'
    ? keepMemo(needs, draft, uri)
    : keepWhole(needs.documents, uri, detailsOf(draft), draft.id);
}
