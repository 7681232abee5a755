import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Spinner } from '../../components/kit';
import { TvButton } from '../../components/media/TvButton';
import { StackPage } from '../../components/Page';
import type { LibraryKind } from '../../ports/deviceLibrary';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { linesOf } from './lines';
import { ListBanners, NothingListed } from './ListStates';
import { MediaLine } from './MediaLine';
import { useItemActions } from './useItemActions';
import { useMediaList } from './useMediaList';

const TILE_WIDTH = 150;

export const VideosScreen = () => <MediaListScreen kind="video" />;
export const MusicScreen = () => <MediaListScreen kind="audio" />;
export const PhotosScreen = () => <MediaListScreen kind="photo" />;

function MediaListScreen({ kind }: { kind: LibraryKind }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const list = useMediaList(kind);
  const { documents, library, isLoading } = list;
  const actions = useItemActions(documents, library.items);
  const columns = kind === 'photo' ? Math.max(3, Math.floor(width / TILE_WIDTH)) : 1;
  const lines = useMemo(
    () => [...linesOf('documents', documents, columns), ...linesOf('library', library.items, columns)],
    [columns, documents, library.items],
  );
  const expectsMore = isLoading || (library.hasMore && !library.hasFailed);

  return (
    <StackPage title={t(`media.${kind}.title`)} scrolls={false} trailing={<TvButton />}>
      <FlatList
        data={lines}
        windowSize={7}
        onEndReached={library.loadMore}
        onEndReachedThreshold={2}
        contentContainerStyle={[layout.column, styles.list, columns > 1 && styles.wide]}
        renderItem={({ item }) => <MediaLine line={item} columns={columns} actions={actions} />}
        ListHeaderComponent={<ListBanners list={list} />}
        ListEmptyComponent={isLoading ? null : <NothingListed list={list} />}
        ListFooterComponent={
          expectsMore ? (
            <View style={styles.more}>
              <Spinner />
            </View>
          ) : null
        }
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: space.xl },
  wide: { maxWidth: '100%' },
  more: { padding: space.xl },
});
