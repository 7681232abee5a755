import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { NoWifiBanner } from '../../components/casting/NoWifiBanner';
import { useClearHistory } from '../../components/history/useClearHistory';
import { Button, SearchField, StatusPanel } from '../../components/kit';
import { StackPage } from '../../components/Page';
import { searchPages } from '../../features/browser/searchPages';
import { useHistoryEntries } from '../../features/history/context';
import type { WebHistoryEntry } from '../../features/history/entry';
import { layout, useBreakpoints } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { HistoryRow } from './HistoryRow';

const LONGEST_QUERY = 200;

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useHistoryEntries();
  const clear = useClearHistory();
  const isEmpty = entries.length === 0;
  const findVideo = () => navigation.navigate('Home', { screen: 'Browser' }, { pop: true });

  return (
    <StackPage
      title={t('history.title')}
      scrolls={isEmpty}
      trailing={!isEmpty && <Button tone="link" label={t('history.clearAll')} onPress={clear} />}
    >
      {isEmpty ? (
        <StatusPanel
          icon="time-outline"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          action={{ label: t('history.empty.action'), onPress: findVideo }}
        />
      ) : (
        <SearchableEntries entries={entries} />
      )}
    </StackPage>
  );
}

const sharesDay = (entry: WebHistoryEntry, other?: WebHistoryEntry) =>
  !!other && isSameDay(entry.playedAt, other.playedAt);

function SearchableEntries({ entries }: { entries: readonly WebHistoryEntry[] }) {
  const { t } = useTranslation();
  const { isNarrow, isTablet } = useBreakpoints();
  const [query, setQuery] = useState('');
  const shown = searchPages(entries, query);

  return (
    <>
      <View style={[layout.column, styles.top]}>
        <NoWifiBanner />
        <SearchField label={t('history.search')} value={query} maxLength={LONGEST_QUERY} onChangeText={setQuery} />
      </View>
      <FlatList
        data={shown}
        initialNumToRender={8}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[layout.column, styles.list]}
        renderItem={({ item, index }) => (
          <HistoryRow
            entry={item}
            posterWidth={isNarrow ? 76 : isTablet ? 120 : 96}
            startsDay={!sharesDay(item, shown[index - 1])}
            endsDay={!sharesDay(item, shown[index + 1])}
          />
        )}
        ListEmptyComponent={
          <StatusPanel
            icon="search-outline"
            title={t('history.noMatch.title')}
            message={t('history.noMatch.message', { query: query.trim() })}
            secondaryAction={{ label: t('history.noMatch.action'), onPress: () => setQuery('') }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingBottom: space.xs },
  list: { flexGrow: 1, paddingBottom: space.xl },
});
