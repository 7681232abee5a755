import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { NoWifiBanner } from '../../components/casting/NoWifiBanner';
import { FileThumbnail } from '../../components/files/FileThumbnail';
import { Button, Icon, Sheet, Text } from '../../components/kit';
import type { Shutter } from '../../features/capture/shutter';
import { useOpenFile } from '../../features/media/useOpenMedia';
import { useHasWifi } from '../../features/wifi/context';
import { formatClock, formatSize, joinDetails } from '../../i18n/format';
import { layout, useBreakpoints } from '../../theme/layout';

export function ShotSheet({ shutter }: { shutter: Shutter }) {
  const { t } = useTranslation();
  const { isShort } = useBreakpoints();
  const { shot, isOffered } = useStore(shutter.store);
  const openFile = useOpenFile();
  const hasWifi = useHasWifi();
  if (!shot) return null;

  const close = () => shutter.setOffered(false);
  const castNow = () => {
    close();
    openFile(shot, { on: 'tv' });
  };

  return (
    <Sheet isOpen={isOffered} title={t(`capture.saved.${shot.kind === 'photo' ? 'photo' : 'video'}`)} onClose={close}>
      {!isShort && <FileThumbnail file={shot} aspectRatio={16 / 10} fit="contain" />}
      <View style={layout.row}>
        {isShort && <FileThumbnail file={shot} width={56} aspectRatio={1} />}
        <View style={layout.fill}>
          <Text variant="strong">{t('capture.camera.savedIn')}</Text>
          <Text variant="caption" color="inkMuted">
            {joinDetails(
              shot.name,
              shot.durationSec !== null && formatClock(shot.durationSec),
              formatSize(shot.sizeBytes),
            )}
          </Text>
        </View>
        {!isShort && <Icon name="checkmark-circle" size={24} color="good" />}
      </View>
      <NoWifiBanner />
      <View style={layout.row}>
        <Button
          icon="tv"
          label={t('capture.camera.castNow')}
          disabled={!hasWifi}
          onPress={castNow}
          style={layout.fill}
        />
        <Button tone="quiet" label={t('capture.camera.keep')} onPress={close} style={layout.fill} />
      </View>
    </Sheet>
  );
}
