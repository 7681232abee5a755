import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFileDialogs } from '../../components/files/useFileDialogs';
import { Button, IconButton, Text } from '../../components/kit';
import type { Entry } from '../../features/files/records';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { useQueueEntries } from './useEntryActions';
import type { Selection } from './useSelection';

export function SelectionHeader({ chosen, hasAll, toggleAll, stop }: Selection) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.header]}>
      <IconButton icon="close" tone="quiet" label={t('files.select.done')} onPress={stop} />
      <Text aria-live="polite" variant="heading" style={layout.fill}>
        {t('files.select.count', { count: chosen.length })}
      </Text>
      <Button tone="link" label={t(hasAll ? 'files.select.none' : 'files.select.all')} onPress={toggleAll} />
    </View>
  );
}

export function SelectionActions({ chosen, stop, onMove }: Selection & { onMove(entries: Entry[]): void }) {
  const { t } = useTranslation();
  const { remove } = useFileDialogs();
  const queueEntries = useQueueEntries();
  const look = { tone: 'soft', disabled: chosen.length === 0, style: styles.action } as const;

  function queue() {
    queueEntries(chosen);
    stop();
  }

  return (
    <View style={[layout.column, layout.row, styles.actions]}>
      <Button {...look} icon="list-outline" label={t('files.select.queue')} onPress={queue} />
      <Button {...look} icon="arrow-redo-outline" label={t('files.move.action')} onPress={() => onMove(chosen)} />
      <Button
        {...look}
        tone="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => remove(chosen, stop)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, gap: space.md },
  actions: { flexWrap: 'wrap', paddingVertical: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.xs },
});
