import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FileThumbnail } from '../../components/files/FileThumbnail';
import { Button, IconButton, SegmentedChoice, Tappable } from '../../components/kit';
import { changed, flashChoices, withNextFlash, type CameraSettings } from '../../features/capture/cameraSettings';
import type { Shutter } from '../../features/capture/shutter';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius, sizes, space } from '../../theme/tokens';

const SIDE_BUTTON = 52;
const modes = ['photo', 'video'] as const;

interface SettingsProps {
  settings: CameraSettings;
  onChange(settings: CameraSettings): void;
}

interface Props extends SettingsProps {
  shutter: Shutter;
  isReady: boolean;
  isSideways: boolean;
  onShutter(): void;
}

export function CameraControls({ shutter, settings, isReady, isSideways, onChange, onShutter }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phase, shot } = useStore(shutter.store);
  const { mode, facing } = settings;
  const isFilming = phase === 'filming';
  // Either change restarts the camera, which would cut a shot short.
  const change = (to: Partial<CameraSettings>) => phase === 'idle' && onChange(changed(settings, to));

  return (
    <View style={[layout.centered, styles.controls]}>
      <View style={styles.modes}>
        {!isFilming && (
          <SegmentedChoice
            label={t('capture.camera.mode')}
            options={modes.map((value) => ({ value, label: t(`capture.camera.modes.${value}`) }))}
            value={mode}
            onChange={(value) => change({ mode: value })}
          />
        )}
      </View>
      <View style={[styles.buttons, isSideways && styles.stacked]}>
        <View style={styles.side}>
          {shot && !isFilming && (
            <Tappable
              aria-label={t('capture.camera.lastShot', { name: shot.name })}
              onPress={() => shutter.setOffered(true)}
            >
              <FileThumbnail file={shot} width={SIDE_BUTTON} aspectRatio={1} />
            </Tappable>
          )}
        </View>
        <Tappable
          aria-label={t(`capture.camera.shutter.${isFilming ? 'stop' : mode}`)}
          disabled={!isReady || phase === 'busy'}
          onPress={onShutter}
          style={[layout.centered, styles.ring]}
        >
          <View style={[styles.disc, mode === 'video' && styles.red, isFilming && styles.square]} />
        </Tappable>
        <View style={styles.side}>
          {!isFilming && (
            <IconButton
              tone="quiet"
              icon="camera-reverse-outline"
              size={SIDE_BUTTON}
              label={t(`capture.camera.flip.${facing}`)}
              onPress={() => change({ facing: facing === 'back' ? 'front' : 'back' })}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const flashIcons = { off: 'flash-off-outline', auto: 'flash-outline', on: 'flash' } as const;

export function FlashButton({ settings, onChange }: SettingsProps) {
  const { t } = useTranslation();
  if (flashChoices(settings).length === 1) return null;
  const setting = t(`capture.camera.flashes.${settings.flash}`);
  return (
    <Button
      tone="link"
      icon={flashIcons[settings.flash]}
      label={setting}
      spokenLabel={t('capture.camera.flash', { setting })}
      onPress={() => onChange(withNextFlash(settings))}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  controls: { gap: space.md, padding: space.md },
  modes: { width: 176, minHeight: sizes.touch + space.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 48 },
  stacked: {
    flexDirection: 'column-reverse',
    flexGrow: 1,
    maxHeight: 320,
    justifyContent: 'space-evenly',
    gap: space.xs,
  },
  side: { width: SIDE_BUTTON, height: SIDE_BUTTON },
  ring: { width: 78, height: 78, borderRadius: radius.pill, borderWidth: 4, borderColor: colors.ink },
  disc: { width: 62, height: 62, borderRadius: radius.pill, backgroundColor: colors.ink },
  red: { backgroundColor: colors.live },
  square: { width: 32, height: 32, borderRadius: radius.sm },
}));
