import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Slider, Text } from '../../components/kit';
import { usableControls } from '../../features/remote/usableControls';
import { useCastSession, useSession } from '../../features/session/context';
import { VOLUME_STEP } from '../../features/session/controls';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';

export function SoundAndStop() {
  const { t } = useTranslation();
  const session = useCastSession();
  const usable = useSession(usableControls);
  const { volume, muted } = useSession(({ volume, muted }) => ({ volume, muted }));

  return (
    <View style={[layout.row, styles.row]}>
      <IconButton
        icon={muted ? 'volume-mute' : 'volume-medium'}
        tone={muted ? 'soft' : 'plain'}
        label={t(muted ? 'transport.unmute' : 'transport.mute')}
        disabled={!usable.volume}
        onPress={() => session.setMuted(!muted)}
      />
      <View style={layout.fill}>
        <Slider
          label={t('transport.volume')}
          value={volume}
          max={100}
          step={VOLUME_STEP}
          disabled={!usable.volume}
          onSlide={(level) => level !== null && session.setVolume(level)}
          onCommit={session.setVolume}
        />
      </View>
      <Text aria-hidden variant="note" color="inkMuted" tabular style={[styles.level, muted && styles.muted]}>
        {volume}
      </Text>
      <IconButton
        icon="stop"
        iconSize={18}
        tone="quiet"
        label={t('transport.stop')}
        disabled={!usable.stop}
        onPress={session.stop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingTop: space.xs },
  level: { minWidth: 32 },
  muted: { textDecorationLine: 'line-through' },
});
