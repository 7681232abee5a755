import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, LiveTag, Text } from '../../components/kit';
import { KeepOpenNote } from '../../components/media/KeepOpenNote';
import { SeekBar } from '../../components/transport/SeekBar';
import { TransportControls } from '../../components/transport/TransportControls';
import { detailsOf, type QueueItem } from '../../features/queue/item';
import { lackingControls, usableControls } from '../../features/remote/usableControls';
import { useCanStep, useCastSession, useSession } from '../../features/session/context';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { sizes, space } from '../../theme/tokens';
import { SoundAndStop } from './SoundAndStop';

export function CastControls({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useCastSession();
  const usable = useSession(usableControls);
  const lacking = useSession(lackingControls);
  const playback = useSession(({ playback }) => playback);
  const [previous, next] = [useCanStep('previous'), useCanStep('next')];
  const { kind, isLive, pageUrl } = detailsOf(item);
  const isPhoto = kind === 'photo';
  const hasTimeline = !isPhoto && !isLive;
  const command = playback !== 'playing' ? 'play' : isPhoto ? 'stop' : 'pause';

  return (
    <View style={[styles.controls, isPhoto && styles.underPhoto]}>
      {hasTimeline && <TvSeekBar disabled={!usable.seek} />}
      {isLive && (
        <View style={[layout.row, styles.live]}>
          <View style={styles.rule} />
          <LiveTag />
          <View style={styles.rule} />
        </View>
      )}
      <TransportControls
        main={playback === 'loading' ? 'loading' : command}
        can={{ main: command === 'stop' ? usable.stop : usable.playPause, skip: usable.seek, previous, next }}
        onMain={session[command]}
        onStep={session.step}
        onSkip={hasTimeline ? session.skip : undefined}
      />
      {!isPhoto && <SoundAndStop />}
      {lacking.length > 0 && (
        <Text variant="caption" color="inkMuted" centered>
          {lacking.map((control) => t(`remote.lacks.${control}`)).join(' ')}
        </Text>
      )}
      <KeepOpenNote />
      <View style={styles.shortcuts}>
        <StartOver item={item} />
        {pageUrl ? <OpenPage url={pageUrl} /> : null}
      </View>
    </View>
  );
}

/** Apart from the other controls, so that only this repaints as the seconds pass. */
function TvSeekBar({ disabled }: { disabled: boolean }) {
  const session = useCastSession();
  const times = useSession(({ positionSec, durationSec }) => ({ positionSec, durationSec }));
  return <SeekBar {...times} disabled={disabled} onSeek={session.seek} />;
}

const StartOver = memo(function StartOver({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const session = useCastSession();
  const wasResumed = useSession(({ cast, connection }) => connection === 'connected' && !!cast && cast.startSec > 0);
  const startOver = () => session.cast({ media: item, startSec: 0 });
  return wasResumed && <Button tone="link" icon="refresh" label={t('remote.startOver')} onPress={startOver} />;
});

const OpenPage = memo(function OpenPage({ url }: { url: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate('Home', { screen: 'Browser', params: { url } });
  return <Button tone="link" icon="compass-outline" label={t('remote.openPage')} onPress={open} />;
});

const useStyles = themedStyles((colors) => ({
  controls: { gap: space.xs },
  underPhoto: { paddingTop: space.lg },
  live: { minHeight: sizes.touch },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl },
}));
