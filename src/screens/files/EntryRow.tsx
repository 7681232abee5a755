import { memo } from 'react';
import { View } from 'react-native';
import { FileThumbnail } from '../../components/files/FileThumbnail';
import { Artwork, GroupItem, Icon, Row } from '../../components/kit';
import { isFile, type Entry } from '../../features/files/records';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';
import type { EntryActions } from './useEntryActions';

interface Props {
  entry: Entry;
  details: string;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined unless the viewer is selecting. */
  isSelected: boolean | undefined;
  actions: EntryActions;
}

const square = { width: sizes.touch, aspectRatio: 1 };

export const EntryRow = memo(function EntryRow({ entry, details, isSelected, actions, ...position }: Props) {
  const isSelecting = isSelected !== undefined;
  const select = () => actions.select(entry);
  const press = isSelecting
    ? ({ role: 'checkbox', 'aria-checked': isSelected, onPress: select } as const)
    : { onPress: () => actions.open(entry), onMore: () => actions.showMenu(entry) };

  const leading = (
    <View style={layout.row}>
      {isSelecting && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'inkMuted'}
        />
      )}
      {isFile(entry) ? <FileThumbnail file={entry} {...square} /> : <Artwork kind="folder" {...square} />}
    </View>
  );

  return (
    <GroupItem {...position}>
      <Row title={entry.name} subtitle={details} leading={leading} onLongPress={select} {...press} />
    </GroupItem>
  );
});
