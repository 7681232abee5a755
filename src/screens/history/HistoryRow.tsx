import { memo } from 'react';
import { View } from 'react-native';
import { EntryPoster } from '../../components/history/EntryPoster';
import { describeProgress } from '../../components/history/progress';
import { useEntryActions } from '../../components/history/useEntryActions';
import { GroupHeading, GroupItem, Row, SwipeToDelete, Text } from '../../components/kit';
import { shortAddress } from '../../features/browser/address';
import type { WebHistoryEntry } from '../../features/history/entry';
import { formatDay, formatTimeOfDay, joinDetails } from '../../i18n/format';

interface Props {
  entry: WebHistoryEntry;
  posterWidth: number;
  startsDay: boolean;
  endsDay: boolean;
}

export const HistoryRow = memo(function HistoryRow({ entry, posterWidth, startsDay, endsDay }: Props) {
  const { resume, openMenu, remove, isConnecting } = useEntryActions(entry);
  return (
    <View>
      {startsDay && <GroupHeading title={formatDay(entry.playedAt)} />}
      <GroupItem isFirst={startsDay} isLast={endsDay}>
        <SwipeToDelete onDelete={remove}>
          <Row
            title={entry.title}
            subtitle={shortAddress(entry.pageUrl)}
            subtitleLines={1}
            leading={<EntryPoster entry={entry} width={posterWidth} isBusy={isConnecting} />}
            aria-busy={isConnecting}
            onPress={resume}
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
