import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import type { Folder, FolderId } from '../../features/files/records';
import { useListing } from '../../features/files/useListing';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Breadcrumbs } from './Breadcrumbs';
import { EntryList } from './EntryList';
import { ImportStatus } from './ImportStatus';
import { useMoveSheet } from './MoveSheet';
import { SelectionActions, SelectionHeader } from './SelectionBars';
import { Toolbar } from './Toolbar';
import { useEntryActions } from './useEntryActions';
import { useSelection } from './useSelection';

interface Props {
  /** From the top down to the open folder. */
  trail: Folder[];
  onOpenFolder(folderId: FolderId): void;
}

export function FolderView({ trail, onOpenFolder }: Props) {
  const folder = trail.at(-1);
  const folderId = folder?.id ?? null;
  const [query, setQuery] = useState('');
  const { entries, areMatches } = useListing(folderId, query.trim());
  const selection = useSelection(entries);
  const { ids: selectedIds, toggle: select, stop: stopSelecting } = selection;
  const [move, moveSheet] = useMoveSheet(stopSelecting);

  const openFolder = useCallback(
    (id: FolderId) => {
      setQuery('');
      onOpenFolder(id);
    },
    [onOpenFolder],
  );
  const actions = useEntryActions({ entries, areMatches, openFolder, select, move });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        if (selectedIds) stopSelecting();
        else if (areMatches) setQuery('');
        else if (folder) openFolder(folder.parentId);
        else return false;
        return true;
      });
      return () => listener.remove();
    }, [areMatches, folder, openFolder, selectedIds, stopSelecting]),
  );

  return (
    <>
      <View style={[layout.column, !(folder && !areMatches) && styles.top]}>
        {selectedIds ? (
          <SelectionHeader {...selection} />
        ) : (
          <Toolbar folderId={folderId} query={query} onQuery={setQuery} />
        )}
        {folder && !areMatches && <Breadcrumbs trail={trail} onOpen={openFolder} />}
      </View>
      <ImportStatus />
      <EntryList {...{ entries, areMatches, folderId, selectedIds, actions }} />
      {selectedIds && <SelectionActions {...selection} onMove={move} />}
      {moveSheet}
    </>
  );
}

const styles = StyleSheet.create({ top: { paddingBottom: space.md } });
