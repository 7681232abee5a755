import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhoneSound } from '../../features/music/context';
import { detailsOf, type QueueItem } from '../../features/queue/item';
import { usableControls } from '../../features/remote/usableControls';
import { useCastSession, useSession } from '../../features/session/context';
import { isCasting } from '../../features/session/state';
import { joinDetails } from '../../i18n/format';
import { themedStyles } from '../../theme/context';
import { Icon, IconButton, Spinner } from '../kit';
import { SongBar } from '../media/SongBar';
import { BarFrame, clockLine, progressLine } from './BarFrame';

/** `atScreenEdge` is for a screen with no tab bar beneath. */
export function NowPlayingBar({ atScreenEdge }: { atScreenEdge?: boolean }) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const item = useSession((session) => (isCasting(session) || session.failure ? session.cast?.item : null));
  const hasSong = usePhoneSound(({ track }) => track !== null);
  if (!item && !hasSong) return null;

  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom: atScreenEdge ? bottom : 0 }]}>
      {item && <CastBar item={item} />}
      <SongBar />
    </View>
  );
}

function CastBar({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, kind } = detailsOf(item);
  const destination =
    kind === 'audio'
      ? { openLabel: t('media.player.open', { title }), onOpen: () => navigation.navigate('MusicPlayer') }
      : {
          openLabel: t('tv.openRemote', { title }),
          onOpen: () => navigation.navigate('Home', { screen: 'Remote' }, { pop: true }),
        };

  return (
    <BarFrame {...destination} item={item} status={<CastStatus item={item} />} progress={<CastProgress />}>
      <MainControl />
    </BarFrame>
  );
}

const useTimes = () => useSession(({ positionSec, durationSec }) => ({ positionSec, durationSec }));

const CastProgress = () => progressLine(useTimes());

function CastStatus({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const { kind, isLive } = detailsOf(item);
  const { tv, state } = useSession(({ tv, state }) => ({ tv, state }));
  const times = useTimes();

  function status() {
    if (state !== 'playing' && state !== 'paused') return t(`tv.state.${state}`);
    if (kind === 'photo') return t('tv.state.showing');
    return isLive ? t('common.live') : clockLine(times);
  }

  return joinDetails(tv?.name, status());
}

function MainControl() {
  const { t } = useTranslation();
  const session = useCastSession();
  const state = useSession(({ state }) => state);
  const { playPause } = useSession(usableControls);

  if (state === 'error') return <Icon name="alert-circle" size={28} color="barAccent" />;
  if (state === 'loading' || state === 'connecting') return <Spinner color="barAccent" />;
  const command = !playPause ? 'stop' : state === 'playing' ? 'pause' : 'play';
  return (
    <IconButton tone="bar" icon={command} iconSize={20} label={t(`transport.${command}`)} onPress={session[command]} />
  );
}

const useStyles = themedStyles((colors) => ({ bar: { backgroundColor: colors.bar } }));
