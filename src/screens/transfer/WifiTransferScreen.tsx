import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDialogs } from '../../components/dialogs/context';
import { Button, GroupHeading, StatusPanel } from '../../components/kit';
import { StackPage } from '../../components/Page';
import { PermissionPanel } from '../../components/PermissionPanel';
import { usePermission } from '../../features/permissions/usePermission';
import { useTransfer, useTransferJobs, useTransferStatus } from '../../features/transfer/context';
import { isReceiving, type TransferJob } from '../../features/transfer/job';
import { isOn } from '../../features/transfer/transfer';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { JobRow } from './JobRow';
import { ServerControls } from './ServerControls';

export function WifiTransferScreen() {
  const { t } = useTranslation();
  const transfer = useTransfer();
  const jobs = useTransferJobs();
  const isBlocked = usePermission('localNetwork') === 'denied';
  const receivingCount = jobs.filter(isReceiving).length;

  useFocusEffect(
    useCallback(() => {
      if (!isBlocked) transfer.switchOn();
      return transfer.switchOff;
    }, [isBlocked, transfer]),
  );
  useAskBeforeLeaving(receivingCount);

  if (isBlocked) {
    return (
      <StackPage title={t('transfer.title')}>
        <PermissionPanel icon="wifi-outline" {...t('transfer.blocked', { returnObjects: true })} />
      </StackPage>
    );
  }

  const clear = jobs.length > receivingCount && (
    <Button
      tone="link"
      label={t('transfer.clear')}
      spokenLabel={t('transfer.clearFinished')}
      onPress={transfer.clearFinished}
    />
  );
  return (
    <StackPage title={t('transfer.title')} scrolls={false} trailing={clear}>
      <FlatList
        data={jobs}
        windowSize={5}
        tabIndex={0}
        contentContainerStyle={[layout.column, styles.list]}
        ListHeaderComponent={
          <>
            <ServerControls />
            {jobs.length > 0 && <UploadsHeading jobs={jobs} />}
          </>
        }
        ListEmptyComponent={NoUploads}
        renderItem={({ item, index }) => <JobRow job={item} isFirst={index === 0} isLast={index === jobs.length - 1} />}
      />
    </StackPage>
  );
}

function useAskBeforeLeaving(count: number) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  usePreventRemove(count > 0, ({ data }) =>
    dialogs.confirm({
      title: t('transfer.leaveQuestion.title'),
      message: t('transfer.leaveQuestion.message', { count }),
      confirmLabel: t('transfer.leaveQuestion.confirm'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}

function UploadsHeading({ jobs }: { jobs: TransferJob[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const folderId = jobs.find((job) => job.folderId)?.folderId ?? null;
  const showFiles = () => navigation.navigate('Home', { screen: 'Files', params: { folderId } }, { pop: true });
  return (
    <View style={styles.heading}>
      <GroupHeading title={t('transfer.uploads')} />
      {folderId && <Button tone="link" label={t('transfer.showFiles')} onPress={showFiles} style={styles.link} />}
    </View>
  );
}

function NoUploads() {
  const { t } = useTranslation();
  const status = useTransferStatus();
  if (status.phase === 'lockedOut') return null;
  const texts = t(isOn(status) ? 'transfer.waiting' : 'transfer.idle', { returnObjects: true });
  return <StatusPanel icon="laptop-outline" {...texts} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: space.xl },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
  link: { paddingBottom: 0 },
});
