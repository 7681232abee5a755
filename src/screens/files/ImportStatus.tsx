import { uniq } from 'es-toolkit/array/uniq';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, Card, IconButton, ProgressBar, Text } from '../../components/kit';
import { useImporter } from '../../features/files/context';
import { shortName } from '../../features/files/names';
import { formatSize, joinDetails } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';

export function ImportStatus() {
  return (
    <View style={layout.column}>
      <Progress />
      <Failures />
    </View>
  );
}

function Progress() {
  const { t } = useTranslation();
  const { store, cancel } = useImporter();
  const { current, number, count, bytesDone, isCancelled } = useStore(store);
  if (!current) return null;

  const { name, sizeBytes } = current;
  const step = isCancelled ? t('files.importing.cancelling') : t('files.importing.progress', { number, count });
  const bytes = sizeBytes
    ? t('files.importing.bytes', { done: formatSize(bytesDone), total: formatSize(sizeBytes) })
    : null;

  return (
    <Card style={styles.block}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="inkMuted">
            {joinDetails(step, bytes)}
          </Text>
        </View>
        <IconButton
          icon="close"
          tone="muted"
          label={t('files.importing.cancel')}
          disabled={isCancelled}
          onPress={cancel}
        />
      </View>
      <ProgressBar label={step} value={(number - 1 + (sizeBytes ? bytesDone / sizeBytes : 0)) / count} />
    </Card>
  );
}

function Failures() {
  const { t } = useTranslation();
  const { store, dismissFailures } = useImporter();
  const failures = useStore(store, (state) => state.failures);
  const [first, ...others] = failures;
  if (!first) return null;

  return (
    <View style={styles.block}>
      <Banner
        tone="problem"
        icon="alert-circle-outline"
        title={t('files.importing.failed', {
          name: shortName(first.name),
          count: failures.length,
          others: others.length,
        })}
        message={uniq(failures.map(({ message }) => message)).join(' ')}
        onDismiss={dismissFailures}
      />
    </View>
  );
}

const styles = StyleSheet.create({ block: { marginBottom: space.md } });
