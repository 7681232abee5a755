import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useHistoryEntries } from '../../features/history/context';
import type { WebHistoryEntry } from '../../features/history/entry';
import { resumePoint } from '../../features/history/resume';
import { useCastSession, useSession } from '../../features/session/context';
import { isUnderWay } from '../../features/session/state';
import { useHasWifi } from '../../features/wifi/context';
import { joinDetails } from '../../i18n/format';
import { useBreakpoints } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { SectionHeading, Tappable, Text } from '../kit';
import { EntryPoster } from './EntryPoster';
import { describeProgress } from './progress';
import { useEntryActions } from './useEntryActions';

const MOST_CARDS = 10;

/** Sits inside a screen's gutters and scrolls past them. Shows nothing until there is something to resume. */
export function ContinueWatchingShelf() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unfinished = useHistoryEntries().filter((entry) => resumePoint(entry) > 0);
  if (unfinished.length === 0) return null;

  return (
    <View role="group" aria-label={t('history.continueWatching')}>
      <SectionHeading
        title={t('history.continueWatching')}
        action={{
          label: t('history.title'),
          spokenLabel: t('history.showAll'),
          onPress: () => navigation.navigate('History'),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.cards}
      >
        {unfinished.slice(0, MOST_CARDS).map((entry) => (
          <ShelfCard key={entry.id} entry={entry} />
        ))}
      </ScrollView>
    </View>
  );
}

const ShelfCard = memo(function ShelfCard({ entry }: { entry: WebHistoryEntry }) {
  const navigation = useNavigation();
  const session = useCastSession();
  const hasWifi = useHasWifi();
  const width = useBreakpoints().isTablet ? 200 : 160;
  const { resume, openMenu, isConnecting } = useEntryActions(entry);
  const isOnTv = useSession((now) => now.cast?.entryId === entry.id && isUnderWay(now) && !now.failure);
  const progress = describeProgress(entry);

  function carryOn() {
    if (session.store.getState().playback === 'paused') session.play();
    navigation.navigate('Home', { screen: 'Remote' });
  }

  return (
    <Tappable
      aria-label={joinDetails(entry.title, progress)}
      aria-busy={isConnecting}
      disabled={!hasWifi}
      onPress={isOnTv ? carryOn : resume}
      onLongPress={openMenu}
      style={[styles.card, { width }]}
    >
      <EntryPoster entry={entry} width={width} isBusy={isConnecting} />
      <Text variant="label" numberOfLines={1} style={styles.title}>
        {entry.title}
      </Text>
      <Text variant="caption" color="inkMuted" numberOfLines={1}>
        {progress}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -space.gutter },
  cards: { gap: space.md, paddingHorizontal: space.gutter },
  card: { justifyContent: 'flex-start' },
  title: { marginTop: space.sm },
});
