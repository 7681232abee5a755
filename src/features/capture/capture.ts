import { createStore } from 'zustand/vanilla';
import { openDrafts, type DraftsNeeds } from './drafts';
import { createMemoRecorder, type RecorderNeeds } from './memoRecorder';
import { isMemo, openMemos } from './memos';
import { createShutter } from './shutter';

export type Capture = Awaited<ReturnType<typeof startCapture>>;

export async function startCapture(given: Omit<DraftsNeeds & RecorderNeeds, 'drafts' | 'memos'>) {
  const { documents, notices, repository } = given;
  const memos = await openMemos(repository, documents);
  const drafts = await openDrafts({ ...given, memos });
  const needs = { ...given, drafts };

  /** How many memos were rescued at this launch, until the viewer has been told. */
  const recoveredMemos = createStore(() => 0);
  const recovery = drafts.recover().then((files) => recoveredMemos.setState(files.filter(isMemo).length));
  documents.on('removed', (files) => notices.watch(memos.records.remove(files.filter(isMemo).map(({ id }) => id))));

  return {
    drafts,
    memos,
    recovery,
    recoveredMemos,
    newTake: createMemoRecorder(needs),
    newShutter: () => createShutter(needs),
  };
}
