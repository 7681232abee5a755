import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Spinner, StatusPanel } from '../../components/kit';
import { StackPage } from '../../components/Page';
import { PermissionPanel } from '../../components/PermissionPanel';
import { firstSettings } from '../../features/capture/cameraSettings';
import { useCapture } from '../../features/capture/context';
import { usePermission } from '../../features/permissions/usePermission';
import { usePlatform } from '../../features/platform/context';
import type { Camera } from '../../ports/camera';
import { SchemeContext, themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { CameraControls, FlashButton } from './CameraControls';
import { ShotSheet } from './ShotSheet';
import { ViewfinderNotes } from './ViewfinderNotes';

export function CameraScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const permission = usePermission('camera');

  if (permission === 'denied') {
    return (
      <StackPage title={t('capture.camera.title')}>
        <PermissionPanel
          icon="camera-outline"
          title={t('capture.camera.denied.title')}
          message={t('capture.camera.denied.message')}
        />
      </StackPage>
    );
  }
  return (
    <SchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {permission === 'asking' ? (
        <StackPage title={t('capture.camera.title')}>{null}</StackPage>
      ) : (
        <OpenCamera isFocused={isFocused} />
      )}
    </SchemeContext>
  );
}

function OpenCamera({ isFocused }: { isFocused: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { Viewfinder } = usePlatform();
  const { width, height } = useWindowDimensions();
  const [shutter] = useState(useCapture().newShutter);
  const [settings, setSettings] = useState(firstSettings);
  const [hasSound, setHasSound] = useState(false);
  const [lens, setLens] = useState<'opening' | 'ready' | 'failed'>('opening');
  const camera = useRef<Camera>(null);
  const isShooting = useStore(shutter.store, ({ phase }) => phase !== 'idle');
  const isSideways = width > height;

  // A camera that closes in mid-clip never hands the clip over.
  usePreventRemove(isShooting, ({ data }) => {
    void shutter.leave().then(() => navigation.isFocused() && navigation.dispatch(data.action));
  });

  if (lens === 'failed' && !isShooting) {
    return (
      <StackPage title={t('capture.camera.title')}>
        <StatusPanel
          tone="problem"
          icon="camera-outline"
          title={t('capture.camera.unavailable')}
          message={t('capture.camera.busy')}
          action={{ label: t('common.retry'), onPress: () => setLens('opening') }}
        />
      </StackPage>
    );
  }

  return (
    <StackPage
      title={t('capture.camera.title')}
      scrolls={false}
      trailing={<FlashButton settings={settings} onChange={setSettings} />}
    >
      <View style={[layout.fill, isSideways && styles.sideways]}>
        <View style={[layout.centered, styles.viewfinder]}>
          {(isFocused || isShooting) && (
            <Viewfinder
              ref={camera}
              {...settings}
              hasSound={hasSound}
              onReady={() => setLens('ready')}
              onFailed={() => setLens('failed')}
            />
          )}
          {lens === 'opening' && <Spinner size="large" />}
          <ViewfinderNotes shutter={shutter} mode={settings.mode} onSoundAllowed={setHasSound} />
        </View>
        <CameraControls
          shutter={shutter}
          settings={settings}
          isReady={lens === 'ready'}
          isSideways={isSideways}
          onChange={setSettings}
          onShutter={() => camera.current && void shutter.press(camera.current, settings.mode)}
        />
      </View>
      <ShotSheet shutter={shutter} />
    </StackPage>
  );
}

const useStyles = themedStyles((colors) => ({
  sideways: { flexDirection: 'row', paddingBottom: space.sm },
  viewfinder: {
    flex: 1,
    marginHorizontal: space.sm,
    borderRadius: radius.xl,
    overflow: 'hidden',
    backgroundColor: colors.theatre,
  },
}));
