import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Icon, StatusPanel, Text } from '../../components/kit';
import { PermissionPanel } from '../../components/PermissionPanel';
import type { DiscoveryState } from '../../features/devices/discovery';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { protocolNames } from './protocolNames';
import { Radar } from './Radar';

const reminders = [
  ['wifi', 'wifi'],
  ['access', 'shield-checkmark-outline'],
  ['power', 'power'],
] as const;

export function SearchStatus({
  phase,
  blocked,
  hasTvs,
}: Pick<DiscoveryState, 'phase' | 'blocked'> & { hasTvs: boolean }) {
  const { t } = useTranslation();

  if (phase === 'noWifi')
    return <StatusPanel icon="wifi-outline" title={t('tv.noWifi.title')} message={t('tv.noWifi.message')} />;
  if (phase === 'denied')
    return <PermissionPanel icon="lock-closed" title={t('picker.denied.title')} message={t('picker.denied.message')} />;
  if (blocked.length > 0 && !hasTvs)
    return (
      <PermissionPanel icon="shield-half" title={t('picker.blocked.title')} message={t('picker.blocked.message')} />
    );
  if (blocked.length > 0) {
    const message = t('picker.blocked.partlyMessage', { protocol: protocolNames(blocked) });
    return <Banner icon="shield-half" title={t('picker.blocked.partly')} message={message} />;
  }
  if (phase === 'scanning' || hasTvs) return <Radar isScanning={phase === 'scanning'} />;

  return (
    <StatusPanel icon="search" title={t('picker.empty.title')}>
      <View style={styles.reminders}>
        {reminders.map(([topic, icon]) => (
          <View key={topic} style={layout.row}>
            <Icon name={icon} size={18} color="accent" />
            <Text variant="note" color="inkMuted" style={styles.reminder}>
              {t(`picker.empty.${topic}`)}
            </Text>
          </View>
        ))}
      </View>
    </StatusPanel>
  );
}

const styles = StyleSheet.create({
  reminders: { maxWidth: '100%', gap: space.md },
  reminder: { flexShrink: 1 },
});
