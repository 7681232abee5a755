import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useDialogs } from '../../components/dialogs/context';
import { Group, IconWell, Row, SectionHeading } from '../../components/kit';
import { useQueue, useWaitingItems } from '../../features/queue/context';
import type { QueueItem } from '../../features/queue/item';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { QueueRow } from './QueueRow';

/** `above` scrolls with the queue, which has to own the scrolling to stay virtualised. */
export function QueueList({ above }: { above?: ReactNode }) {
  const items = useWaitingItems();
  const lagging = useDeferredValue(items);
  // Rows come and go after the controls have answered. A reorder cannot wait, or the dropped row would jump back.
  return <Rows above={above} items={lagging.length === items.length ? items : lagging} />;
}

const Rows = memo(function Rows({ above, items }: { above: ReactNode; items: QueueItem[] }) {
  const { t } = useTranslation();
  const queue = useQueue();
  // Sideways drags are left to the sliders.
  const upAndDown = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);

  return (
    <ReorderableList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <QueueRow item={item} isFirst={index === 0} isLast={index === items.length - 1} />
      )}
      onReorder={({ from, to }) => queue.reorder(from, to)}
      panGesture={upAndDown}
      windowSize={5}
      contentContainerStyle={[layout.column, styles.content]}
      ListHeaderComponent={
        <>
          {above}
          <QueueHeading count={items.length} />
        </>
      }
      ListEmptyComponent={
        <Group>
          <Row
            leading={<IconWell name="list" color="inkMuted" fill="well" />}
            title={t('remote.queue.emptyTitle')}
            subtitle={t('remote.queue.emptyMessage')}
          />
        </Group>
      }
    />
  );
});

function QueueHeading({ count }: { count: number }) {
  const { t } = useTranslation();
  const queue = useQueue();
  const dialogs = useDialogs();
  if (count === 0) return <SectionHeading title={t('remote.queue.title')} />;

  const askToClear = () =>
    dialogs.confirm({
      title: t('remote.queue.clearQuestion'),
      message: t('remote.queue.clearMessage', { count }),
      confirmLabel: t('remote.queue.clear'),
      onConfirm: queue.clearWaiting,
    });
  return (
    <SectionHeading
      title={t('remote.queue.titleWithCount', { count })}
      action={{ label: t('remote.queue.clear'), spokenLabel: t('remote.queue.clearQueue'), onPress: askToClear }}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.xl } });
