import { memo, useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { EntryPoster } from '../../components/history/EntryPoster';
import { describeProgress } from '../../components/history/progress';
import { useEntryActions } from '../../components/history/useEntryActions';
import { GroupHeading, GroupItem, Row, SwipeToDelete, Text } from '../../components/kit';
import { shortAddress } from '../../features/browser/address';
import type { WebHistoryEntry } from '../../features/history/entry';
import { formatDay, formatTimeOfDay, joinDetails } from '../../i18n/format';

const TAP_SLOP = 10;

interface Props {
  entry: WebHistoryEntry;
  posterWidth: number;
  startsDay: boolean;
  endsDay: boolean;
}

export const HistoryRow = memo(function HistoryRow({ entry, posterWidth, startsDay, endsDay }: Props) {
  const { resume, openMenu, remove, isConnecting } = useEntryActions(entry);
  const pressedAtX = useRef(NaN);

  // With a mouse, a swipe that ends on its own row also arrives as a press.
  function resumeUnlessSwiped({ nativeEvent }: GestureResponderEvent) {
    const wasSwiped = Math.abs(nativeEvent.pageX - pressedAtX.current) > TAP_SLOP;
    pressedAtX.current = NaN;
    if (!wasSwiped) resume();
  }

  return (
    <View onPointerDown={({ nativeEvent }) => (pressedAtX.current = nativeEvent.pageX)}>
      {startsDay && <GroupHeading title={formatDay(entry.playedAt)} />}
      <GroupItem isFirst={startsDay} isLast={endsDay}>
        <SwipeToDelete onDelete={remove}>
          <Row
            title={entry.title}
            subtitle={shortAddress(entry.pageUrl)}
            subtitleLines={1}
            leading={<EntryPoster entry={entry} width={posterWidth} isBusy={isConnecting} />}
            aria-busy={isConnecting}
            onPress={resumeUnlessSwiped}
            onLongPress={openMenu}
            onMore={openMenu}
          >
            <Text variant="caption" color="inkMuted" tabular>
              {joinDetails(formatTimeOfDay(entry.playedAt), describeProgress(entry))}
            </Text>
          </Row>
        </SwipeToDelete>
      </GroupItem>
    </View>
  );
});
