import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/kit';
import { useDocuments } from '../../features/files/context';
import { asFileError } from '../../features/files/fileError';
import type { Entry, FolderId } from '../../features/files/records';
import { useNotices } from '../../features/notices/context';
import { FolderPicker } from './FolderPicker';

/** A function that asks where to move some entries and moves them, and the sheet that it opens. */
export function useMoveSheet(onMoved: () => void) {
  const { t } = useTranslation();
  const documents = useDocuments();
  const notices = useNotices();
  const [moving, setMoving] = useState<Entry[] | null>(null);
  const [isOpen, setOpen] = useState(false);

  const ask = useCallback((entries: Entry[]) => {
    setMoving(entries);
    setOpen(true);
  }, []);

  async function moveTo(folderId: FolderId, folder: string) {
    if (!moving || !isOpen) return;
    setOpen(false);
    try {
      await documents.move(
        moving.map(({ id }) => id),
        folderId,
      );
      onMoved();
      notices.show({ message: t('files.move.done', { count: moving.length, folder }) });
    } catch (error) {
      notices.show({ tone: 'problem', message: asFileError(error).message });
    }
  }

  const sheet = moving && (
    <Sheet isOpen={isOpen} title={t('files.move.title')} scrolls={false} onClose={() => setOpen(false)}>
      <FolderPicker moving={moving} onPick={(folderId, name) => void moveTo(folderId, name)} />
    </Sheet>
  );
  return [ask, sheet] as const;
}
