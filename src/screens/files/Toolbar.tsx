import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDialogs, type MenuAction } from '../../components/dialogs/context';
import { useFileDialogs } from '../../components/files/useFileDialogs';
import { IconButton, SearchField } from '../../components/kit';
import { useStoredSort } from '../../features/files/context';
import type { FolderId } from '../../features/files/records';
import { sortSchema, type Sort } from '../../features/files/sorting';
import { useSort } from '../../features/files/useListing';
import { useNotices } from '../../features/notices/context';
import { space } from '../../theme/tokens';

const LONGEST_QUERY = 100;

const sortIcons = { name: 'text-outline', date: 'calendar-outline', size: 'server-outline' } as const;

interface Props {
  folderId: FolderId;
  query: string;
  onQuery(query: string): void;
}

export function Toolbar({ folderId, query, onQuery }: Props) {
  const { t } = useTranslation();
  const { newFolder } = useFileDialogs();
  return (
    <View style={styles.toolbar}>
      <SearchField
        label={t('files.search')}
        value={query}
        maxLength={LONGEST_QUERY}
        onChangeText={onQuery}
        style={styles.search}
      />
      <SortButton />
      <IconButton
        icon="add-circle-outline"
        iconSize={26}
        tone="link"
        label={t('files.newFolder')}
        onPress={() => newFolder(folderId)}
      />
    </View>
  );
}

function SortButton() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const notices = useNotices();
  const storedSort = useStoredSort();
  const sort = useSort();
  const change = (changes: Partial<Sort>) => notices.watch(storedSort.put([{ ...sort, ...changes }]));

  function choiceOf(by: Sort['by']): MenuAction {
    const isChosen = by === sort.by;
    const isReversed = isChosen && sort.isReversed;
    const label = t(`files.sort.${isReversed ? 'reversed' : 'usual'}.${by}`);
    return { icon: isChosen ? 'checkmark' : sortIcons[by], label, onPress: () => change({ by, isReversed }) };
  }

  const showMenu = () =>
    dialogs.menu({
      title: t('files.sort.title'),
      actions: [
        ...sortSchema.shape.by.options.map(choiceOf),
        {
          icon: 'swap-vertical',
          label: t('files.sort.reverse'),
          onPress: () => change({ isReversed: !sort.isReversed }),
        },
      ],
    });

  const label = t('files.sort.current', { order: choiceOf(sort.by).label });
  return <IconButton icon="swap-vertical" tone="link" label={label} onPress={showMenu} />;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', minHeight: 48, marginRight: -space.sm },
  search: { flex: 1, marginRight: space.xs },
});
