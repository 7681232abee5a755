import { compact } from 'es-toolkit/array/compact';
import { noop } from 'es-toolkit/function/noop';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../../ports/platform';
import { asFileError } from '../files/fileError';
import { typeOf } from '../files/kinds';
import type { MediaFile } from '../files/records';
import { openCollection } from '../storage/collection';
import { draftSchema, type Draft } from './draft';
import { keepDraft, type KeepingNeeds } from './keeping';
import type { Memos } from './memos';

export interface DraftsNeeds extends KeepingNeeds, Pick<Platform, 'findLeftovers' | 'fileStore' | 'repository'> {
  memos: Memos;
  newId(): string;
}

export interface Unsaved {
  draft: Draft;
  reason: string;
}

/** `empty` is a draft that held nothing worth keeping. One that `failed` waits in `unsaved`. */
type Outcome = { status: 'saved'; file: MediaFile } | { status: 'empty' | 'failed'; file?: undefined };

export type Drafts = Awaited<ReturnType<typeof openDrafts>>;

/** Sees each photo, clip and memo into My Documents exactly once, across failures and crashes. */
export async function openDrafts(needs: DraftsNeeds) {
  const { documents, fileStore, memos, newId } = needs;
  const noted = await openCollection(needs.repository, 'drafts', draftSchema);
  const unsaved = createStore<readonly Unsaved[]>(() => []);
  const inTurn = pLimit(1);
  const uriOf = (path: string) => fileStore.documentsUri + path;
  const unsavedBesides = ({ id }: Draft) => unsaved.getState().filter(({ draft }) => draft.id !== id);

  /** A file with no note is still found at the next launch. */
  const note = (draft: Draft) => noted.put([draft]).catch(noop);

  async function forget(draft: Draft) {
    await fileStore.remove(uriOf(draft.path));
    await noted.remove([draft.id]).catch(noop);
    unsaved.setState(unsavedBesides(draft), true);
  }

  async function keep(draft: Draft): Promise<MediaFile | null> {
    await documents.load();
    const uri = uriOf(draft.path);
    return documents.get(draft.id) ?? ((await fileStore.sizeOf(uri)) ? keepDraft(needs, draft, uri) : null);
  }

  const save = (draft: Draft) =>
    inTurn(async (): Promise<Outcome> => {
      try {
        await note(draft);
        const file = await keep(draft);
        if (file && draft.kind === 'memo') await memos.add(file, draft);
        await forget(draft);
        return file ? { status: 'saved', file } : { status: 'empty' };
      } catch (error) {
        unsaved.setState([...unsavedBesides(draft), { draft, reason: asFileError(error).message }], true);
        return { status: 'failed' };
      }
    });

  function draftUnlessNoted(path: string): Draft[] {
    const { kind } = typeOf(path);
    if (kind === 'other' || noted.all().some((draft) => draft.path === path)) return [];
    return [{ id: newId(), kind: kind === 'audio' ? 'memo' : kind, path, createdAt: new Date().toISOString() }];
  }

  // Listed before a new recording can be taken for one of them.
  const found = await needs.findLeftovers().catch(() => []);
  const leftOver = [...noted.all(), ...found.flatMap(draftUnlessNoted)];

  return {
    unsaved,
    note,
    save,
    discard: (draft: Draft) => inTurn(() => forget(draft)),
    /** Saves what the last run left behind, and gives those files. */
    recover: async () => compact((await Promise.all(leftOver.splice(0).map(save))).map(({ file }) => file)),
  };
}
