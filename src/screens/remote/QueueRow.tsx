import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useDialogs } from '../../components/dialogs/context';
import { GroupItem, Icon, Row, Tappable } from '../../components/kit';
import { ItemArtwork } from '../../components/media/ItemArtwork';
import { useNotices } from '../../features/notices/context';
import { useQueue } from '../../features/queue/context';
import { detailsOf, type QueueItem } from '../../features/queue/item';
import { useCast } from '../../features/session/useCast';
import { formatClock, joinDetails } from '../../i18n/format';
import { layout, useBreakpoints } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { sourceOf } from './sourceOf';

interface Props {
  item: QueueItem;
  isFirst: boolean;
  isLast: boolean;
}

const activation = [{ name: 'activate' }];

/** The list hands out a new `drag` whenever a row's place changes, which would repaint all rows as the queue advances. */
export function QueueRow(props: Props) {
  const drag = useReorderableDrag();
  const latestDrag = useRef(drag);
  useLayoutEffect(() => {
    latestDrag.current = drag;
  });
  return <RowContent {...props} drag={useCallback(() => latestDrag.current(), [])} />;
}

const RowContent = memo(function RowContent({ item, isFirst, isLast, drag }: Props & { drag(): void }) {
  const { t } = useTranslation();
  const queue = useQueue();
  const cast = useCast();
  const notices = useNotices();
  const dialogs = useDialogs();
  const { isNarrow } = useBreakpoints();
  const details = detailsOf(item);
  const { title, durationSec, isLive } = details;

  const remove = () => queue.remove(({ id }) => id === item.id);
  const play = () => notices.watch(cast({ media: item }, { stayHere: true }).then((started) => started && remove()));

  // The queue may advance while the menu is open, so the place is read when the choice is made.
  function move(to: (from: number) => number) {
    const from = queue.store.getState().waiting.findIndex(({ id }) => id === item.id);
    queue.reorder(from, to(from));
  }

  const openMenu = () =>
    dialogs.menu({
      title,
      actions: [
        { label: t('remote.queue.playNow'), icon: 'play', onPress: play },
        !isFirst && { label: t('remote.queue.playNext'), icon: 'play-skip-forward', onPress: () => move(() => 0) },
        !isFirst && { label: t('remote.queue.moveUp'), icon: 'arrow-up', onPress: () => move((from) => from - 1) },
        !isLast && { label: t('remote.queue.moveDown'), icon: 'arrow-down', onPress: () => move((from) => from + 1) },
        { label: t('remote.queue.remove'), icon: 'trash', destructive: true, onPress: remove },
      ],
    });

  return (
    <GroupItem isFirst={isFirst} isLast={isLast}>
      <Row
        aria-label={t('remote.queue.playItem', { title })}
        title={title}
        subtitle={joinDetails(
          isLive ? t('common.live') : durationSec !== null && formatClock(durationSec),
          sourceOf(details),
        )}
        subtitleLines={1}
        leading={<ItemArtwork item={item} {...(isNarrow ? { width: 40, aspectRatio: 1 } : { width: 68 })} />}
        onPress={play}
        onLongPress={drag}
        onMore={openMenu}
        trailing={
          <Tappable
            aria-label={t('remote.queue.reorder', { title })}
            accessibilityActions={activation}
            onAccessibilityAction={openMenu}
            onPressIn={drag}
            style={[layout.centered, styles.handle]}
          >
            <Icon name="reorder-three" size={24} color="inkMuted" />
          </Tappable>
        }
      />
    </GroupItem>
  );
});

const styles = StyleSheet.create({ handle: { marginRight: -space.sm } });
