import { compact } from 'es-toolkit/array/compact';
import { t } from 'i18next';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useDialogs, type MenuAction } from '../../components/dialogs/context';
import { useFileDialogs } from '../../components/files/useFileDialogs';
import { useDocuments } from '../../features/files/context';
import { isFile, parentOf, type Entry, type FolderId, type MediaFile } from '../../features/files/records';
import { filesInOrder } from '../../features/files/sorting';
import { useSort } from '../../features/files/useListing';
import { castableOfFile } from '../../features/media/localMedia';
import { useOpenFile } from '../../features/media/useOpenMedia';
import { useNotices } from '../../features/notices/context';
import { useAddToQueue } from '../../features/queue/context';
import { useHasWifi } from '../../features/wifi/context';

export interface EntryActions {
  open(entry: Entry): void;
  select(entry: Entry): void;
  showMenu(entry: Entry): void;
}

interface Listing extends Pick<EntryActions, 'select'> {
  entries: readonly Entry[];
  areMatches: boolean;
  openFolder(folderId: FolderId): void;
  move(entries: Entry[]): void;
}

/** Queues files, and all that folders hold, in the order shown. */
export function useQueueEntries(): (entries: readonly Entry[]) => void {
  const { store } = useDocuments();
  const addToQueue = useAddToQueue();
  const notices = useNotices();
  const sort = useSort();
  return useCallback(
    (entries) => {
      const castables = compact(
        filesInOrder(entries, sort, store.getState().tree()).map((file) => castableOfFile(file)),
      );
      if (castables.length > 0) addToQueue(castables);
      else notices.show({ message: t('files.nothingToQueue') });
    },
    [addToQueue, notices, sort, store],
  );
}

export function useEntryActions({ entries, areMatches, openFolder, select, move }: Listing): EntryActions {
  const dialogs = useDialogs();
  const ask = useFileDialogs();
  const openFile = useOpenFile();
  const queue = useQueueEntries();
  const hasWifi = useHasWifi();
  // Read at the tap, so that one new file does not redraw every row.
  const listed = useRef(entries);
  useEffect(() => void (listed.current = entries), [entries]);

  return useMemo(() => {
    const play = (file: MediaFile, on?: 'tv' | 'phone') => openFile(file, { on, among: listed.current.filter(isFile) });

    function waysToPlay(entry: Entry): MenuAction[] {
      const add: MenuAction = { icon: 'list-outline', label: t('files.addToQueue'), onPress: () => queue([entry]) };
      if (!isFile(entry)) return [add];
      if (entry.kind === 'other') return [];
      const here = t(entry.kind === 'photo' ? 'files.viewHere' : 'files.playHere');
      return [
        { icon: 'tv-outline', label: t('files.cast'), disabled: !hasWifi, onPress: () => play(entry, 'tv') },
        { icon: 'phone-portrait-outline', label: here, onPress: () => play(entry, 'phone') },
        add,
      ];
    }

    return {
      select,
      open: (entry) => (isFile(entry) ? play(entry) : openFolder(entry.id)),
      showMenu: (entry) =>
        dialogs.menu({
          title: entry.name,
          actions: [
            ...waysToPlay(entry),
            areMatches && {
              icon: 'folder-open-outline',
              label: t('files.showInFolder'),
              onPress: () => openFolder(parentOf(entry)),
            },
            { icon: 'pencil-outline', label: t('files.rename'), onPress: () => ask.rename(entry) },
            { icon: 'arrow-redo-outline', label: t('files.move.action'), onPress: () => move([entry]) },
            { icon: 'checkmark-circle-outline', label: t('files.select.start'), onPress: () => select(entry) },
            { icon: 'trash-outline', label: t('common.delete'), destructive: true, onPress: () => ask.remove([entry]) },
          ],
        }),
    };
  }, [areMatches, ask, dialogs, hasWifi, move, openFile, openFolder, queue, select]);
}
