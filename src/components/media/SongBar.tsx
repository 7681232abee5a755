import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMusic, usePhoneSound } from '../../features/music/context';
import { joinDetails } from '../../i18n/format';
import { BarFrame, clockLine, progressLine } from '../casting/BarFrame';
import { IconButton, Spinner } from '../kit';

/** The song that the phone itself is playing, and the way back to the Music Player. */
export function SongBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useMusic();
  const { track, playback } = usePhoneSound(({ track, playback }) => ({ track, playback }));
  if (!track) return null;
  const command = playback === 'playing' ? 'pause' : 'play';

  return (
    <BarFrame
      item={track}
      status={<SongStatus />}
      progress={<SongProgress />}
      openLabel={t('media.player.open', { title: track.file.title })}
      onOpen={() => navigation.navigate('MusicPlayer')}
      onDismiss={playback === 'paused' || playback === 'failed' ? phone.stop : undefined}
    >
      {playback === 'loading' ? (
        <Spinner color="barAccent" />
      ) : (
        <IconButton
          tone="bar"
          icon={command}
          iconSize={20}
          label={t(`transport.${command}`)}
          onPress={phone[command]}
        />
      )}
    </BarFrame>
  );
}

const SongProgress = () => progressLine(usePhoneSound((sound) => sound));

function SongStatus() {
  const { t } = useTranslation();
  const { playback, ...times } = usePhoneSound((sound) => sound);
  return joinDetails(t('media.player.thisPhone'), playback === 'failed' ? t('tv.state.error') : clockLine(times));
}
