import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function/noop';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { NoWifiBanner } from '../../components/casting/NoWifiBanner';
import { Banner, Button, Spinner, StatusPanel } from '../../components/kit';
import { StackPage } from '../../components/Page';
import { useCapture, useMemoList } from '../../features/capture/context';
import { useDocuments, useDocumentsStatus } from '../../features/files/context';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { MemoRow } from './MemoRow';
import { UnsavedBanner } from './UnsavedBanner';

export function VoiceMemosScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memos = useMemoList();
  return (
    <StackPage title={t('capture.memos.title')} scrolls={false}>
      <FlatList
        data={memos}
        contentContainerStyle={[layout.column, styles.list]}
        ListHeaderComponent={Notes}
        ListEmptyComponent={NoMemos}
        renderItem={({ item, index }) => (
          <MemoRow memo={item} isFirst={index === 0} isLast={index === memos.length - 1} />
        )}
      />
      <View style={[layout.column, styles.footer]}>
        <Button
          icon="mic"
          label={t('capture.memos.record')}
          onPress={() => navigation.navigate('Recording')}
          style={styles.record}
        />
      </View>
    </StackPage>
  );
}

function Notes() {
  const { t } = useTranslation();
  const { recoveredMemos } = useCapture();
  const count = useStore(recoveredMemos);
  return (
    <View style={styles.notes}>
      <UnsavedBanner kinds={['memo']} />
      {count > 0 && (
        <Banner
          icon="shield-checkmark-outline"
          title={t('capture.memos.recovered', { count })}
          message={t('capture.memos.recoveredWhy')}
          onDismiss={() => recoveredMemos.setState(0)}
        />
      )}
      <NoWifiBanner />
      {/* Leaves a gap above the list only when there is a banner. */}
      <View />
    </View>
  );
}

function NoMemos() {
  const { t } = useTranslation();
  const { load } = useDocuments();
  const status = useDocumentsStatus();
  if (status === 'loading') return <Spinner size="large" />;
  if (status === 'ready') {
    return (
      <StatusPanel
        icon="mic-outline"
        title={t('capture.memos.empty.title')}
        message={t('capture.memos.empty.message')}
      />
    );
  }
  return (
    <StatusPanel
      tone="problem"
      icon="alert-circle-outline"
      title={t('common.storageFailed.title')}
      message={t('common.storageFailed.message')}
      action={{ label: t('common.retry'), onPress: () => void load().catch(noop) }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  notes: { gap: space.md },
  footer: { paddingVertical: space.lg },
  record: { minHeight: 56, minWidth: 200, alignSelf: 'center', borderRadius: radius.pill },
});
