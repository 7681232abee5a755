import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, IconButton, StatusPanel, Text } from '../../components/kit';
import { StackPage } from '../../components/Page';
import { PermissionPanel } from '../../components/PermissionPanel';
import { useCapture } from '../../features/capture/context';
import type { Take } from '../../features/capture/memoRecorder';
import { usePermission } from '../../features/permissions/usePermission';
import { layout } from '../../theme/layout';
import { fonts, space } from '../../theme/tokens';
import { ElapsedTime } from './ElapsedTime';
import { LevelMeter } from './LevelMeter';

export function RecordingScreen() {
  const { t } = useTranslation();
  const permission = usePermission('microphone');
  return (
    <StackPage title={t('capture.recording.title')}>
      {permission === 'granted' && <Recorder />}
      {permission === 'denied' && (
        <PermissionPanel
          icon="mic-off-outline"
          title={t('capture.recording.denied.title')}
          message={t('capture.recording.denied.message')}
        />
      )}
    </StackPage>
  );
}

function Recorder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { newTake } = useCapture();
  const [take, setTake] = useState(newTake);
  const phase = useStore(take.store, (state) => state.phase);

  useFocusEffect(
    useCallback(() => {
      void take.start();
      return take.finish;
    }, [take]),
  );
  useEffect(() => {
    if (phase === 'over' && isFocused) navigation.goBack();
  }, [isFocused, navigation, phase]);

  if (phase === 'failed') {
    return (
      <StatusPanel
        tone="problem"
        icon="mic-off-outline"
        title={t('capture.recording.failed')}
        message={take.store.getState().problem}
        action={{ label: t('common.retry'), onPress: () => setTake(newTake()) }}
      />
    );
  }

  const isPaused = phase === 'paused';
  const isLive = phase === 'recording';
  return (
    <>
      <View style={[layout.centered, styles.readout]}>
        <Text variant="note" color="inkMuted" centered tabular>
          {take.title}
        </Text>
        <Clock take={take} />
        <LevelMeter take={take} isLive={isLive} />
        <View role="status" aria-live="polite" style={layout.row}>
          <Icon name="ellipse" size={10} color={isLive ? 'danger' : 'inkMuted'} />
          <Text variant="label">{t(`capture.recording.phases.${phase}`)}</Text>
        </View>
      </View>
      <View style={styles.controls}>
        <IconButton
          tone="quiet"
          icon={isPaused ? 'mic' : 'pause'}
          label={t(isPaused ? 'capture.recording.resume' : 'capture.recording.pause')}
          {...controlSize}
          disabled={!isLive && !isPaused}
          onPress={take.togglePause}
        />
        <IconButton
          tone="primary"
          icon="stop"
          label={t('capture.recording.stop')}
          {...controlSize}
          disabled={!isLive && !isPaused}
          onPress={take.finish}
        />
      </View>
      <Text variant="note" color="inkMuted" centered style={styles.promise}>
        {t('capture.recording.savesItself')}
      </Text>
    </>
  );
}

function Clock({ take }: { take: Take }) {
  const seconds = useStore(take.store, ({ elapsedSec }) => Math.floor(elapsedSec));
  return <ElapsedTime seconds={seconds} maxFontSizeMultiplier={1.1} style={styles.clock} />;
}

const controlSize = { size: 76, iconSize: 28 };

const styles = StyleSheet.create({
  readout: { flexGrow: 4, gap: space.lg },
  clock: { fontFamily: fonts.semiBold, fontSize: 64, lineHeight: 76 },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: space.xl + space.sm },
  promise: { flexGrow: 1 },
});
