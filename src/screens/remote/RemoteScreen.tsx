import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { NoWifiBanner } from '../../components/casting/NoWifiBanner';
import { TabPage } from '../../components/Page';
import { useQueue } from '../../features/queue/context';
import { useSession } from '../../features/session/context';
import { layout, useBreakpoints } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { CastControls } from './CastControls';
import { CurrentItem } from './CurrentItem';
import { FailureCard } from './FailureCard';
import { NothingCast } from './NothingCast';
import { QueueList } from './QueueList';

export function RemoteScreen() {
  const { t } = useTranslation();
  const { isTablet } = useBreakpoints();
  const hasItem = useSession(({ cast }) => cast !== null);
  const showsQueue = useStore(useQueue().store, ({ waiting }) => waiting.length > 0) || hasItem;

  return (
    <TabPage title={t('remote.title')} scrolls={false}>
      {showsQueue && !isTablet ? (
        <QueueList above={<Deck />} />
      ) : (
        <View style={styles.panes}>
          <ScrollView style={styles.deckPane} contentContainerStyle={[layout.column, styles.deckContent]}>
            <Deck />
          </ScrollView>
          {showsQueue && (
            <View style={styles.queuePane}>
              <QueueList />
            </View>
          )}
        </View>
      )}
    </TabPage>
  );
}

function Deck() {
  const { item, hasFailed } = useSession(({ cast, failure }) => ({ item: cast?.item, hasFailed: failure !== null }));
  return (
    <View style={styles.deck}>
      {hasFailed ? <FailureCard /> : <NoWifiBanner />}
      {item ? (
        <View>
          <CurrentItem item={item} />
          <CastControls item={item} />
        </View>
      ) : (
        <NothingCast />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  deckPane: { flexGrow: 4, flexBasis: 0 },
  queuePane: { flex: 3 },
  deckContent: { flexGrow: 1, paddingBottom: space.lg },
  deck: { flexGrow: 1, gap: space.lg },
});
