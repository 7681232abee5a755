import { t } from 'i18next';
import { useMemo } from 'react';
import { useDocuments } from '../../features/files/context';
import { asFileError } from '../../features/files/fileError';
import { shortName, splitName } from '../../features/files/names';
import { isFile, type Entry, type Folder, type FolderId } from '../../features/files/records';
import { useNotices } from '../../features/notices/context';
import { useDialogs } from '../dialogs/context';

const input = { autoCorrect: false, selectTextOnFocus: true };

const refusalOf = (work: Promise<unknown>) =>
  work.then(
    () => null,
    (error: unknown) => asFileError(error).message,
  );

function deleteQuestion([first, ...others]: readonly Entry[], total: number) {
  const inside = total - others.length - 1;
  const title =
    first && others.length === 0
      ? t('files.delete.one', { name: shortName(first.name) })
      : t('files.delete.several', { count: others.length + 1 });
  return { title, message: inside > 0 ? t('files.delete.withContents', { count: inside }) : t('files.delete.forGood') };
}

/** The questions asked before a change to My Documents. The object never changes. */
export function useFileDialogs() {
  const documents = useDocuments();
  const dialogs = useDialogs();
  const notices = useNotices();

  return useMemo(
    () => ({
      newFolder: (parentId: FolderId, onCreated?: (folder: Folder) => void) =>
        dialogs.prompt({
          title: t('files.newFolder'),
          label: t('files.name'),
          submitLabel: t('files.create'),
          input,
          onSubmit: (name) => refusalOf(documents.createFolder(name, parentId).then(onCreated)),
        }),

      rename: (entry: Entry) =>
        dialogs.prompt({
          title: t('files.rename'),
          label: t('files.name'),
          initialText: isFile(entry) ? splitName(entry.name).stem : entry.name,
          submitLabel: t('files.save'),
          input,
          onSubmit: (name) => refusalOf(documents.rename(entry.id, name)),
        }),

      remove: (entries: readonly Entry[], onConfirmed?: () => void) =>
        dialogs.confirm({
          ...deleteQuestion(entries, documents.store.getState().tree().withContents(entries).length),
          confirmLabel: t('common.delete'),
          onConfirm() {
            onConfirmed?.();
            const removed = documents.remove(entries.map(({ id }) => id));
            void refusalOf(removed).then((message) => message && notices.show({ tone: 'problem', message }));
          },
        }),
    }),
    [dialogs, documents, notices],
  );
}
