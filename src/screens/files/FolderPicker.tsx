import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useFileDialogs } from '../../components/files/useFileDialogs';
import { Button, Icon, IconButton, Tappable, Text } from '../../components/kit';
import { useTree } from '../../features/files/context';
import { destinationsFor, type Destination } from '../../features/files/destinations';
import { parentOf, type Entry, type Folder, type FolderId } from '../../features/files/records';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';

const DEEPEST_INDENT = 6;

interface Props {
  moving: Entry[];
  onPick(folderId: FolderId, name: string): void;
}

export function FolderPicker({ moving, onPick }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tree = useTree();
  const { newFolder } = useFileDialogs();
  const [chosenId, setChosenId] = useState(moving[0] ? parentOf(moving[0]) : null);
  const [openIds, setOpenIds] = useState<FolderId[]>(() => tree.trailTo(chosenId).map(({ id }) => id));
  const destinations = destinationsFor(moving, tree, openIds);
  const chosen = destinations.find(({ id }) => id === chosenId);

  function reveal({ id, parentId }: Folder) {
    setOpenIds((ids) => [...ids, parentId]);
    setChosenId(id);
  }

  return (
    <>
      <FlatList
        data={destinations}
        keyExtractor={({ id }) => id ?? 'top'}
        style={styles.list}
        renderItem={({ item }) => (
          <DestinationRow
            {...item}
            isChosen={item === chosen}
            onChoose={() => setChosenId(item.id)}
            onToggle={() => setOpenIds(xor(openIds, [item.id]))}
          />
        )}
      />
      <View style={layout.row}>
        <Button
          tone="quiet"
          label={t('files.newFolder')}
          disabled={!chosen}
          onPress={() => newFolder(chosenId, reveal)}
          style={layout.fill}
        />
        <Button
          label={t('files.move.confirm')}
          disabled={!chosen || moving.every((entry) => parentOf(entry) === chosenId)}
          onPress={() => chosen && onPick(chosen.id, chosen.name)}
          style={layout.fill}
        />
      </View>
    </>
  );
}

interface RowProps extends Destination {
  isChosen: boolean;
  onChoose(): void;
  onToggle(): void;
}

function DestinationRow({ name, depth, branch, isChosen, onChoose, onToggle }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingLeft = space.md + Math.min(depth, DEEPEST_INDENT) * space.lg;

  return (
    <View style={[layout.row, styles.row, isChosen && styles.chosen]}>
      <Tappable
        aria-label={isChosen ? t('files.move.chosen', { folder: name }) : name}
        onPress={onChoose}
        style={[layout.row, layout.fill, styles.choice, { paddingLeft }]}
      >
        <Icon name={isChosen ? 'folder-open' : 'folder-outline'} color="accent" />
        <Text variant={isChosen ? 'strong' : 'body'} numberOfLines={1} style={layout.fill}>
          {name}
        </Text>
      </Tappable>
      {branch && (
        <IconButton
          icon={branch === 'open' ? 'chevron-down' : 'chevron-forward'}
          iconSize={18}
          tone="muted"
          label={t(branch === 'open' ? 'files.move.collapse' : 'files.move.expand', { folder: name })}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flexGrow: 0 },
  row: { borderRadius: radius.md },
  chosen: { backgroundColor: colors.accentSoft },
  choice: { minHeight: 48, gap: space.md, paddingRight: space.sm },
}));
