import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { StatusPanel } from '../../components/kit';
import { useTree } from '../../features/files/context';
import type { Entry, FolderId } from '../../features/files/records';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { describeEntry } from './describeEntry';
import { EntryRow } from './EntryRow';
import type { EntryActions } from './useEntryActions';
import { WaysIn } from './WaysIn';

interface Props {
  entries: readonly Entry[];
  areMatches: boolean;
  folderId: FolderId;
  selectedIds: ReadonlySet<string> | null;
  actions: EntryActions;
}

export const EntryList = memo(function EntryList({ entries, areMatches, folderId, selectedIds, actions }: Props) {
  const { t } = useTranslation();
  const tree = useTree();
  const place = areMatches ? 'search' : folderId ? 'folder' : 'top';

  return (
    <FlatList
      key={place}
      data={entries}
      initialNumToRender={9}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[layout.column, styles.list]}
      ListHeaderComponent={areMatches ? null : <WaysIn folderId={folderId} disabled={selectedIds !== null} />}
      ListEmptyComponent={
        <StatusPanel
          icon={areMatches ? 'search-outline' : 'folder-open-outline'}
          title={t(`files.empty.${place}.title`)}
          message={t(`files.empty.${place}.message`)}
        />
      }
      renderItem={({ item, index }) => (
        <EntryRow
          entry={item}
          details={describeEntry(item, tree, areMatches)}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          isSelected={selectedIds?.has(item.id)}
          actions={actions}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingBottom: space.xl } });
