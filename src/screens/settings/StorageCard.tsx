import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, Spinner, Text } from '../../components/kit';
import { useDocuments, useDocumentsStatus, useFiles } from '../../features/files/context';
import { usePlatform } from '../../features/platform/context';
import { storageUse } from '../../features/settings/storageUse';
import { formatSize } from '../../i18n/format';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { useKindColors } from '../../theme/paints';
import { radius, space } from '../../theme/tokens';

export function StorageCard() {
  const { t } = useTranslation();
  const documents = useDocuments();
  const status = useDocumentsStatus();
  if (status !== 'failed') return <Card>{status === 'ready' ? <StorageChart /> : <Spinner />}</Card>;

  const retry = { label: t('common.retry'), onPress: () => void documents.load().catch(noop) };
  return <Banner tone="problem" icon="alert-circle" title={t('settings.storage.failed')} action={retry} />;
}

function StorageChart() {
  const { t } = useTranslation();
  const styles = useStyles();
  const kindColors = useKindColors();
  const files = useFiles();
  const { kinds, totalBytes } = useMemo(() => storageUse(files), [files]);

  return (
    <>
      <View style={styles.totals}>
        <Text variant="title" tabular>
          {formatSize(totalBytes)}
        </Text>
        <FreeSpace usedBytes={totalBytes} />
      </View>
      <View style={[styles.bar, kinds.length === 0 && styles.emptyBar]}>
        {kinds.map(({ kind, bytes }) => (
          <View key={kind} style={[styles.share, { flexGrow: bytes, backgroundColor: kindColors[kind] }]} />
        ))}
      </View>
      {kinds.map(({ kind, count, bytes }) => (
        <View key={kind} accessible style={layout.row}>
          <View style={[styles.swatch, { backgroundColor: kindColors[kind] }]} />
          <Text variant="label">{t(`settings.storage.kinds.${kind}`)}</Text>
          <Text variant="caption" color="inkMuted" style={layout.fill}>
            {t('settings.storage.files', { count })}
          </Text>
          <Text variant="note" tabular>
            {formatSize(bytes)}
          </Text>
        </View>
      ))}
      {kinds.length === 0 && (
        <Text variant="caption" color="inkMuted">
          {t('settings.storage.empty')}
        </Text>
      )}
    </>
  );
}

/** Read again whenever the tab comes back or the files change. */
function FreeSpace({ usedBytes }: { usedBytes: number }) {
  const { t } = useTranslation();
  const { fileStore } = usePlatform();
  const { data: freeBytes } = useQuery({
    queryKey: ['freeBytes', usedBytes],
    queryFn: () => fileStore.freeBytes(),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  if (freeBytes === undefined) return null;
  return (
    <Text variant="caption" color="inkMuted">
      {t('settings.storage.free', { size: formatSize(freeBytes) })}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  bar: { height: 10, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.pill },
  emptyBar: { backgroundColor: colors.well },
  share: { flexBasis: 4 },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
}));
