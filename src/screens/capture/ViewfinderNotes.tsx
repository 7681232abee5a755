import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, Icon } from '../../components/kit';
import type { Shutter } from '../../features/capture/shutter';
import { useNotices } from '../../features/notices/context';
import { usePermission } from '../../features/permissions/usePermission';
import { usePlatform } from '../../features/platform/context';
import type { CameraMode } from '../../ports/camera';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { ElapsedTime } from './ElapsedTime';
import { UnsavedBanner } from './UnsavedBanner';

const TICK_MS = 250;

interface Props {
  shutter: Shutter;
  mode: CameraMode;
  onSoundAllowed(isAllowed: boolean): void;
}

/** What lies over the picture: the timer while filming, and otherwise anything that went wrong. */
export function ViewfinderNotes({ shutter, mode, onSoundAllowed }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phase, filmingSince, problem } = useStore(shutter.store);
  const isFilming = phase === 'filming';
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.place} contentContainerStyle={styles.notes}>
      {isFilming ? <Timer since={filmingSince} /> : <UnsavedBanner kinds={['photo', 'video']} />}
      {problem !== null && (
        <Banner
          tone="problem"
          icon="alert-circle"
          title={t('capture.camera.failed')}
          message={problem}
          onDismiss={shutter.dismissProblem}
        />
      )}
      {mode === 'video' && <MicrophoneAccess explains={!isFilming} onAnswer={onSoundAllowed} />}
    </ScrollView>
  );
}

function Timer({ since }: { since: number }) {
  const styles = useStyles();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const ticking = setInterval(() => setSeconds(Math.floor((Date.now() - since) / 1000)), TICK_MS);
    return () => clearInterval(ticking);
  }, [since]);
  return (
    <View style={[layout.row, styles.timer]}>
      <Icon name="ellipse" size={10} color="onBar" />
      <ElapsedTime seconds={seconds} variant="heading" color="onBar" />
    </View>
  );
}

/** Mounted with the video mode, so that nobody who only takes photos is asked for the microphone. */
function MicrophoneAccess({ explains, onAnswer }: { explains: boolean; onAnswer(isAllowed: boolean): void }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const notices = useNotices();
  const permission = usePermission('microphone');
  useEffect(() => {
    if (permission !== 'asking') onAnswer(permission === 'granted');
  }, [onAnswer, permission]);

  if (permission !== 'denied' || !explains) return null;
  return (
    <Banner
      icon="mic-off-outline"
      title={t('capture.camera.silent.title')}
      message={t('capture.camera.silent.message')}
      action={{ label: t('common.openSettings'), onPress: () => notices.watch(permissions.openSettings()) }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', top: 0, width: '100%', maxHeight: '100%' },
  notes: { ...layout.column, gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.sm },
  timer: {
    alignSelf: 'center',
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.live,
  },
}));
