import { range } from 'es-toolkit/math/range';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupHeading, GroupItem, Icon, Row, Tappable } from '../../components/kit';
import { ItemArtwork } from '../../components/media/ItemArtwork';
import type { Listed } from '../../features/media/listing';
import { fileBeingServed } from '../../features/media/streaming';
import { usePhoneSound } from '../../features/music/context';
import { useSession } from '../../features/session/context';
import { formatClock, formatDay, formatSize, joinDetails } from '../../i18n/format';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import type { Line } from './lines';
import type { ItemActions } from './useItemActions';

interface ItemProps {
  item: Listed;
  actions: ItemActions;
}

export const MediaLine = memo(function MediaLine(props: { line: Line; columns: number; actions: ItemActions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { columns, actions } = props;
  const { source, items, isFirst, isLast } = props.line;

  return (
    <>
      {isFirst && <GroupHeading title={t(`media.source.${source}`)} />}
      {columns === 1 ? (
        <GroupItem isFirst={isFirst} isLast={isLast}>
          {items[0] && <MediaRow item={items[0]} actions={actions} />}
        </GroupItem>
      ) : (
        <View style={styles.tiles}>
          {range(columns).map((column) => (
            <View key={column} style={layout.fill}>
              {items[column] && <PhotoTile item={items[column]} actions={actions} />}
            </View>
          ))}
        </View>
      )}
    </>
  );
});

function MediaRow({ item: { media, file, createdAt }, actions }: ItemProps) {
  const { title, kind, durationSec } = media.file;
  const isOnPhone = usePhoneSound(({ track }) => track?.refId === media.refId);
  const isOnTv = useSession((session) => fileBeingServed(session)?.refId === media.refId);
  return (
    <Row
      title={title}
      titleColor={isOnPhone || isOnTv ? 'accent' : 'ink'}
      subtitle={joinDetails(
        !!durationSec && formatClock(durationSec),
        file && formatSize(file.sizeBytes),
        createdAt !== null && formatDay(createdAt),
      )}
      leading={<ItemArtwork item={media} {...(kind === 'video' ? { width: 88 } : { width: 44, aspectRatio: 1 })} />}
      onPress={() => actions.open(media)}
      onLongPress={() => actions.queue(media)}
      onMore={() => actions.showMenu(media)}
    />
  );
}

function PhotoTile({ item: { media }, actions }: ItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title } = media.file;
  return (
    <>
      <Tappable aria-label={title} onPress={() => actions.open(media)} onLongPress={() => actions.queue(media)}>
        <ItemArtwork item={media} aspectRatio={1} style={styles.photo} />
      </Tappable>
      <Tappable aria-label={t('common.moreFor', { title })} onPress={() => actions.showMenu(media)} style={styles.more}>
        <View style={[layout.centered, styles.dots]}>
          <Icon name="ellipsis-horizontal" size={14} color="onBar" />
        </View>
      </Tappable>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: space.xs, paddingBottom: space.xs },
  photo: { borderRadius: radius.sm },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: space.xs,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  dots: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
