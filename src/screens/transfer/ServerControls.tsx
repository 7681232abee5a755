import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Group, IconWell, SwitchRow } from '../../components/kit';
import { useTransfer, useTransferStatus } from '../../features/transfer/context';
import { isOn, type TransferStatus } from '../../features/transfer/transfer';
import { useHasWifi } from '../../features/wifi/context';
import { space } from '../../theme/tokens';
import { AddressCard } from './AddressCard';

const banners = {
  noWifi: { icon: 'wifi-outline' },
  restarted: { icon: 'wifi-outline' },
  stoppedByLock: { icon: 'lock-closed-outline' },
  lockedOut: { icon: 'shield-outline', tone: 'problem' },
  couldNotStart: { icon: 'alert-circle-outline', tone: 'problem' },
} as const;

function bannerFor(status: TransferStatus): keyof typeof banners | null {
  if (status.phase === 'ready') return status.wasRestarted ? 'restarted' : null;
  if (status.phase === 'waitingForWifi') return 'noWifi';
  return status.phase === 'off' || status.phase === 'starting' ? null : status.phase;
}

export function ServerControls() {
  const { t } = useTranslation();
  const transfer = useTransfer();
  const status = useTransferStatus();
  const hasWifi = useHasWifi();
  const banner = hasWifi ? bannerFor(status) : 'noWifi';

  return (
    <View style={styles.controls}>
      <Group>
        <SwitchRow
          title={t('transfer.receive.title')}
          subtitle={t(isOn(status) ? 'transfer.receive.on' : 'transfer.receive.off')}
          leading={<IconWell name="wifi" />}
          value={isOn(status)}
          disabled={!hasWifi}
          onChange={(on) => (on ? transfer.switchOn() : transfer.switchOff())}
        />
      </Group>
      {banner && <Banner {...banners[banner]} {...t(`transfer.${banner}`, { returnObjects: true })} />}
      {status.phase === 'ready' && <AddressCard url={status.url} code={status.code} />}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.lg } });
